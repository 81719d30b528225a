export const SCORER_LOCK_TIMEOUT_MS = 120_000;
export const MAXIMUM_BATCH_EVENT_COUNT = 100;
/** Bounds a log that is sent whole. A long game has about 600 events. */
export const MAXIMUM_VERSION_EVENT_COUNT = 2_000;
