import { accountJobs } from '../jobs/account.jobs';
import { accountRoutes } from '../routes/accounts/account.routes';
import { authRoutes } from '../routes/accounts/auth.routes';
import { verificationCodeRoutes } from '../routes/accounts/verificationCode.routes';
import { memberRoutes } from '../routes/teams/member.routes';
import { playerLinkRoutes } from '../routes/teams/playerLink.routes';
import { teamRoutes } from '../routes/teams/team.routes';
import type { Feature } from './types';

export const accountsFeature: Feature = {
    routes: [...authRoutes, ...verificationCodeRoutes, ...accountRoutes, ...teamRoutes, ...memberRoutes, ...playerLinkRoutes],
    jobs: accountJobs,
};
