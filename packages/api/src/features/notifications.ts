import { notificationJobs } from '../jobs/notification.jobs';
import { notificationRoutes } from '../routes/notifications/notification.routes';
import type { Feature } from './types';

export const notificationsFeature: Feature = { routes: notificationRoutes, jobs: notificationJobs };
