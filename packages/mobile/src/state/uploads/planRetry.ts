import { UNREACHABLE_CODE, type RequestError } from '@homestand/shared/api/client';
import type { QueuedUpload, UploadChanges } from './uploadsSlice';

const INITIAL_BACKOFF_MS = 2_000;
const MAXIMUM_BACKOFF_MS = 5 * 60_000;
/** A server error comes after the whole file was sent, so repeating it without end would use up the data plan. */
const MAXIMUM_SERVER_FAILURE_COUNT = 5;
/** These pass without the user changing the upload. A signed-out queue resumes at the next sign-in. */
const TRANSIENT_CODES = [UNREACHABLE_CODE, 'UNAUTHENTICATED', 'RATE_LIMITED'];

/** Returns the changes to an upload after a failed attempt. */
export function planRetry(upload: QueuedUpload, { code, status }: RequestError, nowMs: number): UploadChanges {
    const { id, details } = upload;
    // The album was deleted while the upload waited, and deleting an album keeps its media.
    if (code === 'ALBUM_NOT_FOUND') return { id, details: { ...details, albumId: null } };

    const failureCount = upload.failureCount + 1;
    const isRetryable = TRANSIENT_CODES.includes(code) || (status >= 500 && failureCount < MAXIMUM_SERVER_FAILURE_COUNT);
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** upload.failureCount, MAXIMUM_BACKOFF_MS);
    return { id, failureCount, errorCode: code, nextAttemptMs: isRetryable ? nowMs + backoffMs : null };
}
