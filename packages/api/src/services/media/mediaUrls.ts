import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { MediaVariant } from './mediaSchemas';

/** A URL stays the same for one period, so that HTTP caches work, and is valid until the end of the next. */
const URL_PERIOD_SEC = 6 * 60 * 60;

function computeSignature({ config }: Dependencies, mediaId: string, variant: string, expires: string): string {
    return createHmac('sha256', config.SIGNING_SECRET).update(`media:${mediaId}:${variant}:${expires}`).digest('base64url');
}

/** Returns a path without an origin, because each client resolves it against the address at which it reaches the server. */
export function createMediaUrl(dependencies: Dependencies, mediaId: string, variant: MediaVariant): string {
    const periodIndex = Math.floor(dependencies.clock.now().getTime() / 1000 / URL_PERIOD_SEC);
    const expires = String((periodIndex + 2) * URL_PERIOD_SEC);
    return `/media/${mediaId}/${variant}?expires=${expires}&signature=${computeSignature(dependencies, mediaId, variant, expires)}`;
}

/** Returns the seconds until the URL expires, or throws 403. */
export function verifyMediaUrl(
    dependencies: Dependencies,
    { id, variant }: { id: string; variant: string },
    { expires, signature }: { expires: string; signature: string }
): number {
    const expected = Buffer.from(computeSignature(dependencies, id, variant, expires));
    const actual = Buffer.from(signature);
    if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
        throw new ApiError(403, 'INVALID_SIGNATURE', `signature does not match mediaId=${id}`);
    }
    const remainingSec = Math.floor(Number(expires) - dependencies.clock.now().getTime() / 1000);
    if (remainingSec <= 0) throw new ApiError(403, 'URL_EXPIRED', `URL of mediaId=${id} ended at expires=${expires}`);
    return remainingSec;
}
