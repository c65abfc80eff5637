import { endEarly, resumeNow, takeBreak } from '../src/store/effects/session';
import { selectTodaySessions } from '../src/store/selectors';
import { PLATFORMS, readyApp, TODAY, TOMORROW } from './support/app';

describe('setting the clock in Lock-in', () => {
    test.each([
        ['an hour ahead', 60, false],
        ['an hour back', -60, false],
        ['a year ahead', 525_600, false],
        ['an hour ahead, then rebooting', 60, true],
        ['an hour back, then rebooting', -60, true],
    ])('%s changes neither time left, shield nor minutes on Android', async (_, minutes, reboot) => {
        const app = await readyApp();
        await app.start('lockin');
        await app.pass(5);
        await app.shiftClock(minutes);
        if (reboot) {
            app.phone.reboot();
            await app.launch();
        }
        expect([app.minutesLeft(), app.shielded()]).toEqual([20, true]);
        expect(app.phone.lockScreenCard().timeLeft).toBe(20 * 60_000);
        await app.pass(20);
        expect([app.shielded(), app.day(TODAY).focusMin]).toEqual([false, 25]);
    });

    test.each([
        ['chill', false, false],
        ['focus', true, false],
        ['sweat', true, false],
        ['lockin', true, true],
    ])('is restricted by %s on iOS (clock: %s, deleting the app: %s) until the end', async (mode, clock, removal) => {
        const app = await readyApp({ platform: 'ios' });
        await app.start(mode);
        app.phone.kill();
        expect(app.phone.restrictions()).toEqual({ clockLocked: clock, removalDenied: removal });
        await app.pass(25.05);
        expect(app.phone.restrictions()).toEqual({ clockLocked: false, removalDenied: false });
    });
});

describe.each(PLATFORMS)('a session on %s', platform => {
    async function lockedIn(minutes = 25, options = {}) {
        const app = await readyApp({ platform, ...options });
        await app.start('lockin', minutes);
        return app;
    }

    test('has its shield and its end back after a reboot, with the app not opened', async () => {
        const app = await lockedIn();
        app.phone.reboot({ offFor: 10 * 60_000 });
        expect(app.phone.shieldOnApp('Chirp').detail).toMatch(/until 10:25/);
        await app.pass(15.05);
        expect(app.shielded()).toBe(false);
    });

    test('completes once if the phone is off until after its end', async () => {
        const app = await lockedIn();
        app.phone.reboot({ offFor: 90 * 60_000 });
        expect(app.shielded()).toBe(false);
        await app.launch();
        await app.launch();
        expect(app.day()).toMatchObject({ focusMin: 25, sessionsCompleted: 1 });
    });

    test('is ten minutes on after the screen was off for ten', async () => {
        const app = await lockedIn();
        app.phone.show('lock');
        app.phone.passTime(10 * 60_000);
        await app.returnToApp();
        expect(app.minutesLeft()).toBe(15);
    });

    test.each([
        ['the hour that is skipped', '2026-03-29T01:30+01:00'],
        ['the hour that is repeated', '2026-10-25T02:30+02:00'],
    ])('lasts its planned minutes across %s', async (_, at) => {
        const app = await lockedIn(90, { at });
        await app.pass(89);
        expect(app.shielded()).toBe(true);
        await app.pass(1);
        expect([app.shielded(), app.day().focusMin]).toEqual([false, 90]);
    });

    test('keeps its length and its midnight when the zone changes', async () => {
        const app = await lockedIn(60, { at: '2026-03-10T23:20+01:00' });
        await app.travelTo('Asia/Tokyo');
        expect([app.minutesLeft(), app.shielded()]).toEqual([60, true]);
        await app.pass(60);
        expect([app.day(TODAY).focusMin, app.day(TOMORROW).focusMin]).toEqual([40, 20]);
    });
});

describe('counting', () => {
    test('splits minutes at midnight, gives the later day the remainder, and the session too', async () => {
        const app = await readyApp({ at: '2026-03-10T23:49:30+01:00' });
        await app.start('focus', 30);
        await app.reopenAfter(600);
        expect(app.day(TODAY)).toMatchObject({ focusMin: 11, sessionCount: 0, sessionsCompleted: 0 });
        expect(app.day(TOMORROW)).toMatchObject({ focusMin: 19, sessionCount: 1, sessionsCompleted: 1 });
    });

    test('takes a break across midnight from both days', async () => {
        const app = await readyApp({ at: '2026-03-10T23:40+01:00' });
        await app.start('focus', 40);
        await app.pass(18);
        await app.run(takeBreak(5));
        await app.pass(22);
        expect([app.day(TODAY).focusMin, app.day(TOMORROW).focusMin]).toEqual([18, 17]);
    });

    test('finds midnight where daylight saving skips it', async () => {
        const app = await readyApp({ at: '2026-03-07T23:40-05:00', zone: 'America/Havana' });
        await app.complete(30);
        expect([app.day('2026-03-07').focusMin, app.day('2026-03-08').focusMin]).toEqual([20, 10]);
    });

    test.each([
        [9.99, 0, 0],
        [10, 0, 10],
        [12, 5, 7],
    ])('gives a session abandoned after %s minutes, %s of them on a break, %s', async (elapsed, onBreak, counted) => {
        const app = await readyApp();
        await app.start('focus');
        await app.run(takeBreak(onBreak));
        await app.pass(elapsed);
        await app.run(endEarly());
        expect(app.day()).toMatchObject({ focusMin: counted, sessionCount: 1, sessionsCompleted: 0 });
    });

    test('rounds once, not for each break', async () => {
        const app = await readyApp();
        await app.start('focus', 30);
        for (let taken = 0; taken < 3; taken++) {
            await app.run(takeBreak(5));
            await app.pass(0.6);
            await app.run(resumeNow());
        }
        await app.pass(30);
        expect(app.sheet()).toMatchObject({ breakMinUsed: 2, focusMinCounted: 28 });
    });

    test('keeps each day’s goal, minutes per mode and number of sessions', async () => {
        const app = await readyApp();
        for (const [mode, minutes] of Object.entries({ chill: 5, focus: 10, lockin: 15, sweat: 20 })) {
            await app.complete(minutes, mode);
        }
        expect(app.day()).toMatchObject({ focusMin: 45, goalMin: 30, sessionCount: 4 });
        expect(app.day().modeMin).toEqual({ chill: 5, focus: 10, lockin: 15, sweat: 20 });
    });

    test('re-dates nothing on a flight back into yesterday, and shows that day’s sessions again', async () => {
        const app = await readyApp({ at: '2026-03-10T23:00+01:00' });
        await app.complete(30);
        await app.pass(60);
        await app.complete(10);
        await app.travelTo('America/New_York');
        expect([app.day().focusMin, app.day(TOMORROW).focusMin]).toEqual([30, 10]);
        expect(selectTodaySessions(app.state())).toMatchObject([{ plannedMin: 30 }]);
    });
});
