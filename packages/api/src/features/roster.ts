import { playerRoutes } from '../routes/roster/player.routes';
import type { Feature } from './types';

export const rosterFeature: Feature = { routes: [...playerRoutes] };
