import type { FrameLocator } from '@playwright/test';
import { expect } from '../support';
import type { PhoneInHand } from '../support/phone';
import type { User } from '../support/steps';

interface Hands {
    app: FrameLocator;
    phone: PhoneInHand;
    user: User;
    /** Called with each screen's name while it shows. */
    stop(name: string): Promise<void>;
}

const LONG_APP = 'Supercalifragilistic Photo Editor and Collage Maker Pro';
const LONG_SITE = 'averyveryverylongsubdomainwithnobreaksinitatall.example.org';
const LONG_TASK =
    'Read the whole quarterly report, mark the open questions and send them to the Donaudampfschifffahrtsgesellschaft';

async function firstRun({ app, phone, user, stop }: Hands) {
    await user.button('Sign in').waitFor();
    await stop('welcome');
    await user.tap('Privacy');
    await stop('privacy');
    await user.tap('Back');
    await user.tap('Sign in');
    await user.field('E-mail').fill('name.example.org');
    await user.tap('Send code');
    await stop('email');
    await user.tap('Back');
    await user.tap('Sign in');
    const email = `a.rather.long.first.name.and.family.name.${Date.now()}@mail.example.org`;
    await user.field('E-mail').fill(email);
    await user.tap('Send code');
    await user.field('Code').fill(
        await user
            .field('Code')
            .waitFor()
            .then(() => user.readCode(email)),
    );
    await stop('code');
    await user.tap('Continue');

    await user.button('Not now').waitFor();
    await stop('access');
    await user.answerAccess(false);
    await user.tap('Back');
    await stop('access-denied');
    await user.tap('Not now');
    await user.button('Save').waitFor();
    await stop('selection-without-access');
    await user.tap('Save');
    await user.field('Daily goal in minutes').fill('900');
    await user.tap('Finish');
    await stop('goal');
    await user.field('Daily goal in minutes').fill('90');
    await user.tap('Finish');
    await phone.answer('Deny');
    await app.getByText('Blocking is unavailable').waitFor();
    await stop('today-without-access');
    await user.start('Chill', 240);
    await stop('session-chill');
}

async function choosing({ app, phone, user, stop }: Hands) {
    await phone.inside((inner, name) => inner.install({ id: 'example.long', name, category: '' }), LONG_APP);
    await user.onboard({ apps: ['Chirp', 'Loopy', LONG_APP] });
    await user.tap(/^What to block/);
    await user.button(/^Save/).waitFor();
    await stop('selection-apps');
    if (phone.platform === 'android') {
        await user.openTab('Categories');
        await app.getByRole('checkbox', { name: 'Games' }).click();
        await stop('selection-categories');
    }
    await user.openTab('Websites');
    await app.getByRole('checkbox', { name: 'Reddit' }).click();
    await stop('selection-websites');
    const sites = user.field('Add a website, or paste a list');
    await sites.fill(`My list\n${LONG_SITE}\nmünchen.de\nme@example.org`);
    await user.tap('Add');
    await stop('selection-refusals');
    await sites.fill('https://www.youtube.com/shorts');
    await user.tap('Add');
    await stop('selection-link');
    await user.tap('Block the whole site');
    await user.tap('Back');
    await stop('selection-leave');
}

async function sessions({ app, phone, user, stop }: Hands) {
    await user.onboard({ sites: ['youtube.com'] });
    await stop('today-empty');
    await phone.loadSampleHistory();
    await user.start('Focus', 45);
    await phone.passMinutes(12);
    await expect(app.getByRole('timer')).toHaveText(/^32:/);
    await stop('session-focus');
    await user.tap('Take break');
    await user.button('Resume now').waitFor();
    await phone.passMinutes(1);
    await expect(app.getByRole('timer')).toHaveText(/^3:/);
    await stop('session-break');
    await user.tap('End early');
    await stop('session-end-early');
    await user.tap('Keep going');
    await user.tap('Back');
    await stop('today-running');
    await phone.passMinutes(32);
    await user.button('Done').waitFor();
    await stop('completion');
    await user.tap('Done');
    await stop('today');
}

