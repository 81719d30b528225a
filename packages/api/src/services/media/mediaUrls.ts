import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { MediaVariant } from './mediaSchemas';
import { createSignature, isSignatureValid } from './signatures';

/** A URL stays the same for one period, so that HTTP caches work, and is valid until the end of the next. */
const URL_PERIOD_SEC = 6 * 60 * 60;

function formatSignedMessage(mediaId: string, variant: string, expires: string): string {
    return `media:${mediaId}:${variant}:${expires}`;
}

/** Returns a path without an origin, because each client resolves it against the address at which it reaches the server. */
export function createMediaUrl(dependencies: Dependencies, mediaId: string, variant: MediaVariant): string {
    const periodIndex = Math.floor(dependencies.clock.now().getTime() / 1000 / URL_PERIOD_SEC);
    const expires = String((periodIndex + 2) * URL_PERIOD_SEC);
    const signature = createSignature(dependencies.config, formatSignedMessage(mediaId, variant, expires));
    return `/media/${mediaId}/${variant}?expires=${expires}&signature=${signature}`;
}

/** Returns the seconds until the URL expires, or throws 403. */
export function verifyMediaUrl(
    dependencies: Dependencies,
    { id, variant }: { id: string; variant: string },
    { expires, signature }: { expires: string; signature: string }
): number {
    if (!isSignatureValid(dependencies.config, formatSignedMessage(id, variant, expires), signature)) {
        throw new ApiError(403, 'INVALID_SIGNATURE', `signature does not match mediaId=${id}`);
    }
    const remainingSec = Math.floor(Number(expires) - dependencies.clock.now().getTime() / 1000);
    if (remainingSec <= 0) throw new ApiError(403, 'URL_EXPIRED', `URL of mediaId=${id} ended at expires=${expires}`);
    return remainingSec;
}
