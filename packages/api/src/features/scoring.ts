import { gameRoutes } from '../routes/scoring/game.routes';
import { versionRoutes } from '../routes/scoring/version.routes';
import { startGameRooms } from '../websocket/gameRooms';
import type { Feature } from './types';

export const scoringFeature: Feature = { routes: [...gameRoutes, ...versionRoutes], start: startGameRooms };
