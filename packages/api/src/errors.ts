import { z } from 'zod';

export const errorBodySchema = z
    .object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()).optional() })
    .meta({ id: 'ErrorBody' });

/** A refusal. `message` is technical; the clients map `code` to the user's words. */
export class ApiError extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
        readonly details: Record<string, unknown> = {}
    ) {
        super(message);
    }
}

export function createNotFoundError(parameterName: string, value: string): ApiError {
    return new ApiError(404, 'NOT_FOUND', `${parameterName}=${value} does not exist`);
}

/** Parses `input`, or throws a 400 whose `details.issues` lists each invalid path. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const issues = result.error.issues.slice(0, 20).map(({ path, message }) => ({ path: path.join('.'), message }));
    throw new ApiError(400, 'INVALID_INPUT', `invalid input at ${issues.map(({ path }) => path || 'root').join(', ')}`, { issues });
}
