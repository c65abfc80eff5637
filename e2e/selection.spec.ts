import { manyApps, UNKNOWN_BROWSER } from '../dev/phone/apps';
import { expect, onBothPlatforms, test } from './support';

const SITES = 'Add a website, or paste a list';
const listOf = (length: number) => Array.from({ length }, (_, i) => `0.0.0.0 site${i}.example`).join('\n');

onBothPlatforms(() => {
    test('in a session, additions apply at once and removals wait', async ({ app, phone, user }) => {
        await user.onboard();
        await user.start('Lock-in', 25);
        await user.tap(/^3 blocked items/);
        await expect(app.getByText('Removals wait until it ends.')).toBeVisible();
        await user.select({ apps: ['Chirp', 'Notes'] });
        await expect(app.getByText('4 blocked items')).toBeVisible();
        await phone.expectBlocked('Chirp', 'Notes');

        await phone.passMinutes(25);
        await phone.openHushwall();
        await user.tap('Done');
        await user.start('Focus');
        await phone.expectOpen('Chirp');
    });

    test('a category covers an app that is installed later', async ({ phone, user }) => {
        await user.onboard({ apps: [], categories: ['Games'] });
        await user.start('Focus');
        await phone.inside(inner => inner.install({ id: 'example.late', name: 'Late Game', category: 'games' }));
        await phone.expectBlocked('Gem Drop', 'Late Game');
        await phone.expectOpen('Chirp');
    });
});

test('a link offers the whole site first and its section second', async ({ app, phone, user }) => {
    await user.onboard();
    await user.tap(/^What to block/);
    await user.openTab('Websites');
    await user.field(SITES).fill('https://www.youtube.com/Shorts/');
    await user.field(SITES).press('Enter');
    await expect(app.getByRole('dialog').getByRole('button')).toHaveText([
        'Block the whole site',
        'Block only this section',
        'Cancel',
    ]);
    await user.tap('Block only this section');
    await app.getByRole('checkbox', { name: 'X', exact: true }).click();
    await user.field(SITES).fill('typed-but-not-added.example');
    await user.tap(/^Save/);

    await user.start('Focus');
    await phone.expectBlocked('youtube.com/shorts/abc', 'twitter.com', 'typed-but-not-added.example');
    await phone.expectOpen('youtube.com/watch');
});

test('a pasted list keeps its good entries, names the rest, and stops at the limit', async ({ app, phone, user }) => {
    await user.onboard({ apps: [] });
    await user.tap(/^What to block/);
    await user.openTab('Websites');
    await user.paste(SITES, `# a comment\n${listOf(5000)}\nme@example.org`);
    await expect(app.getByText('1 entry not added')).toBeVisible();
    await expect(app.getByText(/This is an e-mail address/)).toBeVisible();

    await user.field(SITES).fill('one-more.example');
    await user.tap('Add');
    await expect(app.getByRole('alert')).toContainText('up to 5,000');
    await expect(user.field(SITES)).toHaveValue('one-more.example');
    await user.field(SITES).clear();

    await user.field('Search your websites').fill('SITE4999');
    await expect(app.getByRole('checkbox')).toHaveText([/site4999\.example/]);
    await user.tap('Save 5,000 items');
    await user.start('Focus');
    await phone.expectBlocked('www.site4999.example');
});

test('five hundred apps can be searched, and the chosen ones come first', async ({ app, phone, user }) => {
    await phone.inside((inner, apps) => inner.install(...apps), manyApps());
    await user.onboard({ apps: [] });
    await user.tap(/^What to block/);
    await user.field('Search apps').fill(' tidal wi');
    await user.select({ apps: ['Tidal Wire'] });
    await user.tap(/^What to block/);
    await expect(app.getByRole('checkbox').first()).toContainText('Tidal Wire');
});

test('leaving with unsaved changes asks first', async ({ app, user }) => {
    await user.onboard();
    await user.tap(/^What to block/);
    await app.getByRole('checkbox', { name: 'Notes' }).click();
    await user.tap('Back');
    await user.tap('Keep editing');
    await expect(app.getByRole('checkbox', { name: 'Notes' })).toBeChecked();
    await user.tap('Back');
    await user.tap('Discard changes');
    await expect(user.button(/^What to block.*3 apps/)).toBeVisible();
});

test('the health card says what is missing, and its button mends it', async ({ app, phone, user }) => {
    await phone.inside((inner, browser) => inner.install(browser), UNKNOWN_BROWSER);
    await user.onboard();
    await user.tap(/^What to block/);
    await expect(app.getByText(`Websites may get through in ${UNKNOWN_BROWSER.name}`)).toBeVisible();
    await user.tap('Allow usage access');
    await phone.changeSettings({ 'Usage access': true });
    await user.tap('Allow display over apps');
    await phone.changeSettings({ 'Display over other apps': true });
    await expect(app.getByText('A backup keeps apps blocked')).toBeVisible();

    await phone.inside(inner => inner.stallAccess());
    await expect(app.getByText('Blocking has stopped')).toBeVisible();
    await user.tap('Turn on blocking');
    await expect(app.getByText('Turn its switch off, then on again')).toBeVisible();
    await expect(app.getByText('Allow restricted settings')).toBeVisible();
});

test.describe('ios', () => {
    test.use({ platform: 'ios' });

    test('51 apps are refused with the limit, and 50 are all shielded', async ({ app, phone, user }) => {
        const apps = manyApps().slice(0, 51);
        async function pickFirst(count: number) {
            await user.tap(/^Choose apps and categories/);
            await phone.picker.waitFor();
            await phone.inside(
                (inner, ids) => inner.closePicker({ apps: ids }),
                apps.slice(0, count).map(({ id }) => id),
            );
            await user.tap(`Save ${count} items`);
        }
        await phone.inside((inner, more) => inner.install(...more), apps);
        await user.onboard({ apps: [] });
        await user.tap(/^What to block/);

        await pickFirst(51);
        await expect(app.getByRole('alert')).toHaveText('You chose 51 apps, and this phone can block up to 50.');
        await pickFirst(50);
        await user.start('Focus');
        await phone.expectBlocked(apps[0].name, apps[49].name);
    });

    test('sections and a 51st website are refused with the reason', async ({ app, user }) => {
        await user.onboard();
        await user.tap(/^What to block/);
        await user.openTab('Websites');
        await user.field(SITES).fill(listOf(51));
        await user.tap('Add');
        await expect(app.getByRole('alert')).toContainText('up to 50');

        await user.field(SITES).fill('youtube.com/shorts');
        await user.tap('Add');
        await expect(app.getByRole('dialog').getByRole('button')).toHaveText(['Block the whole site', 'Cancel']);
    });
});
