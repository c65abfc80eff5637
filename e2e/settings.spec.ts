import { expect, test } from './support';

const PAGE = { light: 'rgb(244, 246, 246)', dark: 'rgb(10, 13, 14)' };

test('the theme follows the system or the choice at once, shield included', async ({ app, phone, user }) => {
    const expectPage = (colour: string) => expect(app.getByRole('main')).toHaveCSS('background-color', colour);
    await user.onboard();
    await expectPage(PAGE.light);
    await phone.set({ systemTheme: 'dark' });
    await expectPage(PAGE.dark);

    await user.start('Focus');
    await user.tap('Back');
    await user.tap('Settings');
    await app.getByRole('radio', { name: 'Light' }).click();
    await expectPage(PAGE.light);
    await phone.relaunch();
    await expectPage(PAGE.light);
    await phone.expectBlocked('Chirp');
    await expect(phone.shield).toHaveCSS('background-color', PAGE.light);
});

test('the goal and the reminder take what people type, and refuse the rest', async ({ app, phone, user }) => {
    await user.onboard();
    await user.tap('Settings');
    await user.tap(/^Daily goal/);
    await user.field('Daily goal in minutes').fill('601');
    await user.tap('Save');
    await expect(app.getByRole('alert')).toHaveText('Enter a whole number from 15 to 600 minutes.');
    await user.tap('Cancel');
    await expect(user.button('Daily goal 120 min')).toBeVisible();

    await user.tap(/^Reminder time/);
    await user.field('Reminder time').fill('7.30pm');
    await user.tap('Save');
    await expect(user.button(/^Reminder time 7:30.PM/)).toBeVisible();
    await phone.set({ uses24Hours: true });
    await expect(user.button('Reminder time 19:30')).toBeVisible();
});

test('refused notifications can be mended, and switched off', async ({ app, phone, user }) => {
    const waiting = () => phone.inside(inner => inner.waitingNotifications().length);
    await user.onboard({ notifications: false });
    await user.tap('Settings');
    await user.tap(/^Allow notifications/);
    await phone.changeSettings({ Notifications: true });
    await expect(user.button(/^Allow notifications/)).toHaveCount(0);
    await expect.poll(waiting).toBeGreaterThan(20);

    await app.getByRole('switch', { name: 'Notifications' }).click();
    await expect.poll(waiting).toBe(0);
});

test('Terms, Privacy and Support open offline', async ({ app, phone, user }) => {
    await user.onboard();
    await user.tap('Settings');
    await phone.setOffline(true);
    for (const [name, heading] of [
        ['Terms', 'Blocking is your choice'],
        ['Privacy', 'What stays on your phone'],
    ]) {
        await user.tap(name);
        await expect(app.frameLocator('iframe').getByRole('heading', { name: heading })).toBeVisible();
        await user.tap('Back');
    }
    await user.tap('Support');
    await user.tap(/^Send a question or feedback/);
    await expect
        .poll(() => phone.inside(inner => inner.openedLinks()))
        .toEqual([expect.stringMatching(/^mailto:support@example\.org\?/)]);
});

test('the keyboard’s Done key saves the display name', async ({ user }) => {
    await user.onboard();
    await user.tap('Settings');
    await user.tap(/^Display name/);
    await user.field('Display name').fill('Zoë');
    await user.field('Display name').press('Enter');
    await expect(user.button('Display name Zoë')).toBeVisible();
    await expect(user.field('Display name')).toBeHidden();
});
