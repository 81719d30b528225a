import { DEVELOPMENT_ENV } from '../../dev/developmentEnv';
import { parseConfig } from '../../src/config/env';
import { connectClient } from '../../src/database/connection';

test('SIGNING_SECRET has no default', () => {
    expect(() => parseConfig({ ...DEVELOPMENT_ENV, SIGNING_SECRET: undefined })).toThrow('SIGNING_SECRET: not set');
});

test('names an invalid setting', () => {
    expect(() => parseConfig({ ...DEVELOPMENT_ENV, PORT: 'eighty' })).toThrow('PORT:');
});

test('an unreachable database gives a message that names DATABASE_URL', async () => {
    await expect(connectClient('postgres://user:secret@127.0.0.1:1/homestand')).rejects.toThrow(
        /127\.0\.0\.1:1[^]*set DATABASE_URL/
    );
});
