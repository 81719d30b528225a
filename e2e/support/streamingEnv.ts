export const STREAMING_ENV = {};
