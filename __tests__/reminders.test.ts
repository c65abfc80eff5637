import { signOut } from '../src/store/effects/account';
import { mendNotifications } from '../src/store/effects/notifications';
import { endEarly, takeBreak } from '../src/store/effects/session';
import { setGoal, setNotifications } from '../src/store/effects/settings';
import { settingsEdited } from '../src/store/slices/user';
import { PLATFORMS, readyApp, YESTERDAY } from './support/app';
import { daysUpTo } from './support/server';

const ON_A_STREAK = { days: daysUpTo(YESTERDAY, 2) };

/** Closes the app and gives what sounds in that many hours, each as its kind, day of the month and local time. */
function heardWithin({ phone }, hours) {
    const before = phone.shownNotifications();
    const heard = new Map();
    phone.kill();
    for (let minute = 0; minute < hours * 60; minute++) {
        phone.passTime(60_000);
        for (const notice of phone.shownNotifications().filter(shown => !heard.has(shown) && !before.includes(shown))) {
            const when = new Date(phone.now()).toLocaleString('sv', { timeZone: phone.state.zone }).slice(8, 16);
            heard.set(notice, `${/streak/.test(notice.title) ? 'streak' : 'daily'} ${when}`);
        }
    }
    return [...heard.values()];
}

describe.each(PLATFORMS)('reminders on %s', platform => {
    const ready = (options = {}) => readyApp({ platform, ...options });

    test('sound every day with the app closed, and stay far below 64', async () => {
        const app = await ready();
        expect(app.phone.waitingNotifications().length).toBeLessThan(32);
        expect(heardWithin(app, 72)).toEqual(['daily 10 18:00', 'daily 11 18:00', 'daily 12 18:00']);
    });

    test('outlast one whose time passes while it is being set', async () => {
        const app = await ready();
        await app.during(
            () => app.run(settingsEdited({ reminderTime: '10:01' })),
            call => call === 'notifee.createChannel' && app.phone.passTime(120_000),
        );
        expect(heardWithin(app, 48)).toEqual(['daily 11 10:01', 'daily 12 10:01']);
    });

    test('warn at 20:00 only while there is a streak to lose', async () => {
        const app = await ready(ON_A_STREAK);
        expect(heardWithin(app, 48)).toEqual(['daily 10 18:00', 'streak 10 20:00', 'daily 11 18:00']);
    });

    test('stop once the goal is met, and warn of that streak tomorrow', async () => {
        const app = await ready(ON_A_STREAK);
        await app.complete(30);
        expect(heardWithin(app, 72)).toEqual(['daily 11 18:00', 'streak 11 20:00', 'daily 12 18:00']);
    });

    test('stop for a goal that is met with the app closed', async () => {
        const app = await ready();
        await app.start('focus', 30);
        expect(heardWithin(app, 48)).toEqual(['daily 11 18:00', 'streak 11 20:00']);
    });

    test.each([
        ['a break', () => takeBreak(1)],
        ['ending early', endEarly],
    ])('return when %s leaves the goal unmet', async (_, act) => {
        const app = await ready();
        await app.start('focus', 30);
        await app.run(act());
        expect(heardWithin(app, 14)).toEqual(['daily 10 18:00']);
    });

    test('keep quiet during a session', async () => {
        const app = await ready({ at: '2026-03-10T17:50+01:00', ...ON_A_STREAK });
        await app.start('chill', 20);
        expect(heardWithin(app, 6)).toEqual(['streak 10 20:00']);
    });

    test('at the same minute become one', async () => {
        const app = await ready(ON_A_STREAK);
        await app.run(settingsEdited({ reminderTime: '20:00' }));
        expect(heardWithin(app, 48)).toEqual(['streak 10 20:00', 'daily 11 20:00']);
    });

    test('return when the goal is raised, and name what is left', async () => {
        const app = await ready();
        await app.complete(30);
        await app.run(setGoal(45));
        expect(heardWithin(app, 14)).toEqual(['daily 10 18:00']);
        expect(app.phone.shownNotifications()[0].body).toContain('15 min');
    });

    test.each([
        ['skips', '2026-03-28T10:00+01:00', ['daily 29 03:30', 'daily 30 02:30']],
        ['repeats', '2026-10-24T10:00+02:00', ['daily 25 02:30', 'daily 26 02:30']],
    ])('sound once at a time that daylight saving %s, and on time after it', async (_, at, expected) => {
        const app = await ready({ at });
        await app.run(settingsEdited({ reminderTime: '02:30' }));
        expect(heardWithin(app, 48)).toEqual(expected);
    });

    test.each([
        ['America/New_York', ['daily 10 18:00', 'streak 10 20:00']],
        ['Pacific/Auckland', ['daily 11 18:00']],
    ])('follow a traveller to %s', async (zone, expected) => {
        const app = await ready(ON_A_STREAK);
        await app.travelTo(zone);
        expect(heardWithin(app, 24)).toEqual(expected);
    });

    test.each([
        ['switched off', () => setNotifications(false)],
        ['signed out', signOut],
    ])('stop when %s', async (_, act) => {
        const app = await ready(ON_A_STREAK);
        await app.run(act());
        expect(heardWithin(app, 48)).toEqual([]);
    });

    test('that the system refuses show as refused, and are mended in its settings', async () => {
        const app = await ready({ prompts: 'deny' });
        await app.run(mendNotifications());
        expect([app.state().status.notificationsAllowed, app.phone.screen()]).toEqual([false, 'settings']);
        app.phone.set({ notificationPermission: 'granted' });
        await app.returnToApp();
        expect([app.state().status.notificationsAllowed, heardWithin(app, 14)]).toEqual([true, ['daily 10 18:00']]);
    });

    test('that have not changed are not scheduled again', async () => {
        const app = await ready();
        expect(await app.during(app.returnToApp)).not.toContain('notifee.createTriggerNotification');
    });
});
