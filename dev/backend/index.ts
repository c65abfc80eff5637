import { cleanEmail } from '../../common/signIn';
import type { Mail } from './inbox';
import { portOf } from './loopback';
import { followPhoneCalendar } from './phoneCalendar';
import { createRealServer } from './realServer';
import { createStandIn } from './standIn';

interface BackendOptions {
    host: string;
    port: number;
    databaseUrl?: string;
    /** Carries the stand-in's accounts from one run to the next. */
    accountsFile?: string;
}

/** Starts the real server if there is a database for it, and the in-memory stand-in if not. */
export async function startBackend({ host, port, databaseUrl, accountsFile }: BackendOptions) {
    const mails: Mail[] = [];
    function deliver(mail: Mail) {
        mails.unshift(mail);
        console.log(`Mail to ${mail.to}: ${mail.subject}`);
    }

    const { app, close } = databaseUrl
        ? await createRealServer(databaseUrl, deliver)
        : createStandIn(deliver, accountsFile);
    followPhoneCalendar(app);
    app.get<{ Querystring: { to?: string } }>('/dev/mail', ({ query: { to } }) =>
        mails.filter(mail => !to || mail.to === cleanEmail(to)),
    );
    await app.listen({ host, port }).catch(async (error: unknown) => {
        await close();
        throw error;
    });

    const url = `http://${host}:${portOf(app.server)}`;
    console.log(
        databaseUrl
            ? `Backend: the real server at ${url}, with a local inbox and a stand-in AI endpoint`
            : `Backend: the in-memory stand-in at ${url} (set DATABASE_URL for the real server)`,
    );
    return { url, close };
}
