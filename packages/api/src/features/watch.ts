import { createSpectatorPageRouter } from '../routes/watch/spectatorPage';
import { watchLinkRoutes } from '../routes/watch/watchLink.routes';
import { startSpectatorMonitor } from '../websocket/spectatorMonitor';
import type { Feature } from './types';

export const watchFeature: Feature = {
    routes: watchLinkRoutes,
    createPageRouter: createSpectatorPageRouter,
    start: startSpectatorMonitor,
};
