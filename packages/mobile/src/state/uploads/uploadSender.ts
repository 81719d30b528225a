import { selectUnsentEntryCount } from '../game/gameSlice';
import type { AppStore } from '../store';
import { planRetry } from './planRetry';
import { sendUpload, type UploadConnection } from './sendUpload';
import { persistQueue, removeUpload, type UploadQueue } from './uploadQueue';
import { selectUploadsState, uploadActions, type QueuedUpload } from './uploadsSlice';

export const SCORING_PAUSE_MS = 2 * 60_000;

interface UploadSenderOptions extends UploadQueue, UploadConnection {
    onCompleted: (upload: QueuedUpload) => void;
}

/** Pauses uploads from each scoring entry until `SCORING_PAUSE_MS` after the last, so that entries have the uplink alone. */
export function pauseUploadsWhileScoring(store: AppStore): () => void {
    let lastEntryCount = 0;
    let resumeTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
        const entryCount = selectUnsentEntryCount(store.getState());
        const isScoring = entryCount > 0 && entryCount !== lastEntryCount;
        lastEntryCount = entryCount;
        if (!isScoring) return;
        clearTimeout(resumeTimer);
        resumeTimer = setTimeout(() => store.dispatch(uploadActions.setPausedForScoring(false)), SCORING_PAUSE_MS);
        if (!selectUploadsState(store.getState()).isPausedForScoring) store.dispatch(uploadActions.setPausedForScoring(true));
    });
    return () => {
        unsubscribe();
        clearTimeout(resumeTimer);
    };
}

/** Sends the queue's uploads one at a time, as each becomes due. Returns the function that stops this. */
export function startUploadSender(options: UploadSenderOptions): () => void {
    const { store, onCompleted } = options;
    let attempt: { uploadId: string; abortController: AbortController } | null = null;
    let backoffTimer: ReturnType<typeof setTimeout> | undefined;

    function reportProgress(uploadId: string, fraction: number): void {
        const percent = Math.floor(fraction * 100);
        const { transfer } = selectUploadsState(store.getState());
        if (transfer && percent > transfer.percent) store.dispatch(uploadActions.setTransfer({ uploadId, percent }));
    }

    async function runAttempt(upload: QueuedUpload, signal: AbortSignal): Promise<void> {
        store.dispatch(uploadActions.setTransfer({ uploadId: upload.id, percent: 0 }));
        const error = await sendUpload(options, upload, { signal, onProgress: (fraction) => reportProgress(upload.id, fraction) });
        if (signal.aborted) return;
        if (error) {
            store.dispatch(uploadActions.updateUpload(planRetry(upload, error, Date.now())));
            await persistQueue(options);
        } else {
            await removeUpload(options, upload.id, true);
            onCompleted(upload);
        }
    }

    function advanceQueue(): void {
        const { uploads, isPausedForScoring } = selectUploadsState(store.getState());
        clearTimeout(backoffTimer);
        if (attempt) {
            const { uploadId, abortController } = attempt;
            if (isPausedForScoring || !uploads.some(({ id }) => id === uploadId)) abortController.abort();
            return;
        }
        if (isPausedForScoring) return;

        const dueUpload = uploads.find(({ nextAttemptMs }) => nextAttemptMs !== null && nextAttemptMs <= Date.now());
        if (dueUpload) {
            attempt = { uploadId: dueUpload.id, abortController: new AbortController() };
            void runAttempt(dueUpload, attempt.abortController.signal).finally(() => {
                attempt = null;
                store.dispatch(uploadActions.setTransfer(null));
            });
            return;
        }
        const nextDueMs = Math.min(...uploads.map(({ nextAttemptMs }) => nextAttemptMs ?? Infinity));
        if (nextDueMs < Infinity) backoffTimer = setTimeout(advanceQueue, nextDueMs - Date.now());
    }

    const unsubscribe = store.subscribe(advanceQueue);
    advanceQueue();
    return () => {
        unsubscribe();
        clearTimeout(backoffTimer);
        attempt?.abortController.abort();
    };
}
