import { expect, onBothPlatforms, test } from './support';

test.beforeEach(async ({ user }) => {
    await user.onboard();
    await user.start('Sweat', 60);
    await user.tap('Earn unlock');
});

onBothPlatforms(() => {
    test('20 squats lift the shield for 5 minutes @acceptance-04', async ({ app, phone }) => {
        await phone.answer('Allow');
        await phone.perform('squat', { reps: 19 });
        await expect(app.getByLabel('19 of 20 reps')).toBeVisible();
        await expect(app.getByLabel('Left this session: 15 min')).toBeVisible();
        await phone.perform('squat', { reps: 1 });
        await expect(app.getByText(/Unlocked until 10:0\d/)).toBeVisible();
        await expect(app.getByLabel('Left today: 25 min')).toBeVisible();

        await phone.kill();
        await phone.passMinutes(4);
        await phone.expectOpen('Chirp');
        await phone.passMinutes(1);
        await expect(phone.shield).toBeVisible();
    });
});

test('after 15 minutes, more reps earn nothing @acceptance-05', async ({ app, phone, user }) => {
    await phone.answer('Allow');
    await app.getByRole('radio', { name: 'Jumping jacks' }).click();
    await phone.perform('jumpingJack', { reps: 60 });
    await expect(app.getByLabel('Left this session: 0 min')).toBeVisible();
    await user.tap('Done');
    await phone.passMinutes(15);
    await expect(app.getByText('This session’s cap is reached')).toBeVisible();

    await user.tap('Earn unlock');
    await phone.perform('squat');
    await expect(app.getByRole('alert')).toContainText('cap reached');
    await expect(app.getByLabel('Left today: 15 min')).toBeVisible();
    await phone.expectBlocked('Chirp');
});

test('closing the camera with nothing earned leaves the shield up and the camera off', async ({ app, phone, user }) => {
    const isKeptAwake = () => phone.inside(inner => inner.isKeptAwake());
    await phone.answer('Allow');
    await phone.perform('tooClose');
    await expect(app.getByText('Step back')).toBeVisible();
    expect(await isKeptAwake()).toBe(true);

    await user.tap('Back');
    await expect(app.getByLabel('Simulated camera')).toHaveCount(0);
    await expect.poll(isKeptAwake).toBe(false);
    await phone.expectBlocked('Chirp');
});

test('reps that could not be recorded can be claimed again', async ({ app, phone, user }) => {
    await phone.answer('Allow');
    await phone.set({ timersRefused: true });
    await phone.perform('squat');
    await expect(app.getByRole('alert')).toContainText('the shield stays');
    await phone.set({ timersRefused: false });
    await user.tap('Claim your unlock');
    await expect(app.getByText(/Unlocked until/)).toBeVisible();
});

test('a denied camera is explained, and works once allowed in settings', async ({ app, phone, user }) => {
    await phone.answer('Deny');
    await expect(app.getByText('there is no unlock without it')).toBeVisible();
    await user.tap('Open settings');
    await phone.changeSettings({ Camera: true });
    await expect(app.getByLabel('0 of 20 reps')).toBeVisible();
});

test('a missing camera or model gets its own message', async ({ app, phone, user }) => {
    await phone.set({ camera: 'noCamera' });
    await phone.answer('Allow');
    await expect(app.getByText('The camera isn’t available')).toBeVisible();
    await phone.set({ camera: 'noModel' });
    await user.tap('Try again');
    await expect(app.getByText('Reps can’t be counted')).toBeVisible();
});
