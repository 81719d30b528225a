import type { Schemas } from '@homestand/shared/api/types';
import type { MediaMeasurements } from '@homestand/shared/media/limits';
import type { MediaDetails } from '@homestand/shared/schemas/media';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface QueuedUpload extends MediaMeasurements {
    /** Also the server's idempotency key, so that a retry never makes a duplicate. */
    id: string;
    teamId: string;
    details: MediaDetails;
    failureCount: number;
    errorCode: Schemas['ErrorBody']['code'] | null;
    /** When the next attempt is due, or null if only the user can start one. */
    nextAttemptMs: number | null;
}

export interface UploadsState {
    /** The user whose queue is loaded. */
    userId: string | null;
    uploads: QueuedUpload[];
    transfer: { uploadId: string; percent: number } | null;
    /** Uploads completed since the queue was last empty. */
    completedCount: number;
    isPausedForScoring: boolean;
}

export type UploadChanges = Pick<QueuedUpload, 'id'> & Partial<QueuedUpload>;

const initialState: UploadsState = { userId: null, uploads: [], transfer: null, completedCount: 0, isPausedForScoring: false };

export const uploadsSlice = createSlice({
    name: 'uploads',
    initialState,
    reducers: {
        resetQueue: () => initialState,
        loadQueue(state, { payload }: PayloadAction<Pick<UploadsState, 'userId' | 'uploads'>>) {
            Object.assign(state, payload);
        },
        addUploads(state, { payload: uploads }: PayloadAction<QueuedUpload[]>) {
            state.uploads.push(...uploads);
        },
        updateUpload(state, { payload: changes }: PayloadAction<UploadChanges>) {
            state.uploads = state.uploads.map((upload) => (upload.id === changes.id ? { ...upload, ...changes } : upload));
        },
        removeUpload(state, { payload }: PayloadAction<{ uploadId: string; isCompleted: boolean }>) {
            state.uploads = state.uploads.filter(({ id }) => id !== payload.uploadId);
            state.completedCount = state.uploads.length === 0 ? 0 : state.completedCount + Number(payload.isCompleted);
        },
        /** Makes the upload due now, even during scoring. */
        retryUpload(state, { payload: uploadId }: PayloadAction<string>) {
            const upload = state.uploads.find(({ id }) => id === uploadId);
            if (upload) Object.assign(upload, { failureCount: 0, errorCode: null, nextAttemptMs: 0 });
            state.isPausedForScoring = false;
        },
        skipBackoff(state) {
            for (const upload of state.uploads) upload.nextAttemptMs &&= 0;
        },
        setTransfer(state, { payload: transfer }: PayloadAction<UploadsState['transfer']>) {
            state.transfer = transfer;
        },
        setPausedForScoring(state, { payload: isPaused }: PayloadAction<boolean>) {
            state.isPausedForScoring = isPaused;
        },
    },
    selectors: {
        selectUploadsState: (state) => state,
        selectUnsentUploadCount: (state) => state.uploads.length,
    },
});

export const uploadActions = uploadsSlice.actions;
export const { selectUploadsState, selectUnsentUploadCount } = uploadsSlice.selectors;
