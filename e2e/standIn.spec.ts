import { startBackend } from '../dev/backend';
import { expect, test } from './support';

test('the stand-in writes one summary a phone day, and keeps the goal over a restart', async ({
    email,
    request,
}, info) => {
    const start = () => startBackend({ host: '127.0.0.1', port: 0, accountsFile: info.outputPath('accounts.json') });
    let backend = await start();
    await request.post(`${backend.url}/auth/signin`, { data: { email } });
    const [mail] = await (await request.get(`${backend.url}/dev/mail`)).json();
    const signedIn = await request.post(`${backend.url}/auth/signin`, {
        data: { email, code: mail.subject.slice(0, 6) },
    });
    const headers = { authorization: `Bearer ${(await signedIn.json()).accessToken}` };

    for (const [date, status] of [
        ['2026-03-16', 202],
        ['2026-03-16', 429],
        ['2026-03-17', 202],
    ] as const) {
        const reply = await request.post(`${backend.url}/summaries/generate`, {
            headers: { ...headers, 'x-phone-date': date },
            data: { weekStart: '2026-03-09' },
        });
        expect(reply.status()).toBe(status);
    }

    await request.put(`${backend.url}/me`, { headers, data: { settings: { dailyGoalMin: 30 } } });
    await backend.close();
    backend = await start();
    const { settings } = await (await request.get(`${backend.url}/me`, { headers })).json();
    await backend.close();
    expect(settings.dailyGoalMin).toBe(30);
});
