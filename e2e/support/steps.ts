import { expect, type APIRequestContext, type FrameLocator } from '@playwright/test';
import type { Mail } from '../../dev/backend/inbox';
import type { PhoneInHand } from './phone';

interface Picks {
    apps?: string[];
    categories?: string[];
    sites?: string[];
}

interface Onboarding extends Picks {
    access?: boolean;
    notifications?: boolean;
    goal?: number;
}

export const THREE_APPS = ['Chirp', 'Loopy', 'Gem Drop'];

/** What a user does on the app's screens. */
export function userOf(app: FrameLocator, phone: PhoneInHand, request: APIRequestContext, email: string) {
    const button = (name: string | RegExp) => app.getByRole('button', { name, exact: true });
    const field = (name: string) => app.getByLabel(name, { exact: true }).filter({ visible: true });
    const tap = (name: string | RegExp) => button(name).click();
    const openTab = (name: string) => app.getByRole('tab', { name }).click();
    const ios = phone.platform === 'ios';

    async function readCode(to = email) {
        const [mail]: Mail[] = await (await request.get('/api/dev/mail', { params: { to } })).json();
        return mail?.subject.match(/\d+/)?.[0] ?? '';
    }

    /** Begins on Welcome. */
    async function signIn(address = email) {
        await tap('Sign in');
        await field('E-mail').fill(address);
        await tap('Send code');
        await field('Code').waitFor();
        await field('Code').fill(await readCode(address));
        await tap('Continue');
        await expect(field('Code')).toBeHidden();
    }

    /** Begins on the screen that explains access, and leaves it. */
    async function answerAccess(allowed: boolean) {
        if (ios) {
            await tap('Allow access');
            await phone.answer(allowed ? 'Allow' : 'Deny');
        } else {
            await tap('Agree and open settings');
            await phone.changeSettings({ 'Accessibility service': allowed });
        }
        await tap(allowed ? 'Continue' : 'Not now');
    }

    /** Begins on the selection screen: ticks or unticks apps and categories, adds sites, and saves. */
    async function select({ apps = [], categories = [], sites = [] }: Picks) {
        if (ios && apps.length + categories.length > 0) {
            await tap(/^Choose apps and categories/);
            await phone.pick(...apps, ...categories);
        }
        for (const [tab, names] of Object.entries(ios ? {} : { Apps: apps, Categories: categories })) {
            for (const name of names) {
                await openTab(tab);
                await app.getByRole('checkbox', { name }).click();
            }
        }
        for (const site of sites) {
            await openTab('Websites');
            await field('Add a website, or paste a list').fill(site);
            await tap('Add');
        }
        await tap(/^Save/);
    }

    return {
        button,
        field,
        tap,
        confirm: (name: string) => app.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
        openTab,
        readCode,
        signIn,
        answerAccess,
        select,

        /** From a fresh install to Today. Unless told otherwise, it allows everything and picks `THREE_APPS`. */
        async onboard({ access = true, notifications = true, goal, ...picks }: Onboarding = {}) {
            await signIn();
            await answerAccess(access);
            await select({ apps: access ? THREE_APPS : [], ...picks });
            if (goal) {
                await field('Daily goal in minutes').fill(String(goal));
            }
            await tap('Finish');
            await phone.answer(notifications ? 'Allow' : 'Deny');
            await expect(button('Start')).toBeVisible();
        },

        /** Through the clipboard: Chromium takes minutes to type thousands of lines. */
        async paste(name: string, text: string) {
            const page = phone.screen.page();
            await page.context().grantPermissions(['clipboard-write', 'clipboard-read']);
            await page.evaluate(copied => navigator.clipboard.writeText(copied), text);
            await field(name).press('ControlOrMeta+V');
        },

        async addTasks(...titles: string[]) {
            await openTab('Tasks');
            for (const title of titles) {
                await tap('Add task');
                await field('Title').fill(title);
                await tap('Save');
            }
        },

        /** From Today to the running session. */
        async start(mode: 'Chill' | 'Focus' | 'Lock-in' | 'Sweat', minutes = 25) {
            await app.getByRole('radio', { name: mode }).click();
            await field('Duration in minutes').fill(String(minutes));
            await tap('Start');
            if (mode === 'Lock-in') {
                await tap('Lock in');
            }
            await expect(button('End early')).toBeVisible();
        },
    };
}

export type User = ReturnType<typeof userOf>;
