import { hash, randomBytes } from 'node:crypto';

/** Returns a URL-safe random token. 16 bytes give 22 characters. */
export function generateToken(byteCount: number): string {
    return randomBytes(byteCount).toString('base64url');
}

export function hashToken(token: string): string {
    return hash('sha256', token, 'base64url');
}
