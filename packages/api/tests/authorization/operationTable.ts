import openApi from '../../openapi.json';
import { accountOperations } from './operations/accounts';
import { mediaOperations } from './operations/media';
import { rosterOperations } from './operations/roster';
import { scheduleOperations } from './operations/schedule';
import { scoringOperations } from './operations/scoring';
import { streamingOperations } from './operations/streaming';

/**
 * One row for each operationId, written from the specification's roles and never from the route's `access`.
 *
 * - `permits`: the callers who succeed. Everyone else is refused.
 * - `params`, `query`, `body`, `file`: functions of the fixture that give a valid request with every optional field.
 *   A path parameter defaults to the fixture's id or token of the same name.
 * - `ownerConflictCode`: the 409 that the team's owner gets instead of success.
 * - `filters`: query parameters in which an unknown id matches nothing instead of giving 404.
 * - `foreignIdStatus`: the status for another team's id, if not 404.
 * - `isCallerBroadcasting`: the caller's session holds the game's stream.
 */
export const OPERATION_TABLE = {
    ...accountOperations,
    ...rosterOperations,
    ...scheduleOperations,
    ...scoringOperations,
    ...mediaOperations,
    ...streamingOperations,
};

function listBodyFieldNames(requestBody) {
    const schema = Object.values(requestBody?.content ?? {})[0]?.schema;
    const { properties = {} } = openApi.components.schemas[schema?.$ref?.split('/').pop()] ?? schema ?? {};
    return Object.keys(properties).filter((fieldName) => fieldName !== 'file');
}

export const DOCUMENTED_OPERATIONS = Object.entries(openApi.paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, { operationId, responses, parameters = [], requestBody }]) => ({
        operationId,
        method,
        path,
        successStatus: Number(Object.keys(responses)[0]),
        queryNames: parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name),
        bodyFieldNames: listBodyFieldNames(requestBody),
    }))
);

/** Each row of the table, joined with its method, path and success status from openapi.json. */
export const OPERATIONS = DOCUMENTED_OPERATIONS.filter(({ operationId }) => operationId in OPERATION_TABLE).map((operation) => ({
    ...operation,
    ...OPERATION_TABLE[operation.operationId],
}));
