import { healthRoutes } from '../routes/health.routes';
import { accountsFeature } from './accounts';
import { importsFeature } from './imports';
import { lineupsFeature } from './lineups';
import { mediaFeature } from './media';
import { notificationsFeature } from './notifications';
import { rosterFeature } from './roster';
import { rulesFeature } from './rules';
import { scheduleFeature } from './schedule';
import { scoringFeature } from './scoring';
import { statsFeature } from './stats';
import { streamingFeature } from './streaming';
import { watchFeature } from './watch';
import type { Feature } from './types';

/** Express tries routes in order, so scoring, which takes most requests, is first. */
export const features: Feature[] = [
    scoringFeature,
    accountsFeature,
    importsFeature,
    lineupsFeature,
    mediaFeature,
    notificationsFeature,
    rosterFeature,
    rulesFeature,
    scheduleFeature,
    statsFeature,
    streamingFeature,
    watchFeature,
];

export const routes = [...healthRoutes, ...features.flatMap((feature) => feature.routes)];
export const jobs = features.flatMap((feature) => feature.jobs ?? []);
