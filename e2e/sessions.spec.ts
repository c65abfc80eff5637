import { expect, onBothPlatforms, test, THREE_APPS } from './support';

onBothPlatforms(platform => {
    test('without access, Today says so and only Chill starts @acceptance-01', async ({ app, phone, user }) => {
        await user.onboard({ access: false });

        await expect(app.getByText('Blocking is unavailable')).toBeVisible();
        await expect(user.button('Retry')).toBeVisible();
        await expect(app.getByText('No sessions yet today.')).toBeVisible();
        for (const name of ['Focus', 'Lock-in', 'Sweat']) {
            await expect(app.getByRole('radio', { name })).toBeDisabled();
        }
        await user.start('Chill');
        await phone.expectOpen('Chirp');
    });

    test('Lock-in shields the apps and offers no way out @acceptance-02', async ({ app, phone, user }) => {
        await user.onboard();
        await user.start('Lock-in', 25);
        await phone.expectBlocked(...THREE_APPS);

        await phone.passMinutes(23);
        await phone.relaunch();
        await expect(app.getByText('3 blocked items')).toBeVisible();
        await expect(user.button('End early')).toBeDisabled();
        await expect(user.button(/break|unlock/i)).toHaveCount(0);

        await user.tap('Back');
        await expect(user.button('Start')).toHaveCount(0);
        await user.tap('Settings');
        await expect(user.button(/^Sign out.*Back at 10:2\d/)).toBeDisabled();
        await expect(user.button(/^Delete account.*Back at 10:2\d/)).toBeDisabled();
    });

    test('Focus has three breaks, and the shield returns after each @acceptance-03', async ({ app, phone, user }) => {
        await user.onboard();
        await user.start('Focus', 60);

        for (let taken = 0; taken < 3; taken++) {
            await user.tap('Take break');
            await expect(app.getByText('On a break')).toBeVisible();
            await phone.expectOpen('Chirp');
            await phone.passMinutes(5);
            await expect(phone.shield).toBeVisible();
            await phone.openHushwall();
        }
        await expect(user.button('Take break')).toBeDisabled();

        await phone.passMinutes(45);
        await expect(app.getByLabel('Counted: 45 min')).toBeVisible();
        await expect(app.getByLabel('On breaks: 15 min')).toBeVisible();
    });

    test('the lock screen counts down and follows a break @acceptance-09', async ({ phone, user }) => {
        await user.onboard();
        await user.start('Focus', 25);
        await phone.lock();
        await expect(phone.liveActivity).toContainText(/Blocked until 10:2\d/);
        await phone.passMinutes(10);
        await expect(phone.liveActivity).toContainText(/14:\d\d/);

        await phone.openHushwall();
        await user.tap('Take break');
        await phone.lock();
        await expect(phone.liveActivity).toContainText(/Break from 10:1\d.AM to 10:1\d.AM, then blocked/);

        await phone.kill();
        await phone.passMinutes(16);
        await phone.lock();
        await expect(phone.liveActivity).toHaveCount(0);
    });

    test('a session runs on as a timer without access, and blocks again with it', async ({ app, phone, user }) => {
        await user.onboard({ sites: ['reddit.com'] });
        await user.start('Lock-in');
        await phone.inside(inner => inner.revokeAccess());
        await phone.relaunch();
        await expect(app.getByText('goes on as a timer').last()).toBeVisible();
        await expect(user.button('End early')).toBeDisabled();

        await user.tap('Retry');
        await (platform === 'ios' ? phone.answer('Allow') : user.answerAccess(true));
        await expect(user.button('Retry')).toHaveCount(0);
        await expect(user.button('Choose again')).toHaveCount(platform === 'ios' ? 1 : 0);
        await phone.expectBlocked('reddit.com');
    });
});

test.describe('ios', () => {
    test.use({ platform: 'ios' });

    test('onboarding goes on when the permission prompt never answers', async ({ phone, user }) => {
        await phone.set({ prompts: 'never' });
        await user.signIn();
        await user.tap('Allow access');
        await expect(user.button('Retry')).toBeEnabled();
        for (const name of ['Not now', 'Save', 'Finish']) {
            await user.tap(name);
        }
        await user.start('Chill');
    });
});

