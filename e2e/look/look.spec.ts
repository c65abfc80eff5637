import AxeBuilder from '@axe-core/playwright';
import { expect } from '../support';
import { atEachStop } from './eachStop';
import { layoutFaults } from './layoutFaults';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

atEachStop('every screen passes axe and fits small and large phones', async ({ name, page, phone }) => {
    const frame = page.locator('#app');
    const inApp = await frame.isVisible();
    for (const size of inApp ? (['430×932', '320×568'] as const) : []) {
        await phone.resize(size);
        await expect
            .poll(() => frame.contentFrame().locator('body').evaluate(layoutFaults), `${name} at ${size}`)
            .toEqual([]);
    }

    const { violations } = await new AxeBuilder({ page })
        .include(inApp ? ['#app', 'body'] : '[aria-label="Simulated phone"]')
        .withTags(WCAG)
        .analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
    expect.soft(found, name).toEqual([]);
});
