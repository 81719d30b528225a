import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Config } from '../../config/env';

/** `message` starts with its purpose, such as `media:`, so that a signature is valid for no other use of `SIGNING_SECRET`. */
export function createSignature(config: Config, message: string): string {
    return createHmac('sha256', config.SIGNING_SECRET).update(message).digest('base64url');
}

/** Compares in constant time. */
export function isSignatureValid(config: Config, message: string, signature: string): boolean {
    const expected = Buffer.from(createSignature(config, message));
    const actual = Buffer.from(signature);
    return actual.length === expected.length && timingSafeEqual(actual, expected);
}
