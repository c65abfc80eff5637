import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './loopback';

export interface Mail {
    to: string;
    subject: string;
    text: string;
}

/** An SMTP server that hands each message over and sends none on. It refuses a message if `deliver` throws. */
export async function startInbox(deliver: (mail: Mail) => void) {
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onData(stream, _session, done) {
            buffer(stream)
                .then(raw => PostalMime.parse(raw))
                .then(({ to, subject = '', text = '' }) => deliver({ to: to?.[0]?.address ?? '', subject, text }))
                .then(() => done(), done);
        },
    });
    smtp.on('error', error => console.error(`Local inbox: ${error.message}`));
    return {
        url: `smtp://${await listenOnLoopback(smtp.server)}`,
        close: () => new Promise<void>(resolve => smtp.close(resolve)),
    };
}
