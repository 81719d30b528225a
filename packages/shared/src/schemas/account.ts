import { z } from 'zod';
import { createRequiredTextSchema } from './text';

const MINIMUM_PASSWORD_LENGTH = 8;
/** bcrypt ignores bytes past this length. */
const MAXIMUM_PASSWORD_BYTES = 72;

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email('Enter an email like name@example.com.'));

const newPasswordSchema = z
    .string()
    .min(MINIMUM_PASSWORD_LENGTH, `Use at least ${MINIMUM_PASSWORD_LENGTH} characters.`)
    .refine((password) => new TextEncoder().encode(password).length <= MAXIMUM_PASSWORD_BYTES, 'Use a shorter password.');

const displayNameSchema = createRequiredTextSchema(60, 'Enter your name.');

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

export const profileInputSchema = z.object({ displayName: displayNameSchema }).meta({ id: 'ProfileInput' });

export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_LIFETIME_MINUTES = 10;

const verificationCodeSchema = z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${VERIFICATION_CODE_LENGTH}}$`), `The code has ${VERIFICATION_CODE_LENGTH} digits.`);

/** As typed. The server parses it, which keeps the numbering plans out of the app's bundle. */
const phoneSchema = createRequiredTextSchema(40, 'Enter your mobile number.');

export const phoneCodeRequestSchema = z.object({ phone: phoneSchema }).meta({ id: 'PhoneCodeRequest' });

/** `displayName` is required when the number has no account yet. */
export const phoneSignInSchema = z
    .object({ phone: phoneSchema, code: verificationCodeSchema, displayName: displayNameSchema.optional() })
    .meta({ id: 'PhoneSignInInput' });
export type PhoneSignInInput = z.output<typeof phoneSignInSchema>;

export const passwordResetRequestSchema = z.object({ email: emailSchema }).meta({ id: 'PasswordResetRequest' });

export const passwordResetSchema = z
    .object({ email: emailSchema, code: verificationCodeSchema, password: newPasswordSchema })
    .meta({ id: 'PasswordResetInput' });
export type PasswordResetInput = z.output<typeof passwordResetSchema>;
