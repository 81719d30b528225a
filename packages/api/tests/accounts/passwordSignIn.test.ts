import { randomUUID } from 'node:crypto';
import { createTestClient } from '../support/factories';
import { setUpTestApp } from '../support/testApp';
import { readLastCode } from '../support/verificationCodes';

const PASSWORD = 'correct-horse-9';
const context = setUpTestApp();
let anonymous;
let email;
let session;

beforeEach(async () => {
    anonymous = createTestClient(context);
    email = `${randomUUID()}@homestand.test`;
    session = (await anonymous.post('/auth/signup', { email, password: PASSWORD, displayName: 'Dana Reyes' }).expect(201)).body;
});

function signIn(password, typedEmail = email) {
    return anonymous.post('/auth/login', { email: typedEmail, password });
}

async function failSignIns(attemptCount) {
    for (let index = 0; index < attemptCount; index += 1) await signIn('wrong-password').expect(401);
}

async function requestResetCode() {
    await anonymous.post('/auth/password/request', { email }).expect(204);
    return readLastCode(context);
}

describe('sign-up and sign-in', () => {
    test('the returned token identifies the user', async () => {
        const { body } = await createTestClient(context, session.token).get('/me').expect(200);
        expect(body).toEqual({ id: session.user.id, displayName: 'Dana Reyes', email, phone: null });
    });

    test('stores neither the password nor the token', async () => {
        const rows = await context.database.selectFrom('users').innerJoin('sessions', 'userId', 'users.id').selectAll().execute();
        expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${PASSWORD}|${session.token}`));
    });

    test('refuses an e-mail address that differs only in case', async () => {
        const { body } = await anonymous.post('/auth/signup', { email: email.toUpperCase(), password: PASSWORD, displayName: 'D' });
        expect(body.code).toBe('DUPLICATE_EMAIL');
    });

    test.each(['short', 'é'.repeat(37)])('refuses the new password %s', async (password) => {
        const { status } = await anonymous.post('/auth/signup', { email: `new-${email}`, password, displayName: 'Dana' });
        expect(status).toBe(400);
    });

    test('sign-in ignores case and surrounding spaces in the e-mail address', async () => {
        const { body } = await signIn(PASSWORD, ` ${email.toUpperCase()} `).expect(200);
        expect(body.user.id).toBe(session.user.id);
    });

    test('a wrong password and an unknown address get the same refusal', async () => {
        const wrongPassword = await signIn('wrong-password').expect(401);
        const unknownAddress = await signIn(PASSWORD, `other-${email}`).expect(401);
        expect(unknownAddress.body).toEqual(wrongPassword.body);
    });

    test('signing out revokes only that session', async () => {
        const otherDevice = createTestClient(context, (await signIn(PASSWORD)).body.token);
        const device = createTestClient(context, session.token);
        await device.post('/auth/logout').expect(204);
        expect([(await device.get('/me')).status, (await otherDevice.get('/me')).status]).toEqual([401, 200]);
    });

    test('changes the display name', async () => {
        const { body } = await createTestClient(context, session.token).put('/me', { displayName: ' Coach Dana ' }).expect(200);
        expect(body.displayName).toBe('Coach Dana');
    });
});

describe('rate limit', () => {
    test('refuses an account after 10 failures, however its address is typed', async () => {
        await failSignIns(10);
        const { body } = await signIn(PASSWORD, email.toUpperCase()).expect(429);
        expect(body.code).toBe('RATE_LIMITED');
    });

    test('one limited account does not affect another at the same network address', async () => {
        for (let index = 0; index < 12; index += 1) await signIn(PASSWORD, `other-${email}`);
        expect((await signIn(PASSWORD)).status).toBe(200);
    });

    test('ends after 15 minutes', async () => {
        await failSignIns(10);
        context.clock.advanceTime(15 * 60_000);
        expect((await signIn(PASSWORD)).status).toBe(200);
    });

    test('refuses a request without a body as invalid', async () => {
        expect((await anonymous.post('/auth/login')).status).toBe(400);
    });
});

describe('password reset', () => {
    test('replaces the password', async () => {
        await anonymous
            .post('/auth/password/reset', { email, code: await requestResetCode(), password: 'new-password' })
            .expect(200);
        expect([(await signIn(PASSWORD)).status, (await signIn('new-password')).status]).toEqual([401, 200]);
    });

    test('revokes earlier sessions', async () => {
        await anonymous
            .post('/auth/password/reset', { email, code: await requestResetCode(), password: 'new-password' })
            .expect(200);
        expect((await createTestClient(context, session.token).get('/me')).status).toBe(401);
        expect(context.realtime.disconnectedRooms).toContain(`user:${session.user.id}`);
    });

    test('a code works once', async () => {
        const input = { email, code: await requestResetCode(), password: 'new-password' };
        await anonymous.post('/auth/password/reset', input).expect(200);
        expect((await anonymous.post('/auth/password/reset', input)).body.code).toBe('CODE_EXPIRED');
    });

    test('sends nothing to an address without an account', async () => {
        await anonymous.post('/auth/password/request', { email: `other-${email}` }).expect(204);
        expect(context.mailer.messages.map(({ to }) => to)).not.toContain(`other-${email}`);
    });
});
