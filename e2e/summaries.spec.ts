import { expect, test } from './support';
import type { PhoneInHand } from './support/phone';
import type { User } from './support/steps';

const DAY_MIN = 24 * 60;
const LAST_WEEK = 'Mar 9 – Mar 15, 2026';

/** A session a day from Tuesday on, each of these lengths. Ends on Sunday. */
async function liveAWeek(phone: PhoneInHand, user: User, lengths: number[]) {
    for (const minutes of lengths) {
        await user.start('Focus', minutes);
        await phone.passMinutes(DAY_MIN);
        await user.tap('Done');
    }
    await phone.inside((inner, days) => inner.passTime(days * 86_400_000), 5 - lengths.length);
}

test('on Monday the summary goes from pending to ready and names the best day @acceptance-08', async ({
    app,
    phone,
    request,
    user,
}) => {
    await user.onboard();
    await liveAWeek(phone, user, [25, 30, 95, 40, 21]);
    await user.openTab('Progress');
    await expect(app.getByText('Not enough data yet.')).toBeVisible();

    await request.post('/api/dev/ai', { data: { focusMin: 211, behaviour: 'hold' }, failOnStatusCode: true });
    await phone.passMinutes(DAY_MIN);
    await expect(user.button(`${LAST_WEEK} Pending`)).toBeVisible();
    await request.post('/api/dev/ai', { data: { focusMin: 211, behaviour: 'answer' }, failOnStatusCode: true });
    await user.tap(`${LAST_WEEK} Ready`);
    await expect(app.getByText('Best day: Thursday, 1 h 35 min')).toBeVisible();

    await user.tap('Regenerate');
    await expect(app.getByRole('alert')).toContainText('One summary can be written a day');
    await expect(app.getByText('Best day: Thursday')).toBeVisible();
});

test('offline the summary fails, with Retry @acceptance-08', async ({ phone, user }) => {
    await user.onboard();
    await phone.setOffline(true);
    await liveAWeek(phone, user, [25, 50]);
    await phone.passMinutes(DAY_MIN);
    await phone.relaunch();
    await user.openTab('Progress');
    await expect(user.button(`${LAST_WEEK} Failed`)).toBeVisible();

    await phone.setOffline(false);
    await user.tap('Retry');
    await expect(user.button(`${LAST_WEEK} Ready`)).toBeVisible();
});

test('a failed Regenerate keeps the text, and the next launch tries again', async ({
    app,
    email,
    phone,
    request,
    user,
}) => {
    const steer = (path: string, data: object) => request.post(`/api/dev/${path}`, { data, failOnStatusCode: true });
    await user.onboard();
    await liveAWeek(phone, user, [137]);
    await phone.passMinutes(DAY_MIN);
    await user.openTab('Progress');
    await user.tap(`${LAST_WEEK} Ready`);

    await steer('next-day', { email });
    await steer('ai', { focusMin: 137, behaviour: 'fail' });
    await user.tap('Regenerate');
    await expect(app.getByText('A new summary couldn’t be written')).toBeVisible();
    await expect(app.getByText('Best day: Tuesday')).toBeVisible();
    await expect(app.getByText('connection')).toBeHidden();

    await steer('ai', { focusMin: 137, behaviour: 'answer' });
    await phone.relaunch();
    await user.openTab('Progress');
    await expect(user.button(`${LAST_WEEK} Ready`)).toBeVisible();
});

test('each week that passes on the dev phone gets its summary', async ({ phone, user }) => {
    await user.onboard();
    for (const week of [LAST_WEEK, 'Mar 16 – Mar 22, 2026']) {
        await user.openTab('Today');
        await user.start('Focus');
        await phone.passMinutes(7 * DAY_MIN);
        await user.tap('Done');
        await user.openTab('Progress');
        await expect(user.button(`${week} Ready`)).toBeVisible();
    }
});
