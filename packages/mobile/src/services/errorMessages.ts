import { RequestError } from '@homestand/shared/api/client';

/** Error code to the user's words. */
export type ErrorMessages = Record<string, string | ((details: RequestError['details']) => string)>;

const COMMON_MESSAGES: ErrorMessages = {
    SERVER_UNREACHABLE: 'Can’t reach Homestand. Check your signal and try again.',
    UNAUTHENTICATED: 'You were signed out. Sign in again to continue.',
    FORBIDDEN: 'Only a coach can do that.',
    NOT_FOUND: 'This isn’t here anymore.',
    INVALID_INPUT: 'Something here doesn’t look right. Check it and try again.',
    PAYLOAD_TOO_LARGE: 'That’s too large to send.',
    RATE_LIMITED: 'Too many tries. Wait a few minutes and try again.',
    TOO_MANY_PLAYERS: 'This team has as many players as it can hold.',
    TOO_MANY_MEMBERS: 'This team is full. Check with your coach.',
    TOO_MANY_TEAMS: 'You’re on too many teams. Leave one first.',
};

/** `messages` holds the codes that are particular to the caller. The server's own message is never shown. */
export function getErrorMessage(error: unknown, messages: ErrorMessages = {}): string {
    if (error instanceof RequestError) {
        const message = messages[error.code] ?? COMMON_MESSAGES[error.code];
        if (message) return typeof message === 'string' ? message : message(error.details);
    }
    return 'Something went wrong. Please try again.';
}
