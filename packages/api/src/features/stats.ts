import type { Feature } from './types';

export const statsFeature: Feature = { routes: [] };
