import type { Page } from '@playwright/test';
import { test } from '../support';
import type { PhoneInHand } from '../support/phone';
import { TOURS } from './tour';

interface Stop {
    name: string;
    theme: 'light' | 'dark';
    page: Page;
    phone: PhoneInHand;
}

/** Declares one test for each tour and theme, which calls `look` at each of the tour's stops. */
export function atEachStop(title: string, look: (stop: Stop) => Promise<void>) {
    test.use({ contextOptions: { reducedMotion: 'reduce' } });
    test.describe.configure({ timeout: 240_000 });

    for (const platform of ['android', 'ios'] as const) {
        test.describe(platform, () => {
            test.use({ platform });
            for (const theme of ['light', 'dark'] as const) {
                for (const [tourName, tour] of Object.entries(TOURS[platform])) {
                    test(`${title}: ${tourName}, ${theme}`, async ({ app, page, phone, user }) => {
                        await phone.set({ systemTheme: theme });
                        await tour({ app, phone, user, stop: name => look({ name, theme, page, phone }) });
                    });
                }
            }
        });
    }
}
