import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorBodySchema } from '../errors';
import { getSuccessStatus, isIdParameter, type Route } from './defineRoute';

const JSON_TYPE = 'application/json';

function createPathParameterSchema(path: string): z.ZodObject {
    const names = path.match(/(?<=\{)\w+/g) ?? [];
    return z.object(Object.fromEntries(names.map((name) => [name, isIdParameter(name) ? z.uuid() : z.string()])));
}

function createOperation(route: Route): RouteConfig {
    const hasBody = route.body ?? route.requestContentType;
    const requestContent = { [route.requestContentType ?? JSON_TYPE]: { schema: route.body ?? z.string() } };
    const hasResponse = route.response ?? route.responseContentType;
    const responseContent = { [route.responseContentType ?? JSON_TYPE]: { schema: route.response ?? z.string() } };
    return {
        method: route.method,
        path: route.path,
        operationId: route.operationId,
        summary: route.summary,
        description: `Access: ${route.access}.`,
        security: route.access === 'public' || route.access === 'watchLink' ? [] : [{ bearerToken: [] }],
        request: {
            params: createPathParameterSchema(route.path),
            query: route.query,
            body: hasBody ? { required: true, content: requestContent } : undefined,
        },
        responses: {
            [getSuccessStatus(route)]: { description: 'Success', content: hasResponse ? responseContent : undefined },
            default: { description: 'Refusal or failure', content: { [JSON_TYPE]: { schema: errorBodySchema } } },
        },
    };
}

export function createOpenApiDocument(routes: Route[]): object {
    const registry = new OpenAPIRegistry();
    registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
    for (const route of routes) registry.registerPath(createOperation(route));
    const generator = new OpenApiGeneratorV31(registry.definitions, { sortComponents: 'alphabetically' });
    return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Homestand API', version: '1.0.0' } });
}
