import createClient, { type Client } from 'openapi-fetch';
import type { paths } from './schema.generated';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 20_000;
export const UNREACHABLE_CODE = 'SERVER_UNREACHABLE';

export type ApiClient = Client<paths>;

/** A failed request. `status` is 0 when no response arrived. */
export class RequestError extends Error {
    readonly status: number;
    readonly code: string;
    readonly details: NonNullable<Schemas['ErrorBody']['details']>;

    constructor(status: number, { code, message, details = {} }: Schemas['ErrorBody']) {
        super(message);
        this.status = status;
        this.code = code;
        this.details = details;
    }
}

export function hasErrorCode(error: unknown, code: string): error is RequestError {
    return error instanceof RequestError && error.code === code;
}

export function isUnreachableError(error: unknown): boolean {
    return hasErrorCode(error, UNREACHABLE_CODE);
}

interface ApiClientOptions {
    baseUrl: string;
    token?: string;
    /** Called after each request, with the error or with null on success. */
    onSettled?: (error: RequestError | null) => void;
}

function fetchWithTimeout(request: Request): Promise<Response> {
    return fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

/** A response without the API's error body came from a proxy or a captive portal, so it counts as unreachable. */
async function readRequestError(response: Response): Promise<RequestError> {
    const body = (await response.json().catch(() => null)) as Schemas['ErrorBody'] | null;
    const proxyErrorBody = { code: UNREACHABLE_CODE, message: `status ${response.status} has no API error body` };
    return new RequestError(response.status, body?.code ? body : proxyErrorBody);
}

/** Creates a client whose calls reject with a `RequestError` unless the status is 2xx. */
export function createApiClient({ baseUrl, token, onSettled }: ApiClientOptions): ApiClient {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const client = createClient<paths>({ baseUrl, headers, fetch: fetchWithTimeout });
    client.use({
        async onResponse({ response }) {
            const requestError = response.ok ? null : await readRequestError(response);
            onSettled?.(requestError);
            if (requestError) throw requestError;
        },
        onError({ error }) {
            const requestError = new RequestError(0, { code: UNREACHABLE_CODE, message: String(error) });
            onSettled?.(requestError);
            return requestError;
        },
    });
    return client;
}

/** Resolves to the response body. The cast holds because the client rejects on every error status. */
export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
    return (await request).data as Data;
}
