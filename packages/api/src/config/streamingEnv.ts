export const streamingEnvShape = {};
