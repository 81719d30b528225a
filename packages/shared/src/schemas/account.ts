import { z } from 'zod';
import { createRequiredTextSchema } from './text';

const MINIMUM_PASSWORD_LENGTH = 8;
/** bcrypt ignores bytes past this length. */
const MAXIMUM_PASSWORD_BYTES = 72;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email('Enter an email like name@example.com.'));

export const newPasswordSchema = z
    .string()
    .min(MINIMUM_PASSWORD_LENGTH, `Use at least ${MINIMUM_PASSWORD_LENGTH} characters.`)
    .refine((password) => new TextEncoder().encode(password).length <= MAXIMUM_PASSWORD_BYTES, 'Use a shorter password.');

export const displayNameSchema = createRequiredTextSchema(60, 'Enter your name.');

export const signUpSchema = z
    .object({ displayName: displayNameSchema, email: emailSchema, password: newPasswordSchema })
    .meta({ id: 'SignUpInput' });
export type SignUpInput = z.output<typeof signUpSchema>;

export const signInSchema = z
    .object({ email: emailSchema, password: z.string().min(1, 'Enter your password.').max(1000) })
    .meta({ id: 'SignInInput' });
export type SignInInput = z.output<typeof signInSchema>;

export const userSchema = z
    .object({ id: z.uuid(), displayName: z.string(), email: z.string().nullable(), phone: z.string().nullable() })
    .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });
export type Session = z.output<typeof sessionSchema>;
