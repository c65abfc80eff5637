import type { AddressInfo } from 'node:net';
import { cleanEmail } from '../../common/signIn';
import type { Mail } from './inbox';
import { createStandIn } from './standIn';

export type { Mail };
export { createScratchDatabase } from './scratchDatabase';

interface BackendOptions {
    host: string;
    port: number;
    databaseUrl?: string;
}

export async function startBackend({ host, port }: BackendOptions) {
    const mails: Mail[] = [];
    const app = createStandIn(mail => {
        mails.unshift(mail);
        console.log(`Mail to ${mail.to}: ${mail.subject}`);
    });
    app.get<{ Querystring: { to?: string } }>('/dev/mail', ({ query: { to } }) =>
        mails.filter(mail => !to || mail.to === cleanEmail(to)),
    );
    await app.listen({ host, port });
    const url = `http://${host}:${(app.server.address() as AddressInfo).port}`;
    console.log(`Backend: the in-memory stand-in at ${url} (set DATABASE_URL for the real server)`);
    return { url, close: () => app.close() };
}
