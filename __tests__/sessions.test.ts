import { deleteAccount, signOut } from '../src/store/effects/account';
import { beginSession, endEarly, finishSet, resumeNow, takeBreak } from '../src/store/effects/session';
import { selectSignedIn } from '../src/store/selectors';
import { completionSeen } from '../src/store/slices/session';
import { profileEdited } from '../src/store/slices/user';
import { afterEveryKill, failing, PLATFORMS, readyApp } from './support/app';

describe.each(PLATFORMS)('on %s', platform => {
    let app;
    beforeEach(async () => {
        app = await readyApp({ platform });
    });

    describe('a session', () => {
        test.each(['focus', 'lockin', 'sweat'])('in %s blocks what was chosen, until its end', async mode => {
            await app.start(mode);
            await app.pass(24.9);
            expect([app.shielded(), app.siteShielded(), app.shielded('Notes')]).toEqual([true, true, false]);
            await app.pass(0.1);
            expect([app.shielded(), app.siteShielded()]).toEqual([false, false]);
            expect(app.sheet()).toMatchObject({ mode, state: 'completed', plannedMin: 25, focusMinCounted: 25 });
        });

        test('in Chill blocks nothing and counts no focus minutes', async () => {
            await app.start('chill');
            expect([app.sessionState(), app.shielded()]).toEqual(['running', false]);
            await app.pass(25);
            expect(app.sheet().focusMinCounted).toBe(0);
            expect(app.day()).toMatchObject({ focusMin: 0, sessionsCompleted: 1, modeMin: { chill: 25 } });
        });

        test('needs a selection, except in Chill', async () => {
            await app.choose([]);
            expect(await app.start('focus')).toBe('nothingSelected');
            expect(app.record()).toBeNull();
            expect(await app.start('chill')).toBe('running');
        });

        test('starts once when Start is tapped twice', async () => {
            const tap = () => beginSession({ mode: 'focus', plannedMin: 25 });
            const calls = await app.during(() => app.run(tap(), tap()));
            expect(calls.filter(name => name === 'blocker.applyShield')).toHaveLength(1);
        });

        test.each(['scheduleEnd', 'applyShield'])('does not start if %s fails, and says so', async call => {
            await app.during(() => app.start('lockin'), failing(new RegExp(call)));
            expect([app.record(), app.shielded(), app.phone.state.intervals]).toEqual([null, false, []]);
            expect(app.toasts).toEqual([expect.stringContaining('didn’t start')]);
        });

        test('killed during Start has its shield and its end, or does not exist', () =>
            afterEveryKill(
                () => readyApp({ platform }),
                doomed => doomed.start('lockin'),
                async killed => {
                    const started = killed.shielded();
                    await killed.pass(25.1);
                    expect(killed.shielded()).toBe(false);
                    await killed.launch();
                    expect(killed.day().focusMin).toBe(started ? 25 : 0);
                },
            ));

        test('holds with the app killed, and is open again at launch', async () => {
            await app.start('lockin');
            app.phone.kill();
            await app.pass(10);
            expect(app.shielded()).toBe(true);
            await app.launch();
            expect([app.sessionState(), app.minutesLeft()]).toEqual(['running', 15]);
        });

        test('that ended with the app closed completes once, at its planned end', async () => {
            await app.start('focus');
            await app.reopenAfter(180);
            await app.launch();
            expect(app.sheet()).toMatchObject({ state: 'completed', endedAt: '2026-03-10T09:25:00.000Z' });
            await app.run(completionSeen());
            await app.launch();
            expect(app.sheet()).toBeNull();
            expect(app.day()).toMatchObject({ focusMin: 25, sessionCount: 1 });
        });

        test('is counted once, wherever a kill interrupts its completion', () =>
            afterEveryKill(
                async () => {
                    const running = await readyApp({ platform });
                    await running.start('focus');
                    return running;
                },
                doomed => doomed.pass(25),
                async killed => {
                    await killed.launch();
                    expect(killed.day()).toMatchObject({ focusMin: 25, sessionCount: 1 });
                },
            ));

        test.each(['chill', 'focus', 'sweat'])('in %s can be ended early', async mode => {
            await app.start(mode);
            await app.run(endEarly());
            expect([app.sheet().state, app.shielded()]).toEqual(['abandoned', false]);
        });

        test('blocks an addition at once, and keeps a removal blocked until its end', async () => {
            await app.start('focus');
            await app.choose(['example.loopy']);
            expect([app.shielded('Chirp'), app.shielded('Loopy'), app.siteShielded()]).toEqual([true, true, true]);
            expect(app.state().status.blocked).toEqual({ appCount: 2, categoryCount: 0, webDomainCount: 1 });
            await app.run(takeBreak(1));
            await app.reopenAfter(2);
            expect(app.shielded('Chirp')).toBe(true);

            await app.pass(23);
            await app.start('focus');
            expect([app.shielded('Chirp'), app.shielded('Loopy'), app.siteShielded()]).toEqual([false, true, false]);
        });

        test('passes a new theme on to its shield', async () => {
            await app.start('lockin');
            await app.run(profileEdited({ theme: 'dark' }));
            expect([app.phone.shieldOnApp('Chirp').scheme, app.minutesLeft()]).toEqual(['dark', 25]);
        });

        test('makes no call and changes no state while it only ticks', async () => {
            await app.start('focus');
            const before = app.state();
            const calls = await app.during(async () => {
                for (let second = 0; second < 90; second++) {
                    await app.pass(1 / 60);
                }
            });
            expect(calls).toEqual([]);
            expect(app.state()).toBe(before);
        });
    });

    describe('Lock-in', () => {
        test.each([
            ['a break', () => takeBreak(5)],
            ['Resume now', resumeNow],
            ['an unlock', () => finishSet('squat')],
            ['End early', endEarly],
            ['a new Chill session', () => beginSession({ mode: 'chill', plannedMin: 5 })],
            ['Sign out', signOut],
            ['Delete account', deleteAccount],
        ])('does not yield to %s', async (_, wayOut) => {
            await app.start('lockin');
            const record = app.record();
            await app.run(wayOut());
            expect([app.record(), app.shielded(), selectSignedIn(app.state())]).toEqual([record, true, true]);
            expect(app.server.users.size).toBe(1);
        });

        test('does not yield to Sign out while its record cannot be read', async () => {
            app.phone.set({ storageFull: true });
            await app.start('lockin');
            app.phone.set({ storageFull: false });
            await app.during(() => app.launch().then(() => app.run(signOut())), failing(/readShield/));
            expect([app.shielded(), selectSignedIn(app.state())]).toEqual([true, true]);
        });
    });
});
