import { eventRoutes } from '../routes/schedule/event.routes';
import type { Feature } from './types';

export const scheduleFeature: Feature = { routes: [...eventRoutes] };
