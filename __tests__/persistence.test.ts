import { runStores } from '../src/store/runStores';
import { readStoreAgain } from '../src/store/effects/account';
import { finishSet, takeBreak } from '../src/store/effects/session';
import { tickTask } from '../src/store/effects/tasks';
import { selectAllFocusMin, selectStreak } from '../src/store/selectors';
import { profileEdited } from '../src/store/slices/user';
import { afterEveryKill, failing, plan, PLATFORMS, readyApp, TODAY, YESTERDAY } from './support/app';
import { daysUpTo } from './support/server';

const CURRENT = 'account/user-1/current';
const A_DAY = 24 * 60;
const titles = app => app.state().account.tasks.map(task => task.title);

async function withTask(options = {}) {
    const app = await readyApp(options);
    await app.run(plan('Draft report'));
    return app;
}

function refuseReading({ phone: { disk } }, refused) {
    const { getItem } = disk;
    const read = key => (key === refused ? Promise.reject(new Error('I/O error')) : getItem(key));
    return jest.spyOn(disk, 'getItem').mockImplementation(read);
}

describe('a value that cannot be read', () => {
    test.each(['device', CURRENT])('(%s) is not overwritten, and opens whole on the next try', async key => {
        const app = await withTask();
        await app.start('sweat');
        const before = (await app.disk())[key];
        const refusing = refuseReading(app, key);
        await app.launch();
        expect([app.troubles(), app.shielded()]).toEqual([expect.arrayContaining(['unreadable']), true]);
        await app.run(finishSet('squat'));
        await app.pass(25);

        refusing.mockRestore();
        expect((await app.disk())[key]).toBe(before);
        await app.run(readStoreAgain());
        expect([app.troubles(), titles(app), app.day().focusMin]).toEqual([[], ['Draft report'], 20]);
    });

    test('costs neither the sign-in, the reminders nor the theme', async () => {
        const app = await readyApp();
        await app.run(profileEdited({ theme: 'dark' }));
        const { keychain, waiting, appTheme } = JSON.parse(JSON.stringify(app.phone.state));
        await app.during(app.launch, failing(/storage.getItem/));
        expect(app.phone.state).toMatchObject({ keychain, waiting, appTheme });
    });

    test('because a newer release wrote it is left alone', async () => {
        const app = await readyApp();
        const newer = JSON.stringify({ everything: 'moved', _persist: { version: 99 } });
        await app.phone.disk.setItem(CURRENT, newer);
        await app.launch();
        await app.run(plan('Walk'));
        expect(app.troubles()).toContain('unreadable');
        expect((await app.disk())[CURRENT]).toBe(newer);
    });
});

describe('a damaged value', () => {
    test.each(['{"user":{"prof', '', 'null', '[]', '{"tasks":7,"_persist":{"version":1}}'])(
        '(%j) is set aside, the user is told, and the days come back from the server',
        async damaged => {
            const app = await readyApp();
            await app.complete(30);
            await app.phone.disk.setItem(CURRENT, damaged);
            await app.launch();
            expect(Object.values(await app.disk())).toContain(damaged);
            expect([app.troubles(), app.day().focusMin, app.day().goalMet]).toEqual([['damaged'], 30, true]);
        },
    );

    test('stays where it is if there is no room to set it aside', async () => {
        const app = await readyApp();
        await app.phone.damageStore();
        const before = await app.disk();
        app.phone.set({ storageFull: true });
        await app.launch();
        expect([await app.disk(), app.troubles()]).toEqual([before, expect.arrayContaining(['unreadable'])]);
    });

    test('of an old month gets its days back from the server', async () => {
        const app = await readyApp({ days: daysUpTo(YESTERDAY, 200) });
        await app.phone.damageStore(/2025-10/);
        app.server.online = false;
        await app.shiftClock(-150 * A_DAY);
        await app.shiftClock(150 * A_DAY);
        expect(app.troubles()).toEqual(['damaged']);
        app.server.online = true;
        await app.launch();
        expect(selectStreak(app.state()).current).toBe(200);
    });

    test('does not change the goal of a day on which a session ended with the app closed', async () => {
        const app = await readyApp();
        await app.complete(30);
        await app.start('focus', 45);
        await app.phone.damageStore(/current/);
        await app.reopenAfter(A_DAY);
        expect(app.server.user().days[TODAY]).toMatchObject({ goalMin: 30, goalMet: true });
    });
});

