import { teamRulesRoutes } from '../routes/rules/teamRules.routes';
import type { Feature } from './types';

export const rulesFeature: Feature = { routes: [...teamRulesRoutes] };
