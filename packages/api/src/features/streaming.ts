import type { Feature } from './types';

export const streamingFeature: Feature = { routes: [] };
