import { authRoutes } from '../routes/accounts/auth.routes';
import { teamRoutes } from '../routes/teams/team.routes';
import type { Feature } from './types';

export const accountsFeature: Feature = { routes: [...authRoutes, ...teamRoutes] };
