import { lineupRoutes } from '../routes/lineups/lineup.routes';
import { pitchingRoutes } from '../routes/lineups/pitching.routes';
import type { Feature } from './types';

export const lineupsFeature: Feature = { routes: [...lineupRoutes, ...pitchingRoutes] };
