import { randomUUID } from 'node:crypto';
import { test as base, expect, type FrameLocator } from '@playwright/test';
import type { Platform } from '../../dev/phone/state';
import { phoneOn, type PhoneInHand } from './phone';
import { userOf, type User } from './steps';

interface Options {
    platform: Platform;
    /** The phone's clock as the test begins. It runs on from there. */
    startTime: string;
    zone: string;
    /** Console errors that the test brings about on purpose. */
    expectedErrors: RegExp | null;
}

interface Fixtures {
    phone: PhoneInHand;
    app: FrameLocator;
    email: string;
    user: User;
    noErrors: void;
}

// Chromium itself logs every 4xx reply, such as the one to a wrong code.
const isRefusalNote = (text: string, url: string) =>
    /^Failed to load resource.* 4\d\d /.test(text) && url.includes('/api/');

export const test = base.extend<Options & Fixtures>({
    platform: ['android', { option: true }],
    startTime: ['2026-03-10T10:00:00+01:00', { option: true }],
    zone: ['Europe/Berlin', { option: true }],
    expectedErrors: [null, { option: true }],

    noErrors: [
        async ({ context, expectedErrors }, provide) => {
            const errors: string[] = [];
            context.on('weberror', thrown => errors.push(String(thrown.error().stack || thrown.error())));
            context.on('console', message => {
                if (message.type() === 'error' && !isRefusalNote(message.text(), message.location().url)) {
                    errors.push(message.text());
                }
            });
            await provide();
            expect(
                errors.filter(error => !expectedErrors?.test(error)),
                'errors in the page',
            ).toEqual([]);
        },
        { auto: true },
    ],

    async phone({ page, platform, startTime, zone }, provide) {
        await page.goto(`/?${new URLSearchParams({ platform, now: startTime, zone })}`);
        await provide(phoneOn(page, platform));
    },
    app: ({ phone }, provide) => provide(phone.screen.frameLocator('#app')),
    email: ({ platform }, provide) => provide(`${platform}-${randomUUID().slice(0, 8)}@example.org`),
    user: ({ app, phone, request, email }, provide) => provide(userOf(app, phone, request, email)),
});

export function onBothPlatforms(declareTests: (platform: Platform) => void) {
    for (const platform of ['android', 'ios'] as const) {
        test.describe(platform, () => {
            test.use({ platform });
            declareTests(platform);
        });
    }
}
