import { z } from 'zod';

export function createRangeSchema(minimum: number, maximum: number): z.ZodNumber {
    const message = `Enter a whole number from ${minimum} to ${maximum}.`;
    return z.number(message).int(message).min(minimum, message).max(maximum, message);
}
