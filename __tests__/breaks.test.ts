import { endEarly, resumeNow, takeBreak } from '../src/store/effects/session';
import { afterEveryKill, PLATFORMS, readyApp } from './support/app';

describe.each(PLATFORMS)('a break on %s', platform => {
    async function inFocus(minutes = 25, options = {}) {
        const app = await readyApp({ platform, ...options });
        await app.start('focus', minutes);
        return app;
    }

    test('lifts the shield three times, and not a fourth', async () => {
        const app = await inFocus();
        for (let taken = 0; taken < 3; taken++) {
            await app.run(takeBreak(5));
            await app.pass(4.9);
            expect([app.sessionState(), app.shielded()]).toEqual(['onBreak', false]);
            await app.pass(0.1);
            expect([app.sessionState(), app.shielded()]).toEqual(['running', true]);
        }
        await app.run(takeBreak(5));
        expect(app.shielded()).toBe(true);
        await app.pass(10);
        expect(app.sheet()).toMatchObject({ breaksUsed: 3, breakMinUsed: 15, focusMinCounted: 10 });
    });

    test('lasts 5 minutes unless changed, and never under 1 or over 5', async () => {
        const app = await inFocus();
        expect(app.state().account.session.breakMin).toBe(5);
        await app.run(takeBreak(0), takeBreak(6), takeBreak(NaN));
        expect([app.shielded(), app.record().lifts]).toEqual([true, []]);
    });

    test.each(['chill', 'sweat'])('is not offered in %s', async mode => {
        const app = await readyApp({ platform });
        await app.start(mode);
        await app.run(takeBreak(5));
        expect(app.sessionState()).toBe('running');
    });

    test('is taken once when tapped twice', async () => {
        const app = await inFocus();
        await app.run(takeBreak(5), takeBreak(5));
        await app.pass(25);
        expect(app.sheet()).toMatchObject({ breaksUsed: 1, breakMinUsed: 5 });
    });

    test('ended after 1 of 5 minutes costs that minute and one break', async () => {
        const app = await inFocus();
        await app.run(takeBreak(5));
        await app.pass(1);
        await app.run(resumeNow());
        expect(app.shielded()).toBe(true);
        await app.pass(24);
        expect(app.sheet()).toMatchObject({ breaksUsed: 1, breakMinUsed: 1, focusMinCounted: 24 });
    });

    test('does not lengthen a session that ends during it', async () => {
        const app = await inFocus();
        await app.pass(23);
        await app.run(takeBreak(5));
        await app.pass(2);
        expect(app.sheet()).toMatchObject({ state: 'completed', breakMinUsed: 2, focusMinCounted: 23 });
    });

    test('brings no shield back once the session was ended during it', async () => {
        const app = await inFocus();
        await app.run(takeBreak(5), endEarly());
        app.phone.kill();
        await app.pass(6);
        expect([app.sheet().state, app.shielded()]).toEqual(['abandoned', false]);
    });

    test('whose timer is refused leaves the shield up, is not spent, and says so', async () => {
        const app = await inFocus();
        app.phone.set({ timersRefused: true });
        await app.run(takeBreak(5));
        expect([app.shielded(), app.record().lifts]).toEqual([true, []]);
        expect(app.toasts).toEqual([expect.stringContaining('No break was used')]);
    });

    test('ends on time and stays spent, wherever the app is killed', () =>
        afterEveryKill(
            inFocus,
            app => app.run(takeBreak(5)),
            async app => {
                const lifted = !app.shielded();
                await app.pass(5.05);
                expect(app.shielded()).toBe(true);
                await app.launch();
                expect(app.record().lifts).toHaveLength(lifted ? 1 : 0);
            },
        ));

    test('ends while the user sits in a blocked app, touching nothing', async () => {
        const app = await inFocus();
        await app.run(takeBreak(5));
        app.phone.show({ appId: 'example.chirp' });
        app.phone.passTime(303_000);
        expect(app.shielded()).toBe(true);
    });

    test('that starts at 23:58 ends at 00:03', async () => {
        const app = await inFocus(25, { at: '2026-03-10T23:58+01:00' });
        await app.run(takeBreak(5));
        app.phone.kill();
        await app.pass(4.95);
        expect(app.shielded()).toBe(false);
        await app.pass(0.1);
        expect(app.shielded()).toBe(true);
    });

    test('of 1 minute, and its session of 5, end on time with the app killed', async () => {
        const app = await inFocus(5);
        await app.run(takeBreak(1));
        app.phone.kill();
        const seen = [];
        for (const minutes of [0.95, 0.1, 3.9, 0.1]) {
            await app.pass(minutes);
            seen.push(app.shielded());
        }
        expect(seen).toEqual([false, true, true, false]);
    });

    test('is unharmed by early, lost, late and repeated triggers', async () => {
        const app = await inFocus();
        await app.run(takeBreak(5));
        app.phone.kill();
        app.phone.set({ triggersLost: true });
        const seen = [];
        for (const minutes of [1, 6, 0, 19, 0]) {
            await app.pass(minutes);
            app.phone.fireTrigger();
            seen.push(app.shielded());
        }
        expect(seen).toEqual([false, true, true, false, false]);
    });
});
