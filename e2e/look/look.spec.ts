import type { Locator } from '@playwright/test';
import axe from 'axe-core';
import { expect } from '../support';
import { atEachStop } from './eachStop';
import { layoutFaults } from './layoutFaults';

const OPTIONS = { iframes: false, runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] };

async function axeFaults(part: Locator) {
    await part.evaluate(`(() => { if (!window.axe) { ${axe.source} } })()`);
    const { violations, passes } = await part.evaluate((element, options) => window.axe.run(element, options), OPTIONS);
    expect(passes.map(({ id }) => id)).toContain('color-contrast');
    return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

atEachStop('every screen passes axe and fits small and large phones', async ({ name, page, phone }) => {
    const app = page.frameLocator('#app');
    if (await page.locator('#app').isHidden()) {
        expect.soft(await axeFaults(phone.screen), name).toEqual([]);
        return;
    }

    for (const size of ['430×932', '320×568'] as const) {
        await phone.resize(size);
        await expect.poll(() => app.locator('body').evaluate(layoutFaults), `${name} at ${size}`).toEqual([]);
    }
    expect.soft(await axeFaults(app.locator('body')), name).toEqual([]);

    // A bundled page runs no script where it shows, so axe reads it in a tab of its own.
    for (const bundled of await app.locator('iframe').all()) {
        const tab = await page.context().newPage();
        await tab.setContent((await bundled.getAttribute('srcdoc'))!);
        expect.soft(await axeFaults(tab.locator('html')), name).toEqual([]);
        await tab.close();
    }
});
