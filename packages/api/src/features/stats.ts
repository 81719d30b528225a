import { seasonRoutes } from '../routes/seasons/season.routes';
import type { Feature } from './types';

export const statsFeature: Feature = { routes: [...seasonRoutes] };
