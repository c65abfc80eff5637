import { signIn, signOut } from '../../src/store/effects/account';
import { openSelection, saveSelection } from '../../src/store/effects/selection';
import { beginSession } from '../../src/store/effects/session';
import { finishOnboarding } from '../../src/store/effects/settings';
import { addTask } from '../../src/store/effects/tasks';
import { selectDays, selectJustFinished, selectRecord, selectToday } from '../../src/store/selectors';
import { createHandset } from './handset';
import { ANA, CODE } from './server';

export const PLATFORMS = ['android', 'ios'];

/** Unless a test says otherwise, it is 10:00 in Berlin on this Tuesday. */
export const TODAY = '2026-03-10';
export const YESTERDAY = '2026-03-09';
export const TOMORROW = '2026-03-11';

/** A fresh install, not yet launched, with what a user does and sees there. */
export function installApp(options = {}) {
    const handset = createHandset(options);
    const { phone, run, pass, state } = handset;

    const app = {
        ...handset,
        signIn: (email = ANA) => run(signIn(email, CODE)),
        start: (mode, plannedMin = 25) => run(beginSession({ mode, plannedMin })),

        async choose(apps, sites = []) {
            const systemPicker = phone.state.platform === 'ios';
            await run(openSelection());
            if (systemPicker && phone.state.access === 'approved') {
                await run((_, __, { blocker }) => blocker.pickSelection());
                phone.closePicker({ apps });
                await handset.settle();
            }
            return run(saveSelection({ apps: systemPicker ? [] : apps, categories: [], sites }));
        },
        async setUp(email = ANA) {
            await app.signIn(email);
            await app.choose(['example.chirp'], ['youtube.com']);
            await run(finishOnboarding(30, '18:00'));
        },
        async switchTo(email) {
            await run(signOut());
            await app.setUp(email);
        },
        async complete(minutes, mode = 'focus') {
            await app.start(mode, minutes);
            await pass(minutes);
        },
        /** The app is closed for that long, and then opened. */
        async reopenAfter(minutes) {
            phone.kill();
            await pass(minutes);
            await handset.launch();
        },
        async returnToApp() {
            phone.background();
            phone.foreground();
            await handset.settle();
        },
        shiftClock: minutes => handset.during(() => phone.setClock(phone.now() + minutes * 60_000)),
        travelTo: zone => handset.during(() => phone.set({ zone })),

        shielded: (name = 'Chirp') => phone.shieldOnApp(name) !== null,
        siteShielded: () => phone.shieldOnSite('m.youtube.com') !== null,
        record: () => selectRecord(state()),
        sessionState: () => state().status.sessionState,
        minutesLeft: () => (app.record().endsAt - phone.sessionNow()) / 60_000,
        sheet: () => selectJustFinished(state()),
        day: (date = selectToday(state())) => selectDays(state())[date],
        troubles: () => state().status.troubles,
        atWelcome: () => state().status.accountId === null,
        async disk() {
            const keys = await phone.disk.getAllKeys();
            return Object.fromEntries(await Promise.all(keys.map(async key => [key, await phone.disk.getItem(key)])));
        },
    };
    return app;
}

/** Signed in as Ana, with access, Chirp and youtube.com chosen, a goal of 30 minutes and a reminder at 18:00. */
export async function readyApp({ days = [], ...options } = {}) {
    const app = installApp(options);
    app.server.addDays(days);
    app.phone.grantAccess();
    await app.launch();
    await app.setUp();
    return app;
}

export const plan = (title = 'Draft report') => addTask({ title, plannedMin: null });

export const failing = pattern => name => {
    if (pattern.test(name)) {
        throw new Error(`${name} failed`);
    }
};

/** Repeats `act` on a new app, killed before its first call, then before its second, and so on to after its last. */
export async function afterEveryKill(prepare, act, check) {
    for (let survived = false, fatalCall = 0; !survived; fatalCall++) {
        const app = await prepare();
        let made = 0;
        await app.during(
            () => act(app),
            () => made++ === fatalCall && app.phone.kill(),
        );
        survived = app.phone.isRunning();
        app.phone.kill();
        await check(app);
    }
}
