import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../src/gateways/mailer';

const REFUSED_ADDRESS = 'unknown@homestand.test';
const deliveries = [];
let mailer;

const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
        password === 'smtp-secret' ? callback(null, { user: username }) : callback(new Error('password is wrong')),
    onRcptTo: ({ address }, _session, callback) => callback(address === REFUSED_ADDRESS ? new Error('no such mailbox') : null),
    async onData(stream, { envelope, user }, callback) {
        deliveries.push({ user, recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
        callback();
    },
});

beforeAll(async () => {
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    const SMTP_URL = `smtp://league:smtp-secret@127.0.0.1:${smtpServer.server.address().port}`;
    mailer = createSmtpMailer({ SMTP_URL, MAIL_FROM: 'Homestand <no-reply@homestand.test>' });
});

afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

test('authenticates and delivers plain text', async () => {
    await mailer.sendMail({ to: '3125550142@sms.homestand.test', subject: 'Homestand', text: '<b>Rain</b> delay' });
    const { user, recipients, source } = deliveries.at(-1);
    expect({ user, recipients }).toEqual({ user: 'league', recipients: ['3125550142@sms.homestand.test'] });
    expect(source).toMatch(/^From: Homestand <no-reply@homestand.test>/m);
    expect(source).toMatch(/Content-Type: text\/plain[^]*<b>Rain<\/b> delay/);
});

test('a line break in the subject adds no header', async () => {
    await mailer.sendMail({ to: 'dana@homestand.test', subject: 'Hawks\r\nBcc: other@homestand.test', text: 'Rain delay' });
    expect(deliveries.at(-1).recipients).toEqual(['dana@homestand.test']);
    expect(deliveries.at(-1).source).not.toMatch(/^Bcc:/m);
});

test('rejects when the server refuses the recipient', async () => {
    await expect(mailer.sendMail({ to: REFUSED_ADDRESS, subject: 'Homestand', text: 'Rain delay' })).rejects.toThrow(
        'no such mailbox'
    );
});
