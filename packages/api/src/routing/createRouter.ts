import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError, parseInput } from '../errors';
import { authorizeRequest } from '../middleware/authorize';
import { getSuccessStatus, isIdParameter, type Route } from './defineRoute';

const parseJsonBody = express.json({ limit: '2mb' });
const idSchema = z.uuid().lowercase();

function assertValidParameters(request: Request): void {
    for (const [name, value] of Object.entries(request.params)) {
        const isValid = isIdParameter(name) ? idSchema.safeParse(value).success : !value.includes('\0');
        if (!isValid) throw new ApiError(404, 'NOT_FOUND', `path parameter ${name} is malformed`);
    }
}

/** Only a read is revalidated, so only its body is hashed for an ETag. */
function sendJson(request: Request, response: Response, body: unknown): void {
    if (request.method === 'GET') response.json(body);
    else response.setHeader('Content-Type', 'application/json; charset=utf-8').end(JSON.stringify(body));
}

function createHandlers(dependencies: Dependencies, route: Route): RequestHandler[] {
    const authorize: RequestHandler = async (request, response, next) => {
        response.locals.actor = await authorizeRequest(dependencies, route.access, request);
        assertValidParameters(request);
        next();
    };

    const respond: RequestHandler = async (request, response) => {
        const { actor } = response.locals;
        const query = route.query && parseInput(route.query, request.query);
        const body = route.body && parseInput(route.body, request.body);
        response.status(getSuccessStatus(route));
        const result = await route.handler({ dependencies, actor, params: request.params, query, body, request, response });

        if (route.method !== 'get' && route.emitsTeamChange !== false && actor?.role) {
            dependencies.realtime.emit(`team:${actor.teamId}`, 'team:changed', { teamId: actor.teamId });
        }
        if (route.response) sendJson(request, response, route.response.parse(result));
        else if (!route.responseContentType) response.end();
    };

    const bodyParsers = route.body && !route.requestContentType ? [parseJsonBody] : [];
    return [authorize, ...bodyParsers, ...(route.createMiddleware?.(dependencies) ?? []), respond];
}

export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
    const router = Router();
    for (const route of routes) {
        const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
        router[route.method](expressPath, createHandlers(dependencies, route));
    }
    return router;
}
