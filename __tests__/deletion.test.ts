import { deleteAccount } from '../src/store/effects/account';
import { finishSet } from '../src/store/effects/session';
import { selectCounts, selectProfile } from '../src/store/selectors';
import { completionSeen } from '../src/store/slices/session';
import { profileEdited } from '../src/store/slices/user';
import { afterEveryKill, failing, plan, PLATFORMS, readyApp } from './support/app';
import { ANA, BEN, dayOf } from './support/server';

describe.each(PLATFORMS)('deleting the account on %s', platform => {
    async function withDataEverywhere() {
        const app = await readyApp({ platform, at: '2026-03-10T17:59+01:00', days: [dayOf('2025-06-01', 30)] });
        await app.phone.disk.setItem('account/user-1/current/damaged-1', '{');
        await app.pass(2);
        await app.start('sweat');
        await app.run(plan(), finishSet('squat'), profileEdited({ theme: 'dark' }));
        await app.pass(12);
        return app;
    }

    async function expectNothingLeft(app) {
        const { device, ...rest } = await app.disk();
        const blank = { signedInAs: null, toErase: null, unlockCharges: [], _persist: { version: 1 } };
        expect([app.atWelcome(), JSON.parse(device), rest]).toEqual([true, blank, {}]);
        const { keychain, selections, shield, intervals, shown, waiting, liveCard, appTheme } = app.phone.state;
        expect([keychain, selections, intervals, shown, waiting]).toEqual([{}, {}, [], [], []]);
        expect([shield, liveCard, appTheme, app.phone.isPushRegistered()]).toEqual([null, null, 'system', false]);
    }

    test('leaves nothing on the phone', async () => {
        const app = await withDataEverywhere();
        await app.run(deleteAccount());
        await expectNothingLeft(app);
        expect([app.server.users.size, app.toasts]).toEqual([0, []]);
    });

    test('is finished by the next launch, wherever a kill comes after the server’s answer', () =>
        afterEveryKill(
            withDataEverywhere,
            app => app.run(deleteAccount()),
            async app => {
                await app.launch();
                if (app.server.users.size > 0) {
                    expect([app.shielded(), app.state().account.tasks.length]).toEqual([true, 1]);
                } else {
                    await expectNothingLeft(app);
                }
            },
        ));

    test('is not held up by full storage', async () => {
        const app = await withDataEverywhere();
        app.phone.set({ storageFull: true });
        await app.run(deleteAccount());
        expect([app.atWelcome(), Object.keys(await app.disk())]).toEqual([true, ['device']]);
    });

    test('offline says that it needs a connection, and changes nothing', async () => {
        const app = await withDataEverywhere();
        const before = await app.disk();
        app.server.online = false;
        await app.run(deleteAccount());
        expect(app.toasts).toEqual([expect.stringContaining('needs a connection')]);
        expect([await app.disk(), app.shielded()]).toEqual([before, true]);
    });

    test('elsewhere, or a lost database, only signs this phone out, after its Lock-in', async () => {
        const app = await readyApp({ platform });
        await app.run(plan('Kept task'));
        await app.start('lockin');
        app.server.users.clear();
        await app.launch();
        await app.reopenAfter(24);
        expect(app.shielded()).toBe(true);
        await app.pass(1);
        await app.run(completionSeen());
        expect(app.atWelcome()).toBe(true);
        expect(JSON.stringify(await app.disk())).toContain('Kept task');
    });

    test('leaves another account’s data alone', async () => {
        const app = await readyApp({ platform });
        await app.run(plan());
        await app.switchTo(BEN);
        await app.run(deleteAccount());
        await app.signIn(ANA);
        expect([app.state().account.tasks.length, selectCounts(app.state()).appCount]).toEqual([1, 1]);
    });

    test('never uses the tokens of someone who signed in over a running session', async () => {
        const app = await readyApp({ platform });
        await app.start('focus');
        app.server.logins.clear();
        await app.launch();
        await app.during(app.launch, failing(/readShield/));
        await app.signIn(BEN);
        expect(selectProfile(app.state()).email).toBe(ANA);
        await app.run(deleteAccount());
        expect([...app.server.users.keys()]).toEqual([ANA, BEN]);
        expect(app.toasts).toEqual([expect.stringContaining('signed out')]);
    });
});
