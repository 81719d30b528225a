import { createTestClient } from '../support/factories';
import { setUpTestApp } from '../support/testApp';
import { readLastCode } from '../support/verificationCodes';

describe('with an SMS gateway', () => {
    const context = setUpTestApp();
    let lineNumber = 1000;
    let phone;

    beforeEach(() => {
        phone = `312555${(lineNumber += 1)}`;
    });

    function post(path, body) {
        return createTestClient(context).post(path, body);
    }

    async function requestCode(typedPhone = phone) {
        await post('/auth/code/request', { phone: typedPhone }).expect(204);
        return readLastCode(context);
    }

    function verifyCode(code, overrides = {}) {
        return post('/auth/code/verify', { phone, code, displayName: 'Priya Raman', ...overrides });
    }

    function getWrongCode(code) {
        return code === '000000' ? '000001' : '000000';
    }

    test.each([
        ['(312) 555-0142', '3125550142'],
        ['1-312-555-0143', '3125550143'],
        ['+1 312.555.0144', '3125550144'],
        ['+44 20 7946 0958', '442079460958'],
    ])('texts %s through the gateway', async (typedPhone, expectedLocalPart) => {
        await requestCode(typedPhone);
        expect(context.mailer.messages.at(-1).to).toBe(`${expectedLocalPart}@sms.homestand.test`);
    });

    test.each(['555-0142', 'call me', 'dana@example.com'])('refuses the number %s', async (typedPhone) => {
        expect((await post('/auth/code/request', { phone: typedPhone })).body.code).toBe('INVALID_PHONE');
    });

    test('asks a new number for a name, and keeps the code valid', async () => {
        const code = await requestCode();
        expect((await verifyCode(code, { displayName: undefined })).body.code).toBe('DISPLAY_NAME_REQUIRED');
        expect((await verifyCode(code)).body.user).toMatchObject({ displayName: 'Priya Raman', phone: `+1${phone}`, email: null });
    });

    test('finds the same account when the number is typed differently', async () => {
        const { body: firstSession } = await verifyCode(await requestCode());
        const { body } = await verifyCode(await requestCode(), { phone: `+1 ${phone}`, displayName: undefined });
        expect(body.user).toEqual(firstSession.user);
    });

    test('accepts one of two racing requests with the same code', async () => {
        const code = await requestCode();
        const responses = await Promise.all([verifyCode(code), verifyCode(code)]);
        expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
    });

    test.each([
        [10 * 60_000 - 1, 200],
        [10 * 60_000, 401],
    ])('after %i ms the code gives status %i', async (elapsedMs, expectedStatus) => {
        const code = await requestCode();
        context.clock.advanceTime(elapsedMs);
        expect((await verifyCode(code)).status).toBe(expectedStatus);
    });

    test('accepts the code after a mistyped one', async () => {
        const code = await requestCode();
        expect((await verifyCode(getWrongCode(code))).body.code).toBe('WRONG_CODE');
        expect((await verifyCode(code)).status).toBe(200);
    });

    test('refuses the code after five wrong attempts', async () => {
        const code = await requestCode();
        await Promise.all(Array.from({ length: 5 }, () => verifyCode(getWrongCode(code))));
        expect((await verifyCode(code)).body.code).toBe('CODE_EXPIRED');
    });

    test('sends a number five codes an hour, however it is typed', async () => {
        for (let index = 0; index < 5; index += 1) await requestCode();
        expect((await post('/auth/code/request', { phone: `+1 ${phone}` })).body.code).toBe('RATE_LIMITED');
    });

    test('sends codes to 40 families at one network address', async () => {
        const requests = Array.from({ length: 40 }, (_value, index) =>
            post('/auth/code/request', { phone: `773555${2000 + index}` })
        );
        expect(new Set((await Promise.all(requests)).map(({ status }) => status))).toEqual(new Set([204]));
    });
});

describe('without an SMS gateway', () => {
    const context = setUpTestApp({ SMS_GATEWAY_DOMAIN: undefined });

    test('offers e-mail only', async () => {
        expect((await createTestClient(context).get('/auth/methods')).body).toEqual({ hasPhoneSignIn: false });
    });

    test('refuses a code request', async () => {
        const { body } = await createTestClient(context).post('/auth/code/request', { phone: '3125550142' });
        expect(body.code).toBe('PHONE_SIGN_IN_DISABLED');
    });
});
