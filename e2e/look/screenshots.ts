import { test } from '../support';
import { atEachStop } from './eachStop';

test.use({ deviceScaleFactor: 2 });

atEachStop('draws', async ({ name, theme, page, phone }) => {
    // Toasts slide in whatever the motion setting.
    await page.waitForTimeout(400);
    await phone.screen.screenshot({ path: `screenshots/${theme}/${name}-${phone.platform}.png` });
});