async function lockIn({ app, phone, user, stop }: Hands) {
    await user.onboard();
    await app.getByRole('radio', { name: 'Lock-in' }).click();
    await user.tap('Start');
    await stop('lock-in-confirmation');
    await user.tap('Lock in');
    await user.button('End early').waitFor();
    await stop('session-lock-in');
    await user.tap('Back');
    await user.tap('Settings');
    await user.button(/^Delete account/).scrollIntoViewIfNeeded();
    await stop('settings-in-lock-in');
    await phone.expectBlocked('Chirp');
    await stop('shield');
    await phone.lock();
    await stop('lock-screen');
}

async function sweat({ app, phone, user, stop }: Hands) {
    await user.onboard();
    await user.start('Sweat', 60);
    await user.tap('Earn unlock');
    await phone.answer('Deny');
    await user.button('Open settings').waitFor();
    await stop('camera-denied');
    await phone.set({ cameraPermission: 'granted' });
    await user.tap('Back');
    await user.tap('Earn unlock');
    await phone.perform('tooClose');
    await app.getByText('Step back').waitFor();
    await stop('camera-step-back');
    await phone.perform('squat', { reps: 32 });
    await stop('camera');
    await user.tap('Done');
    await stop('session-unlocked');
}

async function tasks({ app, user, stop }: Hands) {
    await user.onboard();
    await user.openTab('Tasks');
    await stop('tasks-empty');
    await user.tap('Add task');
    await user.tap('Save');
    await stop('task-new');
    await user.tap('Cancel');
    for (const [title, minutes] of [
        ['Draft report', '45'],
        ['Call the dentist', ''],
        [LONG_TASK, '90'],
    ]) {
        await user.tap('Add task');
        await user.field('Title').fill(title);
        await user.field('Planned minutes (optional)').fill(minutes);
        await user.tap('Save');
    }
    await app.getByRole('checkbox', { name: 'Draft report' }).click();
    await stop('tasks');
    await user.tap('Call the dentist');
    await stop('task-edit');
}

async function progress({ phone, user, stop }: Hands) {
    await user.onboard();
    await user.openTab('Progress');
    await stop('progress-empty');
    await phone.loadSampleHistory();
    await user.openTab('Progress');
    await expect(user.button(/Ready$/)).toBeVisible();
    await stop('progress');
    await user.button(/Ready$/).scrollIntoViewIfNeeded();
    await stop('progress-summaries');
    await user.tap(/Ready$/);
    await stop('summary');
    await phone.setOffline(true);
    await user.tap('Regenerate');
    await user.button('Retry').waitFor();
    await stop('summary-failed');
}

async function settings({ phone, user, stop }: Hands) {
    await user.onboard({ notifications: false });
    await user.tap('Settings');
    await stop('settings');
    const dialogs = {
        goal: /^Daily goal/,
        reminder: /^Reminder time/,
        name: /^Display name/,
        'sign-out': /^Sign out/,
        delete: /^Delete account/,
    };
    for (const [name, row] of Object.entries(dialogs)) {
        await user.tap(row);
        await stop(`settings-${name}`);
        await user.tap('Cancel');
    }
    await user.tap('Support');
    await stop('support');
    await user.tap('Back');
    await user.tap('Terms');
    await stop('terms');

    await phone.kill();
    await phone.inside(inner => inner.damageStore(/current/));
    await phone.set({ storageFull: true });
    await phone.openHushwall();
    await user.button('Try again').waitFor();
    await stop('unreadable');
}

/** Walks that between them stop at every screen and dialog. */
export const TOURS = {
    android: { firstRun, choosing, sessions, sweat, tasks, progress, settings },
    ios: { firstRun, choosing, lockIn },
};
