import { displayName } from '../../app.json';
import { clockText, MODE_NAMES } from '../../src/domain/wording';
import type { Scheme } from '../../src/theme/palette';
import { isIos, wallTime, type Core } from './core';
import { enforced, sessionTime, unfinishedSession } from './monitor';
import { zoneNamed } from './zones';

export interface Shield {
    title: string;
    /** The app's name or the site. */
    subject: string;
    /** The mode and its end. */
    detail: string;
    reason?: string;
    scheme: Scheme;
}

function shieldOver(core: Core, subject: string): Shield {
    const { zone, uses24Hours, systemTheme } = core.state;
    const title = `Blocked by ${displayName}`;
    const session = unfinishedSession(core);
    if (!session?.blocked) {
        return { title, subject, detail: 'No longer blocked. Close this and open it again.', scheme: systemTheme };
    }
    const { mode, endsAt, theme } = session.record;
    const end = clockText(endsAt + wallTime(core) - sessionTime(core), zoneNamed(zone), uses24Hours);
    return {
        title,
        subject,
        detail: `${MODE_NAMES[mode]} until ${end}`,
        scheme: theme === 'system' ? systemTheme : theme,
    };
}

function installed(core: Core, idOrName: string) {
    const app = core.state.apps.find(({ id, name }) => id === idOrName || name === idOrName);
    if (!app) {
        throw new Error(`${idOrName} is not installed`);
    }
    return app;
}

const hidesAddress = (core: Core, browser: string) => !isIos(core) && installed(core, browser).browser === 'unknown';

export function shieldOnApp(core: Core, idOrName: string): Shield | null {
    const { id, name, category } = installed(core, idOrName);
    const items = enforced(core);
    if (items?.apps.includes(id) || items?.categories.includes(category)) {
        return shieldOver(core, name);
    }
    if (items?.sites.length && hidesAddress(core, id) && unfinishedSession(core)?.record.mode === 'lockin') {
        return { ...shieldOver(core, name), reason: 'This browser does not show which site is open.' };
    }
    return null;
}

function parsed(address: string) {
    try {
        const { hostname, pathname } = new URL(address.includes('://') ? address : `https://${address}`);
        return { host: hostname.replace(/\.$/, ''), path: decodeURI(pathname).toLowerCase().replace(/\/?$/, '/') };
    } catch {
        return null;
    }
}

export function shieldOnSite(core: Core, address: string, browser: string): Shield | null {
    const page = parsed(address.trim());
    if (!page || hidesAddress(core, browser)) {
        return null;
    }
    const match = enforced(core)?.sites.find(site => {
        const section = `.${page.host}`.endsWith(`.${site.split('/')[0]}`) && parsed(site);
        return section && page.path.startsWith(section.path);
    });
    return match ? shieldOver(core, match) : null;
}
