import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import type { Job } from '../jobs/defineJob';
import type { Route } from '../routing/defineRoute';
import type { SocketServer } from '../websocket/types';

export type StopFeature = () => Promise<void> | void;

/** What one area of the product adds to the server. */
export interface Feature {
    routes: Route[];
    jobs?: Job[];
    /** Serves pages and static files, which are not API operations. */
    createPageRouter?: (dependencies: Dependencies) => Router;
    /** Starts socket handlers, timers or child processes before the server listens. */
    start?: (dependencies: Dependencies, socketServer: SocketServer) => Promise<StopFeature> | StopFeature;
}
