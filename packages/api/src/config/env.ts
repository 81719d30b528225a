import { z } from 'zod';
import { streamingEnvShape } from './streamingEnv';

const envSchema = z.object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    /** The address to listen on. Without it, the server listens on every interface. */
    HOST: z.string().optional(),
    /** The origin that phones and spectators reach, used in watch links and calendar feeds. */
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
    SIGNING_SECRET: z.string().min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(1),
    SMS_GATEWAY_DOMAIN: z.hostname().optional(),
    MEDIA_DIRECTORY: z.string().min(1),
    FFMPEG_PATH: z.string().default('ffmpeg'),
    FFPROBE_PATH: z.string().default('ffprobe'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    ...streamingEnvShape,
});

export type Config = z.output<typeof envSchema>;

/** An error that the operator can fix. The entry points print its message without a stack trace. */
export class StartupError extends Error {}

export function parseConfig(env: Record<string, string | undefined>): Config {
    const definedEnv = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
    const result = envSchema.safeParse(definedEnv, { error: (issue) => (issue.input === undefined ? 'not set' : undefined) });
    if (result.success) return result.data;
    const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(['Invalid settings (see docs/deployment.md):', ...problems].join('\n'));
}
