import type { Feature } from './types';

export const scoringFeature: Feature = { routes: [] };
