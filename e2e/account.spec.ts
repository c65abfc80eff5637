import { runSql } from '../dev/backend/scratchDatabase';
import { expect, onBothPlatforms, test } from './support';
import type { PhoneInHand } from './support/phone';
import type { User } from './support/steps';

const SITE = 'private-forum.example';
const TASK = 'Private errand';

const EVERY_ROW = `
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), false, false, '')
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`;

const wholeDatabase = async () => JSON.stringify(await runSql(process.env.E2E_DATABASE_URL!, EVERY_ROW));

/** Leaves something in every store, and the app on Today. */
async function useEverything(phone: PhoneInHand, user: User) {
    await user.onboard({ sites: [SITE], goal: 20 });
    await user.addTasks(TASK);
    await user.openTab('Today');
    await user.start('Focus', 25);
    await phone.passMinutes(25);
    await user.tap('Done');
}

/** Onboarding on a phone that already has access. */
async function acceptDefaults(user: User) {
    for (const name of ['Continue', 'Save', 'Finish']) {
        await user.tap(name);
    }
}

async function signOut(user: User) {
    await user.tap('Settings');
    await user.tap('Sign out');
    await user.confirm('Sign out');
}

onBothPlatforms(() => {
    test('deleting the account leaves nothing, here or on the server @acceptance-10', async ({
        app,
        email,
        phone,
        user,
    }) => {
        await useEverything(phone, user);
        await user.start('Focus');
        await user.tap('Back');
        await user.tap('Settings');
        await user.tap('Delete account');
        await expect(app.getByRole('dialog').getByRole('button', { name: 'Delete account' })).toBeDisabled();
        await user.field('Type DELETE to confirm').fill('DELETE');

        await phone.setOffline(true);
        await user.confirm('Delete account');
        await expect(app.getByRole('alert')).toContainText('needs a connection');
        await phone.expectBlocked('Chirp');
        expect(await wholeDatabase()).toContain(email);

        await phone.setOffline(false);
        await phone.openHushwall();
        await user.confirm('Delete account');
        await expect(user.button('Sign in')).toBeVisible();
        await phone.expectOpen('Chirp', SITE);
        const leftovers = () =>
            phone.inside(async ({ state, disk, ...inner }) => ({
                keys: await disk.getAllKeys(),
                native: [state.shield, state.selections, state.keychain, state.waiting, state.intervals],
                card: inner.lockScreenCard(),
                push: inner.isPushRegistered(),
            }));
        await expect
            .poll(leftovers)
            .toEqual({ keys: ['device'], native: [null, {}, {}, [], []], card: null, push: false });
        expect(await wholeDatabase()).not.toContain(email);

        await phone.relaunch();
        await user.signIn();
        await acceptDefaults(user);
        await expect(app.getByLabel('0 of 120 focus minutes today')).toBeVisible();
    });
});

test('no request or row holds a chosen app, site or task, and no other host is called', async ({
    baseURL,
    context,
    phone,
    user,
}) => {
    const sent: { url: string; content: string }[] = [];
    context.on('request', request =>
        sent.push({
            url: request.url(),
            content: JSON.stringify([request.url(), request.headers(), request.postData()]),
        }),
    );
    await useEverything(phone, user);
    await phone.passMinutes(7 * 24 * 60);
    await user.openTab('Progress');
    await user.tap(/Ready$/);

    const secrets = new RegExp(`chirp|loopy|gem ?drop|${SITE}|${TASK}`, 'i');
    expect(sent.map(({ url }) => url)).toContain(`${baseURL}api/summaries/generate`);
    expect(sent.filter(({ url, content }) => !url.startsWith(baseURL!) || secrets.test(content))).toEqual([]);
    expect(await wholeDatabase()).not.toMatch(secrets);
});

test('a new phone gets the history and settings back, but not tasks or the selection', async ({
    app,
    page,
    phone,
    user,
}) => {
    await useEverything(phone, user);
    await user.tap('Settings');
    await user.tap(/^Display name/);
    await user.field('Display name').fill(' Zoë  O’Neill ');
    await Promise.all([page.waitForResponse(reply => /Zoë/.test(reply.request().postData() ?? '')), user.tap('Save')]);

    await phone.inside(inner => inner.reinstall());
    await phone.openHushwall();
    await user.onboard({ apps: [] });
    await expect(app.getByLabel('25 of 20 focus minutes today')).toBeVisible();
    await expect(app.getByText('1-day streak')).toBeVisible();
    await expect(app.getByText('Nothing chosen yet')).toBeVisible();
    await user.openTab('Tasks');
    await expect(app.getByText('Plan your first task.')).toBeVisible();
    await user.tap('Settings');
    await expect(user.button('Display name Zoë O’Neill')).toBeVisible();
});

test('another account sees nothing, and the first finds everything on its return', async ({
    app,
    email,
    phone,
    user,
}) => {
    await useEverything(phone, user);
    await signOut(user);
    await user.signIn(`other-${email}`);
    await acceptDefaults(user);
    await expect(app.getByLabel('0 of 120 focus minutes today')).toBeVisible();

    await signOut(user);
    await user.signIn(` ${email.toUpperCase()} `);
    await expect(app.getByText('3 apps, 1 website')).toBeVisible();
    await user.openTab('Tasks');
    await expect(app.getByRole('checkbox', { name: TASK })).toBeVisible();
});

test('a sign-in that fails says why, and stays where it is', async ({ app, email, page, phone, user }) => {
    const toast = app.getByRole('alert');
    await user.tap('Sign in');
    await user.field('E-mail').fill(email);
    await phone.setOffline(true);
    await user.tap('Send code');
    await expect(toast).toContainText('needs a connection');

    await phone.setOffline(false);
    await page.route('**/auth/signin', () => {}, { times: 1 });
    await user.tap('Send code');
    await expect(toast).toContainText('took too long', { timeout: 20_000 });

    await user.tap('Send code');
    await user.field('Code').waitFor();
    const code = await user.readCode();
    await user.field('Code').fill(code === '000000' ? '000001' : '000000');
    await user.tap('Continue');
    await expect(toast).toContainText('wrong or has expired');
    await user.field('Code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
    await user.tap('Continue');
    await expect(app.getByText('Step 1 of 3')).toBeVisible();
});
