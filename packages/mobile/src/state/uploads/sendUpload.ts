import { RequestError, UNREACHABLE_CODE } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import type { UploadFileStore, UploadRequest, UploadResponse } from '../../services/device/media';
import type { QueuedUpload } from './uploadsSlice';

export interface UploadConnection {
    apiUrl: string;
    token: string;
    uploadFiles: UploadFileStore;
}

function createFields({ id, details: { albumId, caption, isHighlight, playerIds } }: QueuedUpload): Record<string, string> {
    return { uploadId: id, caption, isHighlight: String(isHighlight), playerIds: playerIds.join(','), ...(albumId && { albumId }) };
}

/** Only the API's own JSON counts, because a captive portal answers 200 without storing anything. */
function readUploadError({ status, body }: UploadResponse): RequestError | null {
    // A reverse proxy refuses a large body with its own page, and would refuse every retry.
    if (status === 413 && !body.startsWith('{')) {
        return new RequestError(status, { code: 'PAYLOAD_TOO_LARGE', message: 'a proxy refused the upload with status=413' });
    }
    const content: Partial<Schemas['Media'] & Schemas['ErrorBody']> = JSON.parse(body);
    if (status === 201 && content.id) return null;
    return new RequestError(status, { code: content.code ?? UNREACHABLE_CODE, message: `upload ended with status=${status}` });
}

/** Makes one attempt. Resolves to its error, or to null once the server holds the item. */
export function sendUpload(
    { apiUrl, token, uploadFiles }: UploadConnection,
    upload: QueuedUpload,
    controls: Pick<UploadRequest, 'signal' | 'onProgress'>
): Promise<RequestError | null> {
    const url = `${apiUrl}/media?teamId=${upload.teamId}`;
    return uploadFiles
        .sendFile(upload.id, { ...controls, url, headers: { Authorization: `Bearer ${token}` }, fields: createFields(upload) })
        .then(readUploadError)
        .catch((error: unknown) => new RequestError(0, { code: UNREACHABLE_CODE, message: String(error) }));
}
