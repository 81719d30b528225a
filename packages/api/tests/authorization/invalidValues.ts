export const MARKUP = `<img src=x onerror=a()>'";--`;

/** No field accepts these. The text is longer than any limit, and short enough for a URL. */
export const REFUSED_VALUES = [{ nested: true }, 'x'.repeat(5000)];

const OVERSIZED_BODY = JSON.stringify({ text: 'x'.repeat(2 * 1024 * 1024) });
const TEXT_VALUES = ['', 'a\0b', '\ud800', '%_\\', 'constructor', MARKUP, 1];
const NUMBER_VALUES = [-1, 0, 0.5, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 'NaN'];
const DATE_VALUES = ['0000-01-01', '9999-12-31', '2031-02-30'];
const INSTANT_VALUES = ['0000-01-01T00:00:00Z', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2031-05-03T15:00:00+23:59'];

function listValuesOfType(validValue) {
    if (Array.isArray(validValue)) return [[], Array(101).fill(validValue[0]), [validValue[0], validValue[0]]];
    if (typeof validValue === 'number') return NUMBER_VALUES;
    if (typeof validValue !== 'string') return [];
    if (/^\d{4}-\d\d-\d\d$/.test(validValue)) return DATE_VALUES;
    if (/^\d{4}-\d\d-\d\dT/.test(validValue)) return INSTANT_VALUES;
    if (/^[\da-f-]{36}$/.test(validValue)) return [validValue.toUpperCase(), '00000000-0000-0000-0000-000000000000', 'a\0b'];
    return TEXT_VALUES;
}

/** Returns the unusual values to try in place of `validValue`. A field may accept some of them. */
export function listUnusualValues(validValue) {
    return [null, ...listValuesOfType(validValue)];
}

/** Only JSON can carry an object, and an object in place of another one is valid if all its fields are optional. */
export function listRefusedValues(operation, validValue, [part]) {
    const isJsonScalar = part === 'body' && !operation.file && Object(validValue) !== validValue;
    return isJsonScalar ? REFUSED_VALUES : REFUSED_VALUES.filter((value) => typeof value === 'string');
}

/** Returns `[description, contentType, body]` for each body that `operation` must refuse. */
export function listMalformedBodies(operation) {
    return [
        ['plain text', 'text/plain', 'text'],
        ['truncated JSON', 'application/json', '{"name":'],
        ['oversized', operation.contentType ?? 'application/json', OVERSIZED_BODY],
        ['in an unknown charset', 'application/json; charset=unknown', '{}'],
        [
            'truncated multipart',
            'multipart/form-data; boundary=x',
            '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
        ],
    ];
}