describe.each(PLATFORMS)('a running session on %s', platform => {
    test.each([
        ['the store is damaged', 'damaged', phone => phone.damageStore()],
        ['storage is full', 'unsaved', phone => phone.set({ storageFull: true })],
    ])('keeps its shield and its spent breaks when %s', async (_, trouble, harm) => {
        const app = await readyApp({ platform });
        await app.start('focus');
        for (let taken = 0; taken < 3; taken++) {
            await app.run(takeBreak(1));
            await harm(app.phone);
            await app.reopenAfter(2);
        }
        await app.run(takeBreak(1));
        expect([app.shielded(), app.minutesLeft(), app.troubles()]).toEqual([true, 19, [trouble]]);
    });
});

describe('with storage full', () => {
    test.each([
        ['on the return to the app', app => app.returnToApp()],
        ['while the app stays open', app => app.during(() => jest.advanceTimersByTime(60_000))],
    ])('changes are saved once there is room again, %s', async (_, carryOn) => {
        const app = await withTask();
        app.phone.set({ storageFull: true });
        await app.run(plan('Walk'));
        expect(app.troubles()).toEqual(['unsaved']);
        app.phone.set({ storageFull: false });
        await carryOn(app);
        expect(app.troubles()).toEqual([]);
        await app.launch();
        expect(titles(app)).toEqual(['Draft report', 'Walk']);
    });

    test.each([
        ['', /^$/],
        [', even if its record cannot be read at first', /readShield/],
    ])('a finished session waits, and is counted once%s', async (_, failingCalls) => {
        const app = await readyApp();
        await app.start('focus');
        app.phone.set({ storageFull: true });
        await app.pass(25);
        expect([app.shielded(), app.sheet().focusMinCounted]).toEqual([false, 25]);
        app.phone.kill();
        app.phone.set({ storageFull: false });
        await app.during(app.launch, failing(failingCalls));
        await app.returnToApp();
        expect(app.day()).toMatchObject({ focusMin: 25, sessionCount: 1 });
    });
});

describe('the past', () => {
    test('is archived whole and once, wherever a kill interrupts that', () =>
        afterEveryKill(
            async () => {
                const app = await withTask();
                await app.run(profileEdited({ notificationsOn: false }), tickTask(app.state().account.tasks[0].id));
                await app.start('sweat', 60);
                await app.run(finishSet('squat'));
                await app.pass(60);
                return app;
            },
            app => app.reopenAfter(90 * A_DAY),
            async app => {
                await app.launch();
                const disk = await app.disk();
                expect(JSON.parse(disk['account/user-1/2026-03'])).toMatchObject({
                    days: { [TODAY]: { focusMin: 55, tasksDone: 1 } },
                    sessions: [{ focusMinCounted: 55 }],
                    exerciseSets: [{ grantedMin: 5 }],
                    tasks: [{ title: 'Draft report' }],
                });
                const emptied = { tasks: [], history: { sessions: [], exerciseSets: [] } };
                expect(JSON.parse(disk[CURRENT])).toMatchObject(emptied);
                expect(selectAllFocusMin(app.state())).toBe(55);
            },
        ));

    test('of ten years is restored in small values, none of which launch reads', async () => {
        const app = await readyApp({ days: daysUpTo(YESTERDAY, 3653) });
        const sizes = Object.values(await app.disk()).map(value => value.length);
        expect(Math.max(...sizes)).toBeLessThan(50_000);

        const reading = jest.spyOn(app.phone.disk, 'getItem');
        await app.launch();
        expect(reading.mock.calls.flat()).toEqual(['device', CURRENT]);
        expect([selectStreak(app.state()).current, selectAllFocusMin(app.state())]).toEqual([3653, 3653 * 30]);
    });
});

test('an app that is mounted anew during a write opens with that write', async () => {
    const app = await readyApp();
    const services = app.freshServices();
    const { setItem } = services.storage;
    let store, finishWrite;
    const stop = runStores(services, opened => (store = opened));
    await app.settle();

    const writing = new Promise(resolve => (finishWrite = resolve));
    services.storage.setItem = (key, value) => writing.then(() => setItem(key, value));
    store.dispatch(plan('Just added'));
    stop();
    runStores(services, opened => (store = opened));
    await app.settle();
    finishWrite();
    await app.settle();
    expect(store.getState()).toMatchObject({
        status: { closed: false },
        account: { tasks: [{ title: 'Just added' }] },
    });
});
