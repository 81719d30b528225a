import { setUpFakeMediaMtx } from '../support/streams';
import { setUpTestApp } from '../support/testApp';
import { EVERYONE, getRefusalStatus, STAFF } from './callers';
import { createAccountFixture, createTeamFixture, prepareOperation, PRIVATE_NOTES } from './fixture';
import { DOCUMENTED_OPERATIONS, OPERATION_TABLE, OPERATIONS } from './operationTable';
import { buildInput, isRateLimited, listFields, replaceField, sendInput } from './requests';
import { createRowReader, saveSnapshot } from './snapshot';

const context = setUpTestApp();
setUpFakeMediaMtx(context);

let fixture, fixtureRows, otherTeam, otherTeamRows, readRows, restoreSnapshot;

beforeAll(async () => {
    readRows = await createRowReader(context);
    otherTeam = await createTeamFixture(context, 'Wolverines');
    otherTeamRows = await readRows();
    fixture = { ...(await createTeamFixture(context, 'Hawks')), account: await createAccountFixture(context) };
    fixtureRows = await readRows();
    restoreSnapshot = await saveSnapshot(context);
});

/** Sends the request, reports what it changed and disclosed, and undoes its changes. */
async function observeRequest(operation, caller, input = buildInput(operation, fixture)) {
    await prepareOperation(context, operation, fixture, caller);
    const rowsBefore = operation.isCallerBroadcasting ? await readRows() : fixtureRows;
    const response = await sendInput(operation, fixture, caller, input);
    const rowsAfter = await readRows();
    if (rowsAfter.join() !== fixtureRows.join() || isRateLimited(response)) await restoreSnapshot();

    // An error message may quote the ids that the request itself contained.
    const otherTeamValues = [otherTeam.name, ...Object.values(otherTeam.ids)].filter(
        (value) => !JSON.stringify(input).includes(value)
    );
    const staffValues = [PRIVATE_NOTES, '"birthYear":2016', '"leagueAge":1', `"${fixture.joinCode}"`, fixture.clients.coach.email];
    const secrets = STAFF.includes(caller) ? otherTeamValues : [...otherTeamValues, ...staffValues];
    return {
        status: response.status,
        code: response.body.code,
        leakedValues: secrets.filter((secret) => response.text?.includes(secret)),
        hasChangedData: rowsAfter.join() !== rowsBefore.join(),
        hasChangedOtherTeam: otherTeamRows.some((row) => !rowsAfter.includes(row)),
    };
}

function getExpectedOutcome({ permits, successStatus, ownerConflictCode }, caller) {
    if (!permits.includes(caller)) return { status: getRefusalStatus(caller), hasChangedData: false };
    if (caller === 'coach' && ownerConflictCode) return { status: 409, code: ownerConflictCode, hasChangedData: false };
    return { status: successStatus, code: undefined, hasChangedOtherTeam: false };
}

function takesIds({ path, queryNames }) {
    return /\{(id|\w+Id|fileName)\}/.test(path) || queryNames.includes('teamId');
}

/** Returns the valid input with the other team's id in each single field, and then in all fields but `teamId` at once. */
function listForeignInputs(operation) {
    const input = buildInput(operation, fixture);
    const idFields = listFields(input).flatMap(({ keys, value }) => {
        const idName = Object.keys(fixture.ids).find((name) => fixture.ids[name] === value);
        return idName ? { keys, idName } : [];
    });
    const recordFields = idFields.filter(({ idName }) => idName !== 'teamId');
    return [...idFields.map((field) => [field]), ...(recordFields.length > 1 ? [recordFields] : [])].map((fields) => ({
        fieldNames: fields.map(({ keys }) => keys.join('.')),
        isFilter: fields.every(({ idName }) => operation.filters?.includes(idName)),
        input: fields.reduce((result, { keys, idName }) => replaceField(result, keys, otherTeam.ids[idName]), input),
    }));
}

test('the table has exactly the operations of openapi.json', () => {
    expect(Object.keys(OPERATION_TABLE).sort()).toEqual(DOCUMENTED_OPERATIONS.map(({ operationId }) => operationId).sort());
});

test('the table sends every documented query parameter and body field', () => {
    const missingNames = OPERATIONS.flatMap((operation) => {
        const { query, body } = buildInput(operation, fixture);
        const names = [
            ...operation.queryNames.filter((name) => !(name in query)),
            ...operation.bodyFieldNames.filter((name) => !(name in body)),
        ];
        return names.map((name) => `${operation.operationId}.${name}`);
    });
    expect(missingNames).toEqual([]);
});

describe.each(OPERATIONS)('$operationId', (operation) => {
    test.each(EVERYONE)('as %s', async (caller) => {
        expect(await observeRequest(operation, caller)).toMatchObject({
            ...getExpectedOutcome(operation, caller),
            leakedValues: [],
        });
    });
});

test.each(OPERATIONS.filter(takesIds))("$operationId treats another team's ids as unknown", async (operation) => {
    const foreignInputs = listForeignInputs(operation);
    expect(foreignInputs).not.toEqual([]);
    for (const { fieldNames, isFilter, input } of foreignInputs) {
        const outcome = await observeRequest(operation, operation.permits[0], input);
        const status = isFilter ? 200 : (operation.foreignIdStatus ?? 404);
        expect({ fieldNames, ...outcome }).toMatchObject({ fieldNames, status, leakedValues: [], hasChangedData: false });
    }
});
