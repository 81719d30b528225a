import { SAMPLE_PLAYERS } from '../../../shared/dev/sampleSetup';
import { createScoredGame } from '../support/games';
import { setUpFakeMediaMtx } from '../support/streams';
import { setUpTestApp } from '../support/testApp';
import { createAccountFixture, createTeamFixture, prepareOperation } from './fixture';
import { listMalformedBodies, listRefusedValues, listUnusualValues, MARKUP } from './invalidValues';
import { OPERATIONS } from './operationTable';
import { buildInput, createRequest, isRateLimited, listAlteredInputs, replaceField, sendInput, takesInput } from './requests';
import { saveSnapshot } from './snapshot';

/** These format or compute with most of what the other operations store. */
const READER_IDS = ['readCalendarFeed', 'getDeviceNotifications', 'getPitchingHistory', 'listWatchLinks'];
const READERS = OPERATIONS.filter(({ operationId }) => READER_IDS.includes(operationId));

const context = setUpTestApp();
setUpFakeMediaMtx(context);

let fixture, restoreSnapshot;

beforeAll(async () => {
    fixture = { ...(await createTeamFixture(context, 'Hawks')), account: await createAccountFixture(context) };
    restoreSnapshot = await saveSnapshot(context);
});

afterEach(() => restoreSnapshot());

/** Returns the response and the readers that fail after it, and undoes the request's changes. */
async function sendAsPermittedCaller(operation, input) {
    const [caller] = operation.permits;
    await prepareOperation(context, operation, fixture, caller);
    const response = await sendInput(operation, fixture, caller, input);
    const hasWritten = response.ok && operation.method !== 'get';
    const readings = hasWritten ? await Promise.all(READERS.map((reader) => sendInput(reader, fixture, 'coach'))) : [];
    if (hasWritten || isRateLimited(response)) await restoreSnapshot();
    return { response, failedReaders: READERS.filter((_reader, index) => readings[index]?.serverError) };
}

/** Tries each of `listValues(validValue)` in each field, and describes the attempts for which `isFailure` is true. */
async function listFailures(operation, listValues, isFailure) {
    const failures = [];
    for (const { description, input } of listAlteredInputs(operation, fixture, listValues)) {
        const result = await sendAsPermittedCaller(operation, input);
        if (isFailure(result)) failures.push(`${description}: ${result.response.status}`);
    }
    return failures;
}

describe.each(OPERATIONS.filter(takesInput))('$operationId', (operation) => {
    test('refuses an object or an oversized text in any field', async () => {
        const listValues = (validValue, keys) => listRefusedValues(operation, validValue, keys);
        expect(await listFailures(operation, listValues, ({ response }) => !response.clientError)).toEqual([]);
    });

    test('has no server error during or after an unusual value in any field', async () => {
        const isFailure = ({ response, failedReaders }) =>
            response.serverError || failedReaders.length > 0 || response.type === 'text/html';
        expect(await listFailures(operation, listUnusualValues, isFailure)).toEqual([]);
    });
});

describe.each(OPERATIONS.filter(({ body, file }) => body || file))('the body of $operationId', (operation) => {
    test.each(listMalformedBodies(operation))('is refused when %s', async (_description, contentType, body) => {
        const [caller] = operation.permits;
        const request = createRequest(fixture.clients[caller], operation, buildInput(operation, fixture));
        expect([400, 413, 415]).toContain((await request.set('Content-Type', contentType).send(body)).status);
    });
});

test.each([
    ['createPlayer', 'firstName'],
    ['createEvent', 'opponent'],
    ['createTeam', 'name'],
    ['updateCurrentUser', 'displayName'],
    ['updateMedia', 'caption'],
    ['createAlbum', 'title'],
])('%s keeps markup in %s as text', async (id, fieldName) => {
    const operation = OPERATIONS.find(({ operationId }) => operationId === id);
    const input = replaceField(buildInput(operation, fixture), ['body', fieldName], MARKUP);
    const { type, body } = await sendInput(operation, fixture, 'coach', input);
    expect([type, body[fieldName]]).toEqual(['application/json', MARKUP]);
});

test.each([
    ['live', (_state, eventCount) => eventCount === 60],
    ['final', undefined],
])('every read succeeds after a %s game with guests whose ids are not UUIDs', async (_status, shouldStop) => {
    const guests = ['__proto__', 'constructor', 'guest-1'].map((id, index) => ({ ...SAMPLE_PLAYERS[index], id }));
    const team = { path: `/teams/${fixture.ids.teamId}`, coach: fixture.clients.coach };
    const event = { start: context.clock.now().toISOString() };
    await createScoredGame(team, { players: [...guests, ...SAMPLE_PLAYERS.slice(guests.length)], event, shouldStop });
    const readers = OPERATIONS.filter(({ method }) => method === 'get');
    const responses = await Promise.all(readers.map((reader) => sendInput(reader, fixture, 'coach')));
    expect(readers.filter((_reader, index) => !responses[index].ok).map(({ operationId }) => operationId)).toEqual([]);
});
