const PATH_PARAMETER_PATTERN = /(?<=\{)\w+/g;

/** Returns the operation's valid request as plain data: `{ params, query, body }`. */
export function buildInput(operation, fixture) {
    const values = { ...fixture.ids, ...fixture.tokens, ...operation.params?.(fixture) };
    const params = Object.fromEntries((operation.path.match(PATH_PARAMETER_PATTERN) ?? []).map((name) => [name, values[name]]));
    return { params, query: operation.query?.(fixture) ?? {}, body: operation.body?.(fixture) };
}

/** Returns the request without a body. */
export function createRequest(client, { method, path }, { params, query }) {
    const encodedParams = Object.entries(params).map(([name, value]) => [name, encodeURIComponent(String(value).toWellFormed())]);
    const url = encodedParams.reduce((template, [name, value]) => template.replace(`{${name}}`, value), path);
    const queryPairs = Object.entries(query).flatMap(([name, value]) => [value].flat().map((item) => [name, item]));
    return client[method](`${url}?${new URLSearchParams(queryPairs)}`).buffer(true);
}

/** Sends `input` as `caller`, and returns the response. */
export function sendInput(operation, fixture, caller, input = buildInput(operation, fixture)) {
    const request = createRequest(fixture.clients[caller], operation, input);
    if (operation.file) return request.field(input.body ?? {}).attach('file', operation.file(fixture), 'upload');
    if (operation.contentType) return request.type(operation.contentType).send(String(input.body));
    return input.body === undefined ? request : request.type('json').send(JSON.stringify(input.body));
}

/** True if the request counted against a rate limit, which would refuse later ones unless the snapshot is restored. */
export function isRateLimited(response) {
    return response.get('X-RateLimit-Limit') !== undefined;
}

/** Lists `{ keys, value }` for every value nested in `parent`. Of an array, only the first item is visited. */
export function listFields(parent, parentKeys = []) {
    if (typeof parent !== 'object' || parent === null) return [];
    return Object.entries(Array.isArray(parent) ? parent.slice(0, 1) : parent).flatMap(([key, value]) => {
        const keys = [...parentKeys, key];
        return [{ keys, value }, ...listFields(value, keys)];
    });
}

/** Returns a copy of `parent` with `value` at `keys`. */
export function replaceField(parent, [key, ...remainingKeys], value) {
    const copy = Array.isArray(parent) ? [...parent] : { ...parent };
    return Object.assign(copy, { [key]: remainingKeys.length === 0 ? value : replaceField(parent[key], remainingKeys, value) });
}

/** Lists the valid input's fields: path and query parameters, the whole body, and everything nested in it. */
function listInputFields(input) {
    return listFields(input).filter(({ keys, value }) => value !== undefined && (keys.length > 1 || keys[0] === 'body'));
}

export function takesInput({ path, query, body, file }) {
    return path.includes('{') || query || body || file;
}

/** Returns the valid input with each of `listValues(validValue, keys)` in each field, as `{ description, input }`. */
export function listAlteredInputs(operation, fixture, listValues) {
    const input = buildInput(operation, fixture);
    return listInputFields(input).flatMap(({ keys, value: validValue }) => {
        // A multipart body is a list of texts.
        const isMultipart = operation.file && keys[0] === 'body';
        if (isMultipart && keys.length === 1) return [];
        return listValues(validValue, keys).map((value) => ({
            description: `${keys.join('.')}=${JSON.stringify(value).slice(0, 60)}`,
            input: replaceField(input, keys, isMultipart ? String(value) : value),
        }));
    });
}
