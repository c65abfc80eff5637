import { APP_CATEGORIES, type AppCategory } from '../../src/domain/selection';

export interface InstalledApp {
    id: string;
    name: string;
    category: AppCategory | '';
    /** Whether Android's shield can read this browser's address bar. */
    browser?: 'known' | 'unknown';
}

export const inventApp = (name: string, category: InstalledApp['category'] = ''): InstalledApp => ({
    id: `example.${name.toLowerCase().replace(/\s/g, '')}`,
    name,
    category,
});

export const BROWSER: InstalledApp = { ...inventApp('Browser'), browser: 'known' };
export const UNKNOWN_BROWSER: InstalledApp = { ...inventApp('Otter Browser'), browser: 'unknown' };

export const FIRST_APPS = [
    inventApp('Chirp', 'social'),
    inventApp('Huddle', 'social'),
    inventApp('Loopy', 'video'),
    inventApp('Streamly', 'video'),
    inventApp('Gem Drop', 'games'),
    inventApp('Tiny Farm', 'games'),
    inventApp('Headliner', 'news'),
    inventApp('Earful', 'audio'),
    inventApp('Glimpse', 'photos'),
    inventApp('Notes'),
    inventApp('Bazaar'),
    BROWSER,
];

const FIRST_WORDS =
    'Amber Brisk Cedar Dusk Ember Fable Grove Hazel Indigo Jolly Kite Lunar Maple Nimble Opal Pebble Quill River Sunny Tidal';
const SECOND_WORDS =
    'Arcade Beats Board Cam Cast Chat Clips Club Daily Deck Feed Frame Hub Lens Mix Post Quest Radio Reel Run Shop Talk Times Tunes Wire';

/** Five hundred more apps. */
export const manyApps = () =>
    FIRST_WORDS.split(' ')
        .flatMap(first => SECOND_WORDS.split(' ').map(second => `${first} ${second}`))
        .map((name, index) => inventApp(name, APP_CATEGORIES[index % (APP_CATEGORIES.length + 1)]));

const GLYPHS = {
    social: 'M15 15h18v14h-9l-6 5v-5h-3z',
    video: 'M19 15l15 9-15 9z',
    games: 'M18 16h12l5 6-11 12-11-12zM13 22h22',
    news: 'M15 17h18M15 24h18M15 31h10',
    audio: 'M15 21v6M21 15v18M27 19v10M33 22v4',
    photos: 'M13 33l8-12 5 7 3-3 6 8zM31 16h.1',
    browser: 'M24 13a11 11 0 1 0 .01 0zM13 24h22M24 13c-6 6-6 16 0 22 6-6 6-16 0-22',
    '': 'M16 15h16v18H16zM21 22h6M21 27h6',
};

export function iconOf({ id, category, browser }: InstalledApp): string {
    const hue = [...id].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 360, 0);
    const svg =
        '<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48" viewBox="0 0 48 48">' +
        `<rect width="48" height="48" rx="11" fill="hsl(${hue} 42% 44%)"/>` +
        `<path d="${GLYPHS[browser ? 'browser' : category]}" fill="none" stroke="white" stroke-width="2.2" ` +
        'stroke-linecap="round" stroke-linejoin="round"/></svg>';
    return `data:image/svg+xml;base64,${btoa(svg)}`;
}
