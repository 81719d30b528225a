import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Listens on loopback and records each message in `deliveries`. `options` are those of smtp-server. */
export async function startSmtpServer(options = { authOptional: true }) {
    const deliveries = [];
    const server = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        async onData(stream, { envelope, user }, callback) {
            deliveries.push({ user, recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
            callback();
        },
        ...options,
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        deliveries,
        address: `127.0.0.1:${server.server.address().port}`,
        stop: () => new Promise((resolve) => server.close(resolve)),
    };
}
