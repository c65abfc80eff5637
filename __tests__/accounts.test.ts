import { requestCode, signIn, signOut } from '../src/store/effects/account';
import { selectCounts, selectSignedIn } from '../src/store/selectors';
import { completionSeen } from '../src/store/slices/session';
import { profileEdited } from '../src/store/slices/user';
import { afterEveryKill, installApp, plan, PLATFORMS, readyApp, TODAY, YESTERDAY } from './support/app';
import { ANA, BEN, daysUpTo } from './support/server';

describe('signing in', () => {
    test('offline or with a wrong code stays on Welcome and says why', async () => {
        const app = installApp();
        await app.launch();
        await app.run(signIn(ANA, '000000'));
        app.server.online = false;
        expect(await app.run(requestCode(ANA))).toBe(false);
        expect(app.toasts).toEqual([expect.stringContaining('code is wrong'), expect.stringContaining('connection')]);
        expect(app.atWelcome()).toBe(true);
    });

    test('is needed again after a reinstall, which leaves no tokens', async () => {
        const app = await readyApp();
        await app.phone.reinstall();
        expect(app.phone.state.keychain).not.toEqual({});
        await app.launch();
        expect([app.atWelcome(), app.phone.state.keychain]).toEqual([true, {}]);
    });
});

describe('signing out', () => {
    test('ends a session that is not Lock-in, uploads it and drops the tokens', async () => {
        const app = await readyApp();
        await app.start('focus');
        await app.pass(12);
        await app.run(signOut());
        expect([app.atWelcome(), app.shielded(), app.phone.lockScreenCard()]).toEqual([true, false, null]);
        expect([app.phone.state.keychain, app.server.logins.size]).toEqual([{}, 0]);
        expect(app.server.user().days[TODAY].focusMin).toBe(12);
    });

    test('keeps the data for that account’s return, and another sees and uploads none of it', async () => {
        const app = await readyApp({ days: daysUpTo(YESTERDAY, 90) });
        app.server.online = false;
        await app.run(plan(), profileEdited({ displayName: 'Ana' }));
        await app.complete(30);
        await app.run(signOut());
        app.server.online = true;

        await app.signIn(BEN);
        await app.launch();
        expect(JSON.stringify(app.state())).not.toMatch(/ana@|"Ana"|Draft report|user-1|"focusMin":[1-9]/);
        expect(selectCounts(app.state()).appCount).toBe(0);
        expect(app.server.user(BEN)).toMatchObject({ profile: { displayName: '' }, streak: { best: 0 } });
        expect([app.server.user(BEN).days, app.server.user(BEN).milestones]).toEqual([{}, []]);

        await app.run(signOut());
        await app.signIn(ANA);
        expect(app.state().account).toMatchObject({ tasks: [{ title: 'Draft report' }], user: { onboarded: true } });
        expect([selectCounts(app.state()).appCount, app.server.user(ANA).days[TODAY].focusMin]).toEqual([1, 30]);
    });

    test('with no room to save the session says so, and leaves the user signed in', async () => {
        const app = await readyApp();
        await app.start('focus');
        app.phone.set({ storageFull: true });
        await app.run(signOut());
        expect([selectSignedIn(app.state()), app.toasts]).toEqual([true, [expect.stringContaining('free space')]]);
    });

    test('leaves an account with its tokens or neither, wherever the app is killed', () =>
        afterEveryKill(
            readyApp,
            app => app.run(signOut()),
            async app => {
                await app.launch();
                const signedIn = selectSignedIn(app.state());
                expect(Object.keys(app.phone.state.keychain)).toHaveLength(signedIn ? 1 : 0);
                expect(app.phone.isPushRegistered()).toBe(signedIn);
            },
        ));
});

describe.each(PLATFORMS)('a forced sign-out in Lock-in on %s', platform => {
    async function signedOutInLockIn() {
        const app = await readyApp({ platform });
        await app.start('lockin');
        app.server.logins.clear();
        await app.run(profileEdited({ displayName: 'Ana' }));
        return app;
    }

    test('drops the tokens at once, and shows Welcome only when the session is over', async () => {
        const app = await signedOutInLockIn();
        expect([app.phone.state.keychain, app.atWelcome(), app.shielded()]).toEqual([{}, false, true]);
        await app.reopenAfter(10);
        expect([app.minutesLeft(), app.shielded()]).toEqual([15, true]);
        await app.pass(15);
        await app.run(completionSeen());
        expect([app.atWelcome(), app.shielded()]).toEqual([true, false]);
    });

    test('loses neither the session nor the change that was refused', async () => {
        const app = await signedOutInLockIn();
        await app.reopenAfter(60);
        await app.run(completionSeen());
        await app.signIn();
        const kept = { profile: { displayName: 'Ana' }, days: { [TODAY]: { focusMin: 25 } } };
        expect(app.server.user()).toMatchObject(kept);
    });
});
