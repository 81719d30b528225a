import { createSmtpMailer } from '../../src/gateways/mailer';
import { startSmtpServer } from '../support/smtpServer';

const REFUSED_ADDRESS = 'unknown@homestand.test';
let smtpServer;
let mailer;

beforeAll(async () => {
    smtpServer = await startSmtpServer({
        allowInsecureAuth: true,
        onAuth: ({ username, password }, _session, callback) =>
            password === 'smtp-secret' ? callback(null, { user: username }) : callback(new Error('password is wrong')),
        onRcptTo: ({ address }, _session, callback) => callback(address === REFUSED_ADDRESS ? new Error('no such mailbox') : null),
    });
    const SMTP_URL = `smtp://league:smtp-secret@${smtpServer.address}`;
    mailer = createSmtpMailer({ SMTP_URL, MAIL_FROM: 'Homestand <no-reply@homestand.test>' });
});

afterAll(() => smtpServer.stop());

test('authenticates and delivers plain text', async () => {
    await mailer.sendMail({ to: '3125550142@sms.homestand.test', subject: 'Homestand', text: '<b>Rain</b> delay' });
    const { user, recipients, source } = smtpServer.deliveries.at(-1);
    expect({ user, recipients }).toEqual({ user: 'league', recipients: ['3125550142@sms.homestand.test'] });
    expect(source).toMatch(/^From: Homestand <no-reply@homestand.test>/m);
    expect(source).toMatch(/Content-Type: text\/plain[^]*<b>Rain<\/b> delay/);
});

test('a line break in the subject adds no header', async () => {
    await mailer.sendMail({ to: 'dana@homestand.test', subject: 'Hawks\r\nBcc: other@homestand.test', text: 'Rain delay' });
    expect(smtpServer.deliveries.at(-1).recipients).toEqual(['dana@homestand.test']);
    expect(smtpServer.deliveries.at(-1).source).not.toMatch(/^Bcc:/m);
});

test('rejects when the server refuses the recipient', async () => {
    await expect(mailer.sendMail({ to: REFUSED_ADDRESS, subject: 'Homestand', text: 'Rain delay' })).rejects.toThrow(
        'no such mailbox'
    );
});
