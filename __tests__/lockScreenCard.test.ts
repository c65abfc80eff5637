import { endEarly, finishSet, takeBreak } from '../src/store/effects/session';
import { failing, PLATFORMS, readyApp } from './support/app';

describe.each(PLATFORMS)('the lock-screen card on %s', platform => {
    let app;
    const card = () => app.phone.lockScreenCard();
    beforeEach(async () => {
        app = await readyApp({ platform, uses24Hours: true });
    });

    test('shows the mode, the state and the time left', async () => {
        await app.start('lockin');
        await app.pass(5);
        expect(card()).toEqual({ title: 'Lock-in', state: 'Blocked until 10:25', timeLeft: 20 * 60_000 });
    });

    test.each([
        ['focus', () => takeBreak(5), /^Break/],
        ['sweat', () => finishSet('squat'), /^Unlock/],
    ])('follows a lift in %s and its end', async (mode, lift, words) => {
        await app.start(mode);
        await app.run(lift());
        expect(card().state).toMatch(words);
        await app.pass(5);
        expect(card().state).toBe('Blocked until 10:25');
    });

    test('stays true when a break ends with the app closed', async () => {
        await app.start('focus');
        await app.run(takeBreak(5));
        app.phone.kill();
        await app.pass(10);
        expect(card().state).toBe('Break from 10:00 to 10:05, then blocked until 10:25');
        expect(card().timeLeft).toBe(15 * 60_000);
    });

    test('goes within a minute of the end with the app killed', async () => {
        await app.start('focus');
        app.phone.kill();
        await app.pass(26);
        expect(card()).toBeNull();
    });

    test('from an earlier launch follows a break, and goes when the session is ended', async () => {
        await app.start('focus');
        await app.reopenAfter(1);
        await app.run(takeBreak(5));
        expect(card()).toMatchObject({ state: expect.stringMatching(/^Break/), timeLeft: 24 * 60_000 });
        await app.launch();
        await app.run(endEarly());
        expect(card()).toBeNull();
    });

    test('does not claim to block once access is gone', async () => {
        await app.start('focus');
        await app.during(app.phone.revokeAccess);
        expect(card().state).not.toMatch(/blocked/i);
    });

    test('is done without if it is refused or fails', async () => {
        app.phone.set({ liveActivities: false, notificationPermission: 'denied' });
        await app.start('focus');
        expect([app.shielded(), card(), app.state().status.liveActivityShown]).toEqual([true, null, false]);
        await app.during(() => app.run(takeBreak(5)), failing(/liveActivity|notifee/));
        expect([app.sessionState(), app.toasts]).toEqual(['onBreak', []]);
    });
});
