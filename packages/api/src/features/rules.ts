import type { Feature } from './types';

export const rulesFeature: Feature = { routes: [] };
