import { setGoal } from '../src/store/effects/settings';
import { tickTask } from '../src/store/effects/tasks';
import { selectCounts, selectMilestones, selectSettings, selectStreak } from '../src/store/selectors';
import { profileEdited } from '../src/store/slices/user';
import { afterEveryKill, installApp, plan, readyApp, TODAY, TOMORROW, YESTERDAY } from './support/app';
import { dayOf, daysUpTo, refusal } from './support/server';

describe('waiting uploads', () => {
    test.each([
        ['at the next launch', app => app.launch()],
        ['on the return to the app', app => app.returnToApp()],
        ['while the app stays open', app => app.during(() => jest.advanceTimersByTime(60_000))],
    ])('outlast a kill, and go %s without a toast', async (_, carryOn) => {
        const app = await readyApp({ days: daysUpTo(YESTERDAY, 2) });
        app.server.online = false;
        await app.complete(30);
        await app.run(profileEdited({ displayName: 'Ana' }), setGoal(20));
        await app.launch();
        app.server.online = true;
        await carryOn(app);
        expect(app.server.user()).toMatchObject({
            profile: { displayName: 'Ana' },
            settings: { dailyGoalMin: 20, timezone: 'Europe/Berlin' },
            days: { [TODAY]: { focusMin: 30, goalMin: 20 } },
            streak: { current: 3 },
            milestones: [{ kind: 'streak3' }],
        });
        expect(app.toasts).toEqual([]);
    });

    test('go after months offline', async () => {
        const app = await readyApp();
        app.server.online = false;
        await app.complete(30);
        await app.reopenAfter(120 * 24 * 60);
        app.server.online = true;
        await app.launch();
        expect(app.server.user().days[TODAY].focusMin).toBe(30);
    });

    test('wait out a server error, with the user signed in', async () => {
        const app = await readyApp();
        app.server.canned['put /stats/day'] = refusal(503, 'unavailable');
        await app.complete(30);
        app.server.canned = {};
        await app.returnToApp();
        expect([app.server.user().days[TODAY].focusMin, app.toasts]).toEqual([30, []]);
    });

    test('are not held up by a day that the server will never take', async () => {
        const app = await readyApp();
        app.server.canned['put /stats/day'] = refusal(400, 'invalid_request');
        await app.complete(30);
        expect([app.server.user().streak.current, app.day().focusMin]).toEqual([1, 30]);
    });

    test('hold up no session, and lose no change made while they are under way', async () => {
        const app = await readyApp();
        let answer;
        app.server.canned['put /stats/day'] = new Promise(resolve => (answer = resolve));
        await app.complete(10);
        app.server.canned = {};
        await app.complete(15);
        await app.during(() => answer({ status: 200, data: app.server.requests.at(-1).input }));
        expect([app.day().focusMin, app.server.user().days[TODAY].focusMin]).toEqual([25, 25]);
    });

    test('never carry a chosen app, a site or a task’s title', async () => {
        const app = await readyApp();
        await app.run(plan());
        await app.run(tickTask(app.state().account.tasks[0].id));
        await app.complete(30);
        await app.reopenAfter(7 * 24 * 60);
        expect(app.calls).toEqual(expect.arrayContaining(['put /me', 'put /stats/day', 'post /summaries/generate']));
        expect(JSON.stringify(app.server.requests)).not.toMatch(/chirp|youtube|draft|selection-/i);
        expect(JSON.stringify(await app.disk())).not.toMatch(/chirp|youtube/i);
    });
});

describe('a new phone', () => {
    async function secondPhone() {
        const first = await readyApp({ days: daysUpTo(YESTERDAY, 2) });
        await first.run(profileEdited({ theme: 'dark' }), plan());
        await first.complete(30);
        first.phone.kill();
        const app = installApp({ server: first.server, at: '2026-03-10T12:00+01:00', zone: 'Europe/Lisbon' });
        await app.launch();
        return app;
    }

    test('gets profile, settings, days, streak and milestones back, but no tasks or selection', async () => {
        const app = await secondPhone();
        await app.signIn();
        const { user, tasks, milestones } = app.state().account;
        expect(user.profile.theme).toBe('dark');
        expect(user.settings).toEqual({
            dailyGoalMin: 30,
            reminderTime: '18:00',
            screenTimeAuth: 'notDetermined',
            timezone: 'Europe/Lisbon',
        });
        expect([app.day().focusMin, selectStreak(app.state()).current]).toEqual([30, 3]);
        expect(milestones).toMatchObject({ earned: [{ kind: 'streak3' }], unannounced: [] });
        expect([tasks, selectCounts(app.state()).appCount]).toEqual([[], 0]);
    });

    test('harms nothing on the server, wherever its first sign-in is killed', () =>
        afterEveryKill(
            secondPhone,
            app => app.signIn(),
            async app => {
                await app.launch();
                expect(app.server.user()).toMatchObject({
                    profile: { theme: 'dark' },
                    settings: { dailyGoalMin: 30 },
                    streak: { current: 3 },
                    days: { [TODAY]: { focusMin: 30, goalMet: true } },
                });
                expect(selectMilestones(app.state())).toHaveLength(app.atWelcome() ? 0 : 1);
            },
        ));
});

describe('of two versions of a day', () => {
    test.each([
        ['more minutes win, though older', { focusMin: 50, updatedAt: '2026-03-10T01:00:00.000Z' }, [50, 7]],
        ['fewer minutes lose, though newer', { focusMin: 10, updatedAt: '2026-03-10T22:00:00.000Z' }, [30, 0]],
        ['the newer wins a tie', { updatedAt: '2026-03-10T22:00:00.000Z' }, [30, 7]],
        ['the older loses a tie', { updatedAt: '2026-03-10T01:00:00.000Z' }, [30, 0]],
    ])('%s', async (_, elsewhere, [focusMin, tasksDone]) => {
        const app = await readyApp();
        app.server.online = false;
        await app.complete(30);
        app.server.addDays([{ ...dayOf(TODAY, 30), tasksDone: 7, ...elsewhere }]);
        app.server.online = true;
        await app.launch();
        expect(app.day()).toMatchObject({ focusMin, tasksDone });
        expect(app.server.user().days[TODAY]).toEqual(app.day());
    });

    test('an untouched one is never uploaded', async () => {
        const app = await readyApp();
        await app.reopenAfter(24 * 60);
        expect(app.server.user().days[TOMORROW]).toBeUndefined();
    });
});

test('a setting changed elsewhere arrives without undoing one that waits here', async () => {
    const app = await readyApp();
    app.server.online = false;
    await app.run(setGoal(45));
    app.server.user().settings.reminderTime = '07:15';
    app.server.online = true;
    await app.launch();
    expect(selectSettings(app.state())).toMatchObject({ dailyGoalMin: 45, reminderTime: '07:15' });
    expect(app.server.user().settings).toEqual(selectSettings(app.state()));
});
