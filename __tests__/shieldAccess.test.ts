import { requestAccess } from '../src/store/effects/access';
import { takeBreak } from '../src/store/effects/session';
import { selectCounts, selectHasAccess } from '../src/store/selectors';
import { afterEveryKill, failing, installApp, PLATFORMS, readyApp } from './support/app';

const withBlocker = changes => parts => ({ ...parts, blocker: { ...parts.blocker, ...changes(parts.blocker) } });
const unannounced = withBlocker(() => ({ onAccessChange: () => ({ remove() {} }) }));

describe.each(PLATFORMS)('on %s', platform => {
    describe('access', () => {
        test('once denied leaves only Chill', async () => {
            const app = installApp({ platform, prompts: 'deny' });
            await app.launch();
            await app.signIn();
            await app.run(requestAccess());
            expect(await app.start('focus')).toBe('noAccess');
            expect(await app.start('chill')).toBe('running');
        });

        test.each([
            ['launch', app => app.launch()],
            ['the return to the foreground', app => app.returnToApp()],
            ['Start', app => app.start('focus')],
        ])('is checked at %s', async (_, act) => {
            const app = await readyApp({ platform, alterParts: unannounced });
            await app.during(app.phone.revokeAccess);
            expect(selectHasAccess(app.state())).toBe(true);
            await act(app);
            expect([selectHasAccess(app.state()), app.record()]).toEqual([false, null]);
        });

        async function revokedInLockIn() {
            const app = await readyApp({ platform });
            await app.start('lockin');
            await app.during(app.phone.revokeAccess);
            return app;
        }

        test('revoked in Lock-in leaves a locked timer, and granted again restores the shield', async () => {
            const app = await revokedInLockIn();
            await app.start('chill');
            expect([selectHasAccess(app.state()), app.siteShielded()]).toEqual([false, false]);
            expect([app.record().mode, app.sessionState()]).toEqual(['lockin', 'running']);
            await app.run(requestAccess());
            expect([selectHasAccess(app.state()), app.siteShielded()]).toEqual([true, true]);
        });

        test('granted again leaves no shield without an end, wherever the app is killed', () =>
            afterEveryKill(
                revokedInLockIn,
                app => app.phone.grantAccess(),
                async app => {
                    await app.pass(25.1);
                    expect(app.siteShielded()).toBe(false);
                },
            ));
    });

    describe('a damaged shield record', () => {
        test('is rebuilt from the store, with its break and both its ends', async () => {
            const app = await readyApp({ platform });
            await app.start('focus');
            await app.run(takeBreak(5));
            const record = app.record();
            app.phone.damageRecord();
            await app.reopenAfter(1);
            expect([app.record(), app.troubles()]).toEqual([record, []]);
            app.phone.kill();
            await app.pass(4.05);
            expect(app.shielded()).toBe(true);
            await app.pass(20);
            expect(app.shielded()).toBe(false);
        });

        test('still counts a session that has ended meanwhile', async () => {
            const app = await readyApp({ platform });
            await app.start('lockin');
            app.phone.damageRecord();
            await app.reopenAfter(60);
            expect([app.day().focusMin, app.shielded()]).toEqual([25, false]);
        });

        test.each([
            ['the store is damaged too', app => app.phone.damageStore(/current/).then(app.launch)],
            ['it cannot be written', app => app.during(app.launch, failing(/applyShield/))],
        ])('lifts every restriction and says so if %s', async (_, relaunch) => {
            const app = await readyApp({ platform });
            await app.start('lockin');
            app.phone.damageRecord();
            await relaunch(app);
            expect([app.record(), app.shielded(), app.phone.state.shield]).toEqual([null, false, null]);
            expect(app.phone.restrictions()).toEqual({ clockLocked: false, removalDenied: false });
            expect(app.troubles()).toContain('recordLost');
        });
    });
});

test('on Android, usage access alone keeps a running session’s apps blocked but starts no new one', async () => {
    const app = await readyApp({ usageAccess: true, overlay: true });
    await app.start('lockin');
    await app.during(app.phone.stallAccess);
    expect([app.shielded(), selectHasAccess(app.state())]).toEqual([true, false]);
    await app.pass(25);
    expect(await app.start('lockin')).toBe('noAccess');
});

describe('on iOS', () => {
    const others = (count, name = 'other') => Array.from({ length: count }, (_, index) => `example.${name}${index}`);

    test('50 apps are all shielded, and 51 are refused', async () => {
        const app = await readyApp({ platform: 'ios' });
        expect(await app.choose([...others(49), 'example.loopy'])).toBe('saved');
        expect(await app.choose(others(51))).toBe('overLimit');
        await app.start('focus');
        expect([app.shielded('Loopy'), selectCounts(app.state()).appCount]).toEqual([true, 50]);
    });

    test('additions that would take a running session past 50 are refused', async () => {
        const app = await readyApp({ platform: 'ios' });
        await app.start('focus');
        expect([await app.choose(others(50)), app.shielded()]).toEqual(['overLimit', true]);
    });

    test('access that reads as undetermined for a moment after launch never shows as lost', async () => {
        let undetermined = false;
        const alterParts = withBlocker(({ readAccess }) => ({
            readAccess: async () => ({ ...(await readAccess()), ...(undetermined && { status: 'notDetermined' }) }),
        }));
        const app = await readyApp({ platform: 'ios', alterParts });
        undetermined = true;
        await app.launch();
        await app.pass(1 / 60);
        expect([app.state().status.access, selectHasAccess(app.state())]).toEqual([null, true]);
        undetermined = false;
        await app.pass(1 / 60);
        expect(app.state().status.access.status).toBe('approved');
    });

    test.each([
        ['access is granted anew', phone => [phone.revokeAccess(), phone.grantAccess()]],
        ['a backup is restored', phone => Object.assign(phone.state, { selections: {} })],
    ])('a new selection is asked for once %s, until one is saved', async (_, voidTokens) => {
        const app = await readyApp({ platform: 'ios' });
        app.phone.kill();
        voidTokens(app.phone);
        await app.launch();
        await app.launch();
        expect([app.state().account.selection.lost, selectCounts(app.state()).appCount]).toEqual([true, 0]);
        await app.choose(['example.chirp']);
        expect(app.state().account.selection.lost).toBe(false);
    });

    test('times cross to native code as milliseconds since 1970', async () => {
        const app = await readyApp({ platform: 'ios', at: '2026-03-10T09:00:00.123Z' });
        await app.start('focus');
        const { shield, intervals } = app.phone.state;
        expect(JSON.parse(shield.json)).toMatchObject({ startedAt: 1773133200123, endsAt: 1773134700123 });
        expect(intervals[0].deadline).toBe(1773134700123);
    });
});
