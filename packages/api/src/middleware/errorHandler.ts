import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../errors';

/** Express and its body parsers mark client errors with `status`. Their messages can quote the body, so they are replaced. */
function convertToApiError(error: unknown): ApiError | null {
    if (error instanceof ApiError) return error;
    const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
    if (!(status >= 400 && status < 500)) return null;
    const code = { 404: 'NOT_FOUND', 413: 'PAYLOAD_TOO_LARGE' }[status] ?? 'MALFORMED_REQUEST';
    return new ApiError(status, code, `request refused with status ${status} (${STATUS_CODES[status]})`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error, request, response, _next) => {
        const apiError = convertToApiError(error);
        // The route pattern is logged instead of the URL, which can hold a token.
        if (!apiError) logger.error({ err: error, method: request.method, route: request.route?.path }, 'request failed');
        if (response.headersSent) {
            response.destroy();
            return;
        }
        const { status, code, message, details } =
            apiError ?? new ApiError(500, 'INTERNAL_ERROR', 'request failed; see the server log');
        response.status(status).type('json').json({ code, message, details });
    };
}
