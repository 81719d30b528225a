import { calendarFeedRoutes } from '../routes/schedule/calendarFeed.routes';
import { competitionRoutes } from '../routes/schedule/competition.routes';
import { eventRoutes } from '../routes/schedule/event.routes';
import { placeRoutes } from '../routes/schedule/place.routes';
import { rsvpRoutes } from '../routes/schedule/rsvp.routes';
import type { Feature } from './types';

export const scheduleFeature: Feature = {
    routes: [...eventRoutes, ...competitionRoutes, ...rsvpRoutes, ...placeRoutes, ...calendarFeedRoutes],
};
