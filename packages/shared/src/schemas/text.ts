import { z } from 'zod';

// Validation messages are shown beside form fields, so they use the user's words.

/** Trimmed text that may be empty. PostgreSQL cannot store NUL or an unpaired surrogate, so both are refused. */
export function createTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .max(maxLength, `Use ${maxLength} characters or fewer.`)
        .refine((text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text), 'Remove the hidden character from this text.');
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
    return createTextSchema(maxLength).min(1, emptyMessage);
}
