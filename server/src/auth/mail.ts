import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import { displayName } from '../../../app.json';
import { SIGN_IN_CODE_MINUTES } from '../../../common/limits';
import type { Config } from '../config';

const PATIENCE_MS = 5000;

/** Resolves to whether the mail server took the message. */
export type CodeSender = (email: string, code: string) => Promise<boolean>;

export function createCodeSender(config: Config, log: FastifyBaseLogger): CodeSender {
    const transport = createTransport({
        url: config.SMTP_URL,
        dnsTimeout: PATIENCE_MS,
        connectionTimeout: PATIENCE_MS,
        greetingTimeout: PATIENCE_MS,
        socketTimeout: PATIENCE_MS,
    });

    return (email, code) =>
        transport
            .sendMail({
                from: config.MAIL_FROM,
                to: { name: '', address: email },
                subject: `${code} is your ${displayName} sign-in code`,
                text: [
                    `Your ${displayName} sign-in code is ${code}.`,
                    `It works once, for ${SIGN_IN_CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
                ].join('\n\n'),
            })
            .then(
                () => true,
                (error: { code?: string; responseCode?: number }) => {
                    // The error's text quotes the mail server, which quotes the recipient.
                    log.error({ cause: error.code, smtpStatus: error.responseCode }, 'A sign-in mail was not sent');
                    return false;
                },
            );
}
