import { seasonRoutes } from '../routes/seasons/season.routes';
import { priorBattingRoutes } from '../routes/stats/priorBatting.routes';
import { statsRoutes } from '../routes/stats/stats.routes';
import type { Feature } from './types';

export const statsFeature: Feature = { routes: [...seasonRoutes, ...statsRoutes, ...priorBattingRoutes] };
