import type { Feature } from './types';

export const watchFeature: Feature = { routes: [] };
