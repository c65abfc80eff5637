import { expect, onBothPlatforms, test, THREE_APPS } from './support';

onBothPlatforms(() => {
    test('a new user locks in, meets the shield with the app killed, and gets the minutes', async ({
        app,
        phone,
        user,
    }) => {
        await user.onboard({ sites: ['https://www.YouTube.com/'] });
        await user.start('Lock-in', 25);

        await phone.expectBlocked(...THREE_APPS, 'm.youtube.com');
        await expect(phone.shield).toContainText(/Blocked by Hushwall.*youtube\.com.*Lock-in until 10:2\d\sAM/);
        await phone.expectOpen('Huddle', 'Notes', 'example.org', 'notyoutube.com');

        await phone.kill();
        await phone.passMinutes(20);
        await phone.expectBlocked('Chirp', 'm.youtube.com');

        // iOS wakes its monitor up to two seconds after the end.
        await phone.passMinutes(5.1);
        await phone.expectOpen(...THREE_APPS, 'm.youtube.com');

        await phone.openHushwall();
        await expect(app.getByRole('heading', { name: 'Session complete' })).toBeVisible();
        await user.tap('Done');
        await expect(app.getByRole('img', { name: '25 of 120 focus minutes today' })).toBeVisible();
    });
});

test('the phone keeps its session and shield over a reload of the page', async ({ page, phone, user }) => {
    await user.onboard();
    await user.start('Lock-in');
    await page.reload();

    await expect(user.button('End early')).toBeDisabled();
    await phone.expectBlocked('Chirp');
});

test('offline no code is sent, and online it shows in the panel', async ({ app, email, phone, user }) => {
    await phone.setOffline(true);
    await user.tap('Sign in');
    await user.field('E-mail').fill(email);
    await user.tap('Send code');
    await expect(app.getByText(/connection/i)).toBeVisible();
    expect(await user.readCode()).toBe('');

    await phone.setOffline(false);
    await user.tap('Send code');
    await expect(phone.panel).toContainText(/\d{6} is your/);
});

test('sample history reaches the app', async ({ app, phone, user }) => {
    await user.onboard();
    await phone.loadSampleHistory();
    await expect(app.getByText('4-day streak')).toBeVisible();
});
