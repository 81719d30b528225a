import { createAccountFixture, createTeamFixture, prepareOperation } from '../authorization/fixture';
import { listMalformedBodies, listRefusedValues, MARKUP, REFUSED_VALUES } from '../authorization/invalidValues';
import { OPERATIONS } from '../authorization/operationTable';
import { buildInput, createRequest, listAlteredInputs, sendInput, takesInput } from '../authorization/requests';
import { connectTestSocket, waitForSocketEvent } from '../support/sockets';
import { setUpFakeMediaMtx } from '../support/streams';
import { setUpTestApp } from '../support/testApp';
import { startServerProcess } from './faultSupport';

const NUL_TEXT = 'a\0b';

// The fixture needs the fake mailer and MediaMTX, so the in-process app builds it. Its clients then call the server process.
const context = setUpTestApp();
setUpFakeMediaMtx(context);

let fixture;

beforeAll(async () => {
    fixture = { ...(await createTeamFixture(context, 'Hawks')), account: await createAccountFixture(context) };
    context.url = (await startServerProcess(context.config)).url;
});

/** Refusals count against the rate limits, whose 429 would hide the answer to the input. */
async function resetRateLimits() {
    await context.database.deleteFrom('rateLimits').execute();
}

function isRefused(response) {
    return response.clientError && response.status !== 429;
}

describe.each(OPERATIONS.filter(takesInput))('$operationId', (operation) => {
    const [caller] = operation.permits;

    /** Describes the inputs with one of `listValues` in a field for whose response `isExpected` is false. */
    async function listFailures(listValues, isExpected) {
        await prepareOperation(context, operation, fixture, caller);
        const failures = [];
        for (const { description, input } of listAlteredInputs(operation, fixture, listValues)) {
            await resetRateLimits();
            const response = await sendInput(operation, fixture, caller, input);
            if (!isExpected(response)) failures.push(`${description}: ${response.status}`);
        }
        return failures;
    }

    test('refuses an object or an oversized text in any field', async () => {
        const listValues = (validValue, keys) => listRefusedValues(operation, validValue, keys);
        expect(await listFailures(listValues, isRefused)).toEqual([]);
    });

    test('refuses a NUL character in any field', async () => {
        expect(await listFailures(() => [NUL_TEXT], isRefused)).toEqual([]);
    });

    test('answers markup in any field without a server error or HTML', async () => {
        const isExpected = (response) => !response.serverError && response.type !== 'text/html';
        expect(await listFailures(() => [MARKUP], isExpected)).toEqual([]);
    });
});

describe.each(OPERATIONS.filter(({ body, file }) => body || file))('the body of $operationId', (operation) => {
    test.each(listMalformedBodies(operation))('is refused when %s', async (_description, contentType, body) => {
        await resetRateLimits();
        const request = createRequest(fixture.clients[operation.permits[0]], operation, buildInput(operation, fixture));
        expect([400, 413, 415]).toContain((await request.set('Content-Type', contentType).send(body)).status);
    });
});

describe('a socket', () => {
    let socket, join;

    beforeEach(async () => {
        socket = await connectTestSocket(context, { token: fixture.clients.assistant.token });
        join = { gameId: fixture.ids.gameId, afterSeq: 0 };
    });

    test.each([...REFUSED_VALUES, NUL_TEXT, MARKUP])('gets INVALID_INPUT for invalid gameId %#', async (gameId) => {
        socket.emit('game:leave', { gameId });
        expect(await socket.emitWithAck('game:join', { ...join, gameId })).toEqual({ ok: false, code: 'INVALID_INPUT' });
    });

    test.each(['game:join', 'game:leave'])('is closed by an oversized %s', async (eventName) => {
        socket.emit(eventName, { ...join, padding: 'x'.repeat(20_000) });
        expect(await waitForSocketEvent(socket, 'disconnect')).toMatch(/^transport/);
    });
});
