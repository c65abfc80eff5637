import { endEarly, finishSet, resumeNow } from '../src/store/effects/session';
import { afterEveryKill, PLATFORMS, readyApp, TODAY, TOMORROW } from './support/app';
import { BEN } from './support/server';

/** The minutes that each of that many sets earns. */
async function doSets(app, count) {
    const granted = [];
    while (granted.length < count) {
        granted.push(await app.run(finishSet('squat')));
    }
    return granted;
}

describe.each(PLATFORMS)('an unlock on %s', platform => {
    async function inSweat(options = {}) {
        const app = await readyApp({ platform, ...options });
        await app.start('sweat', 60);
        return app;
    }

    async function atDailyCap(options = {}) {
        const app = await inSweat(options);
        for (let session = 0; session < 2; session++) {
            await doSets(app, 3);
            await app.run(endEarly());
            await app.start('sweat', 60);
        }
        return app;
    }

    test('lifts the shield for 5 minutes, which do not count, and keeps its set', async () => {
        const app = await inSweat();
        await app.run(finishSet('jumpingJack'), resumeNow());
        await app.pass(4.9);
        expect([app.sessionState(), app.shielded()]).toEqual(['unlocked', false]);
        await app.pass(0.1);
        expect([app.sessionState(), app.shielded()]).toEqual(['running', true]);

        await app.pass(55);
        expect(app.sheet()).toMatchObject({ earnedUnlockMin: 5, breaksUsed: 0, focusMinCounted: 55 });
        expect(app.state().account.history.exerciseSets).toMatchObject([
            { sessionId: app.sheet().id, exercise: 'jumpingJack', reps: 20, grantedMin: 5 },
        ]);
    });

    test('is added to one that still runs', async () => {
        const app = await inSweat();
        await doSets(app, 1);
        await app.pass(2);
        await doSets(app, 1);
        app.phone.kill();
        await app.pass(7.95);
        expect(app.shielded()).toBe(false);
        await app.pass(0.1);
        expect(app.shielded()).toBe(true);
    });

    test('stops at 15 minutes a session, and says that the cap is reached', async () => {
        const app = await inSweat();
        expect(await doSets(app, 3)).toEqual([5, 5, 5]);
        await app.pass(15);
        expect([await doSets(app, 1), app.shielded()]).toEqual([[0], true]);
        expect(app.toasts).toEqual([expect.stringContaining('cap reached')]);
    });

    test('stops at 30 minutes a day on the phone, whatever the account', async () => {
        const app = await atDailyCap();
        expect(await doSets(app, 1)).toEqual([0]);
        await app.switchTo(BEN);
        await app.launch();
        await app.start('sweat');
        expect([await doSets(app, 1), app.shielded()]).toEqual([[0], true]);
    });

    test('is not won by changing the date or the zone mid-session', async () => {
        const app = await atDailyCap();
        await app.shiftClock(24 * 60);
        await app.travelTo('Pacific/Honolulu');
        expect(await doSets(app, 1)).toEqual([0]);
    });

    test('is charged to the new day once the session has run past midnight', async () => {
        const app = await atDailyCap({ at: '2026-03-10T23:30+01:00' });
        await app.pass(30);
        expect(await doSets(app, 1)).toEqual([5]);
        await app.pass(30);
        expect([app.day(TODAY).unlockMinUsed, app.day(TOMORROW).unlockMinUsed]).toEqual([30, 5]);
    });

    test('whose timer is refused leaves the shield up and uses no minutes', async () => {
        const app = await inSweat();
        app.phone.set({ timersRefused: true });
        await doSets(app, 1);
        expect([app.shielded(), app.toasts.length]).toEqual([true, 1]);
        app.phone.set({ timersRefused: false });
        expect(await doSets(app, 3)).toEqual([5, 5, 5]);
    });

    test('ends on time and stays charged, wherever the app is killed', () =>
        afterEveryKill(
            inSweat,
            app => doSets(app, 1),
            async app => {
                const lifted = !app.shielded();
                await app.pass(5.05);
                expect(app.shielded()).toBe(true);
                await app.launch();
                expect(await doSets(app, 3)).toEqual([5, 5, lifted ? 0 : 5]);
            },
        ));

    test('cannot be earned in Focus', async () => {
        const app = await readyApp({ platform });
        await app.start('focus');
        expect([await doSets(app, 1), app.shielded()]).toEqual([[undefined], true]);
    });
});
