import type { FastifyInstance } from 'fastify';
import type { Account } from '../../common/api';

/** The backend allows one summary a day by the real calendar. This makes a day on the dev phone count as one too. */
export function followPhoneCalendar(app: FastifyInstance) {
    const lastAskedOn = new Map<string, unknown>();

    app.addHook('preHandler', async ({ url, headers: { authorization, 'x-phone-date': date } }) => {
        if (url !== '/summaries/generate' || !date) {
            return;
        }
        const caller = await app.inject({ url: '/me', headers: { authorization } });
        const email = caller.json<Partial<Account>>().profile?.email;
        if (email && lastAskedOn.get(email) !== date) {
            lastAskedOn.set(email, date);
            await app.inject({ method: 'POST', url: '/dev/next-day', body: { email } });
        }
    });
}
