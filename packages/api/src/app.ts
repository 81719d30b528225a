import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { ApiError } from './errors';
import { features, routes } from './features';
import { createErrorHandler } from './middleware/errorHandler';
import { createRouter } from './routing/createRouter';

export function createApp(dependencies: Dependencies): Express {
    const { config, logger } = dependencies;
    const app = express();
    app.set('trust proxy', config.TRUSTED_PROXY_COUNT);

    app.use(
        helmet({
            crossOriginResourcePolicy: { policy: 'cross-origin' },
            contentSecurityPolicy: {
                directives: {
                    // hls.js plays from blob URLs and parses in a blob worker.
                    mediaSrc: ["'self'", 'blob:'],
                    workerSrc: ["'self'", 'blob:'],
                    upgradeInsecureRequests: config.PUBLIC_URL.startsWith('https:') ? [] : null,
                },
            },
        })
    );
    // Credentials are bearer tokens and never cookies, so another origin gains nothing from CORS.
    app.use(cors({ maxAge: 7200, exposedHeaders: ['Content-Disposition', 'Location', 'Retry-After'] }));
    // Writes are left out, because the middleware costs CPU time on every play and their responses are mostly small.
    app.get('/{*path}', compression());
    app.use((_request, response, next) => {
        response.set({ 'Cache-Control': 'private, no-cache', 'X-Robots-Tag': 'noindex, nofollow' });
        next();
    });

    app.use(createRouter(dependencies, routes));
    for (const { createPageRouter } of features) {
        if (createPageRouter) app.use(createPageRouter(dependencies));
    }
    app.use((request) => {
        throw new ApiError(404, 'NOT_FOUND', `no ${request.method} route matches the path`);
    });
    app.use(createErrorHandler(logger));
    return app;
}