test('a bad duration names the range, and the old value stays', async ({ app, phone, user }) => {
    await user.onboard();
    for (const typed of ['4', '241', 'soon', '', '-30']) {
        await user.field('Duration in minutes').fill(typed);
        await user.tap('Start');
        await expect(app.getByText('Enter a whole number from 5 to 240 minutes.')).toBeVisible();
    }
    await phone.relaunch();
    await expect(user.field('Duration in minutes')).toHaveValue('25');
});

test('Start says what is wrong with a duration that is scrolled out of sight', async ({ app, phone, user }) => {
    await phone.resize('320×568');
    await user.onboard();
    await user.field('Duration in minutes').fill('2');
    await app.getByText('Daily goal').scrollIntoViewIfNeeded();
    await user.tap('Start');
    await expect(app.getByText('A session lasts 5 to 240 minutes.')).toBeInViewport();
});

test('the sheet after Lock-in says nothing of breaks', async ({ app, phone, user }) => {
    await user.onboard();
    await user.start('Lock-in');
    await phone.passMinutes(25);
    await expect(app.getByLabel('Counted: 25 min')).toBeVisible();
    await expect(app.getByRole('dialog')).not.toContainText('break');
});

test('Start with nothing selected leads to the picker', async ({ app, user }) => {
    await user.onboard({ apps: [] });
    await user.tap('Start');
    await expect(app.getByRole('heading', { name: 'What to block' })).toBeVisible();
});

test('a double tap takes one break, and ending it early costs the time taken', async ({ app, phone, user }) => {
    await user.onboard();
    await user.start('Focus', 30);
    await user.tap('Shorter break');
    await user.button('Take break').dblclick({ delay: 60 });
    await expect(app.getByText('2 breaks left')).toBeVisible();
    await expect(app.getByRole('timer')).toHaveText(/^3:/);

    await phone.passMinutes(1);
    await user.tap('Resume now');
    await phone.expectBlocked('Chirp');
    await phone.passMinutes(29);
    await phone.openHushwall();
    await expect(app.getByLabel('Counted: 29 min')).toBeVisible();
});

test('a double tap on Done starts no new session', async ({ app, phone, user }) => {
    await user.onboard();
    await user.start('Focus');
    await phone.passMinutes(25);
    await user.button('Done').dblclick({ delay: 30 });
    await user.openTab('Tasks');
    await expect(app.getByText('Plan your first task.')).toBeVisible();
    await phone.expectOpen('Chirp');
});

test('plus steps from a duration that is still being typed', async ({ user }) => {
    await user.onboard();
    await user.field('Duration in minutes').fill('100');
    await user.button('5 minutes more').dispatchEvent('click');
    await expect(user.field('Duration in minutes')).toHaveValue('105');
});

test('ending early asks first, and says what counts', async ({ app, phone, user }) => {
    await user.onboard();
    await user.start('Focus', 60);
    await user.tap('End early');
    await expect(app.getByRole('dialog')).toContainText('first 10 minutes doesn’t count');
    await user.tap('Keep going');

    await phone.passMinutes(12);
    await user.tap('End early');
    await expect(app.getByRole('dialog')).toContainText('you keep 12 focus minutes');
    await user.tap('End session');
    await user.tap('Done');
    await expect(app.getByText('Focus, ended early')).toBeVisible();
    await phone.expectOpen('Chirp');
});

test('a session that ends over a half-typed task waits for it', async ({ app, phone, user }) => {
    await user.onboard();
    await user.start('Focus', 5);
    await user.tap('Back');
    await user.openTab('Tasks');
    await user.tap('Add task');
    await user.field('Title').fill('Half typed');
    await phone.passMinutes(5);
    await expect.poll(() => phone.inside(inner => inner.state.shield)).toBeNull();

    await user.tap('Save');
    await user.tap('Done');
    await expect(user.button('Start')).toBeVisible();
    await user.openTab('Tasks');
    await expect(app.getByRole('checkbox', { name: 'Half typed' })).toBeVisible();
});
