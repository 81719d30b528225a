import type { Feature } from './types';

export const lineupsFeature: Feature = { routes: [] };
