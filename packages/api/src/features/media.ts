import type { Feature } from './types';

export const mediaFeature: Feature = { routes: [] };
