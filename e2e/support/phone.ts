import { expect, type Page } from '@playwright/test';
import { displayName } from '../../app.json';
import type { SIZES } from '../../dev/page/desk';
import type { Act } from '../../dev/page/figure';
import type { Phone } from '../../dev/phone';
import type { Platform, Switches } from '../../dev/phone/state';

/** The dev phone as its holder uses it: the system's screens, and the panel beside them. */
export function phoneOn(page: Page, platform: Platform) {
    const region = (name: string) => page.getByRole('region', { name, exact: true });
    const [screen, panel, shield] = [region('Simulated phone'), region('Controls'), region('Shield')];
    const prompt = page.getByRole('alertdialog', { name: 'System prompt' });
    const picker = page.getByRole('dialog', { name: 'System picker' });

    async function unfoldTo(text: string) {
        const fold = panel.locator('details:not([open])', { has: page.getByText(text, { exact: true }) });
        if (await fold.count()) {
            await fold.locator('summary').click();
        }
    }

    /** Presses any button of the panel. */
    async function press(name: string) {
        await unfoldTo(name);
        await panel.getByRole('button', { name, exact: true }).click();
    }

    /** Runs in the page, on the simulated phone itself, for what no screen shows. It sees only `argument`. */
    async function inside<Result, Argument>(use: (phone: Phone, argument: Argument) => Result, argument?: Argument) {
        const handle = await page.evaluateHandle(() => window.desk.phone);
        return handle.evaluate(use as (phone: Phone, argument: unknown) => Result, argument);
    }

    async function open(name: string) {
        await press('Home screen');
        await region('Home screen').getByRole('button', { name, exact: true }).click();
    }

    async function visit(address: string, browser = 'Browser') {
        await open(browser);
        await screen.getByLabel('Address').fill(address);
        await page.keyboard.press('Enter');
    }

    const goTo = (place: string) => (place.includes('.') ? visit(place) : open(place));

    async function spend(minutes: number, button: string) {
        await panel.getByLabel('Minutes').fill(String(minutes));
        await press(button);
    }

    return {
        platform,
        screen,
        panel,
        shield,
        prompt,
        picker,
        settings: region('System settings'),
        liveActivity: page.getByRole('article', { name: 'Live activity' }),
        notifications: page.getByRole('article', { name: 'Notification' }),

        press,
        inside,
        set: (switches: Partial<Switches>) => inside((phone, changes) => phone.set(changes), switches),
        setOffline: (offline: boolean) => panel.getByLabel('Offline').setChecked(offline),
        resize: (size: (typeof SIZES)[number]) => panel.getByLabel('Screen size').selectOption(size),

        open,
        visit,
        openHushwall: () => press(`Open ${displayName}`),
        lock: () => press('Lock screen'),
        kill: () => press('Kill app'),
        async relaunch() {
            await press('Kill app');
            await press(`Open ${displayName}`);
        },
        reboot: (minutesOff = 0) => (minutesOff ? spend(minutesOff, 'Switch off that long') : press('Reboot')),

        passMinutes: (minutes: number) => spend(minutes, 'Pass minutes'),
        /** Takes a local time such as `2026-03-10T23:58`. */
        async setClock(dateAndTime: string) {
            await unfoldTo('Set clock');
            await panel.getByLabel('Date and time').fill(dateAndTime);
            await press('Set clock');
        },

        answer: (name: 'Allow' | 'Deny') => prompt.getByRole('button', { name }).click(),
        /** Flips switches in the system's settings, which must be open, and goes back to the app. */
        async changeSettings(switches: Record<string, boolean>) {
            for (const [name, on] of Object.entries(switches)) {
                await region('System settings').getByRole('switch', { name }).setChecked(on);
            }
            await screen.getByRole('button', { name: `Back to ${displayName}` }).click();
        },
        /** Ticks or unticks these in iOS's picker, which must be open, and closes it. */
        async pick(...names: string[]) {
            for (const name of names) {
                await picker.getByRole('checkbox', { name, exact: true }).click();
            }
            await picker.getByRole('button', { name: 'Done' }).click();
        },

        /** Waits for the app's camera, acts in front of it, and returns once the movement is over. */
        async perform(act: Act, { reps = 20, pace = 20 } = {}) {
            await page.frameLocator('#app').getByLabel('Simulated camera').waitFor();
            await page.evaluate(how => window.desk.figure.perform(how.act, how), { act, reps, pace });
            await page.waitForFunction(() => !window.desk.figure.isMoving(), null, { timeout: 0 });
        },
        async loadSampleHistory() {
            await press('Load sample history');
            await expect(panel.getByRole('status')).toContainText('loaded');
        },

        /** Opens each app or address in turn, and stays in the last. */
        async expectBlocked(...places: string[]) {
            for (const place of places) {
                await goTo(place);
                await expect(shield, `${place} is shielded`).toBeVisible();
            }
        },
        async expectOpen(...places: string[]) {
            for (const place of places) {
                await goTo(place);
                await expect(screen.getByRole('heading', { name: `${place} is open` })).toBeVisible();
            }
        },
    };
}

export type PhoneInHand = ReturnType<typeof phoneOn>;
