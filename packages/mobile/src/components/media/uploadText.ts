import { UNREACHABLE_CODE } from '@homestand/shared/api/client';
import { formatCount } from '@homestand/shared/format/count';
import type { QueuedUpload, UploadsState } from '../../state/uploads/uploadsSlice';
import { LIMIT_MESSAGES } from './mediaText';

const FAILURE_MESSAGES: Record<string, string> = {
    ...LIMIT_MESSAGES,
    [UNREACHABLE_CODE]: 'No connection.',
    PAYLOAD_TOO_LARGE: 'This file is too large to send.',
    UNSUPPORTED_MEDIA: 'This isn’t a photo or video that Homestand can read.',
    VIDEO_UNAVAILABLE: 'Videos aren’t set up for your league yet. Photos still work.',
    STORAGE_FULL: 'Homestand is out of room for new media.',
    NOT_FOUND: 'You’re no longer on this team.',
};

export function describeUpload(upload: QueuedUpload, { transfer, isPausedForScoring }: UploadsState): string {
    if (transfer?.uploadId === upload.id) return `Uploading, ${transfer.percent}%`;
    if (upload.errorCode) {
        const reason = FAILURE_MESSAGES[upload.errorCode] ?? 'That didn’t go through.';
        return upload.nextAttemptMs === null ? reason : `${reason} We’ll keep trying.`;
    }
    return isPausedForScoring ? 'Paused while you score' : 'Waiting its turn';
}

export function describeQueue({ uploads, transfer, completedCount, isPausedForScoring }: UploadsState): string {
    const failedCount = uploads.filter(({ nextAttemptMs }) => nextAttemptMs === null).length;
    const pendingCount = uploads.length - failedCount;
    const failureSuffix = failedCount > 0 ? ` · ${failedCount} failed` : '';
    if (transfer && pendingCount > 0) return `Uploading ${completedCount + 1} of ${completedCount + pendingCount}${failureSuffix}`;
    if (failedCount > 0) return `${formatCount(failedCount, 'upload')} failed`;
    return isPausedForScoring
        ? `${formatCount(pendingCount, 'upload')} paused while you score`
        : `${formatCount(pendingCount, 'upload')} waiting`;
}
