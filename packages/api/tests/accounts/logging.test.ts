import { sql } from 'kysely';
import { createLogger } from '../../src/logger';
import { createTestClient } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
const logLines = [];

beforeAll(() => {
    const recordingLogger = createLogger('debug', { write: (line) => logLines.push(line) });
    for (const level of ['debug', 'info', 'warn', 'error']) context.logger[level] = recordingLogger[level].bind(recordingLogger);
});

afterEach(() => {
    jest.restoreAllMocks();
    logLines.length = 0;
});

test('requests that succeed or are refused log nothing', async () => {
    const anonymous = createTestClient(context);
    const credentials = { email: 'dana@homestand.test', password: 'correct-horse-9' };
    await anonymous.post('/auth/signup', { ...credentials, displayName: 'Dana' }).expect(201);
    await anonymous.post('/auth/login', { ...credentials, password: 'wrong-password' }).expect(401);
    await anonymous.post('/auth/login').type('json').send('{"password": "correct-horse-9"').expect(400);
    await anonymous.post('/auth/code/request', { phone: '3125550142' }).expect(204);
    expect(logLines).toEqual([]);
});

test('a database failure is logged without the body, the row or the token', async () => {
    const input = { email: 'priya@homestand.test', password: 'correct-horse-9', displayName: 'Rejected Name' };
    const { body: session } = await createTestClient(context).post('/auth/signup', { ...input, displayName: 'Priya' });
    await context.database.schema
        .alterTable('users')
        .addCheckConstraint('test', sql`display_name <> 'Rejected Name'`)
        .execute();

    await createTestClient(context, session.token).put('/me', input).expect(500);
    expect(logLines).toEqual([expect.stringContaining('request failed')]);
    expect(logLines[0]).not.toMatch(new RegExp([...Object.values(input), session.token].join('|')));
});

test('a mail failure is reported to the user and logged without the code', async () => {
    const sendMail = jest.spyOn(context.mailer, 'sendMail').mockRejectedValue(new Error('connection refused'));
    const { body } = await createTestClient(context).post('/auth/code/request', { phone: '3125550143' }).expect(503);
    expect(body.code).toBe('MAIL_UNAVAILABLE');
    expect(logLines.join()).not.toMatch(new RegExp(`\\b${sendMail.mock.calls[0][0].text.slice(0, 6)} is`));
});
