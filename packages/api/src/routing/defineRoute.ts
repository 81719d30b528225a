import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies';
import type { Access, ActorByAccess } from '../middleware/authorize';

type PathParameterName<Path> = Path extends `${string}{${infer Name}}${infer Rest}` ? Name | PathParameterName<Rest> : never;

interface RouteInput<Path, Rule extends Access, Query, Body> {
    dependencies: Dependencies;
    actor: ActorByAccess[Rule];
    /** A parameter named `id` or `…Id` is a valid UUID. */
    params: Record<PathParameterName<Path>, string>;
    query: z.output<Query>;
    body: z.output<Body>;
    request: Request;
    response: Response;
}

interface RouteMetadata {
    operationId: string;
    summary: string;
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    /** Defaults to 200, or to 204 without a response. */
    status?: number;
    /** Defaults to JSON. Any other type needs a parser in `createMiddleware`. */
    requestContentType?: string;
    /** Set when the handler writes the response itself, such as a file. */
    responseContentType?: string;
    /** Runs after the access rule and JSON parsing, and before validation. */
    createMiddleware?: (dependencies: Dependencies) => RequestHandler[];
    /** A member's write emits `team:changed` unless this is false. */
    emitsTeamChange?: boolean;
}

interface RouteDeclaration<Path, Rule extends Access, Query, Body, Result> extends RouteMetadata {
    path: Path;
    access: Rule;
    query?: Query;
    body?: Body;
    /** The handler's result is parsed with this schema, so undeclared fields never leave the server. */
    response?: Result;
    handler: (input: RouteInput<Path, Rule, Query, Body>) => Promise<Result extends z.ZodType ? z.input<Result> : unknown>;
}

export interface Route extends RouteMetadata {
    path: string;
    access: Access;
    query?: z.ZodObject;
    body?: z.ZodType;
    response?: z.ZodType;
    handler: (input: RouteInput<string, Access, z.ZodType, z.ZodType>) => Promise<unknown>;
}

/** One declaration gives a route's validation, access rule, handler types and OpenAPI operation. */
export function defineRoute<
    Path extends string,
    Rule extends Access,
    Query extends z.ZodObject | undefined = undefined,
    Body extends z.ZodType | undefined = undefined,
    Result extends z.ZodType | undefined = undefined,
>(declaration: RouteDeclaration<Path, Rule, Query, Body, Result>): Route {
    // The router supplies the types that the declaration names, which erasing the type parameters cannot express.
    return declaration as unknown as Route;
}

export function getSuccessStatus(route: Route): number {
    return route.status ?? (route.response || route.responseContentType ? 200 : 204);
}

export function isIdParameter(name: string): boolean {
    return name === 'id' || name.endsWith('Id');
}
