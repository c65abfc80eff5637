// Finds the entries in pasted text. No pattern here may rescan a long run, since one line can hold a megabyte.

export interface Entry {
    /** Without its query, its fragment and the punctuation around it. */
    address: string;
    start: number;
    end: number;
}

const LINE_END = /[\n\v\f\r\u0085\u2028\u2029]+/;
const INVISIBLE = /[\0\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

export const linesOf = (text: string) =>
    text
        .replace(INVISIBLE, '')
        .replace(FULL_WIDTH, wide => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
        .split(LINE_END);

const COMMENT = /(?:^"?|[\s,;])#.*|^(?:!(?![![])|\/\/\s|\[adblock).*/i;

export const withoutComment = (line: string) => line.trim().replace(COMMENT, '').trim();

/** Ad-block rules that allow a site, hide a part of its pages, or apply only on other sites. */
export const isPageRule = (line: string) =>
    /^@@|^[^\s#/]+#[@?$%]?#|^[^\s$?]*\$(?:[^\s$]*,)?(?:domain=|badfilter|removeparam|csp=)/.test(line);

/** What list formats put around their sites, and what is left of each. */
const WRAPPINGS: [RegExp, string][] = [
    // Ad-block and dnsmasq rules.
    [/(^|\s)\|\|([^\s^$|]+)[^\s$,;]*(?:\$\S*)?/g, '$1$2'],
    [/^(?:address|server|local)=\/([^/]+)\/[^/]*$/, '$1'],
    // A hosts line's IPv4 or IPv6 address. Before another address it is a site like that one.
    [/^(?:\d+(?:\.\d+){3}|[\da-f]*:[\da-f]*:[\da-f:.]*(?:%\w+)?)\s+(?=[\d._*-]*[a-z\u00c0-\u1fff\u3040-\ud7af])/i, ''],
    // Tick boxes and lettered numbering.
    [/\[[x ]\]|^\(?(?:[a-z]|[ivx]{2,5})(?:\)|\.\s)|^\d+(?:[.)]$|:(?=[a-z]))/gi, ' '],
    // The text of a Markdown link, which may name another site than its target.
    [/\[[^[\]]*\]\(/g, ' ('],
    // A dash, an ellipsis or a CJK full stop ends an address only after its ending.
    [/((?:^|[^\w./-])(?:https?:\/\/)?[\w-]+(?:\.[\w-]+)+)(?:[–—…]|\.{3}|[。｡](?![a-z]+(?![\w.-])))/gi, '$1 '],
];

/** Bullets, arrows, shapes, emoji and the private characters that word processors use as bullets. */
const SYMBOLS = '•‣⁃™®©\\u20e3\\u2190-\\u2bff\\ud83c-\\ud83e\\udc00-\\uf8ff\\ufffc';
const QUOTES = '\\s"`<>|“”„«»‹›\\u3008-\\u3011';
const BREAKS = `${QUOTES}()[\\]{}'‘’‚`;
const COMMAS = ',;、､،؛';
/** Brackets in pairs and apostrophes within a word belong to a link, as in /wiki/Ender's_Game_(film). */
const INNER = `\\([^\\s()]*\\)|\\[[^\\s[\\]]*\\]|['’](?=\\w)`;

const ENTRY = new RegExp(
    // These schemes hold commas and quotes, and what follows them is no site.
    '(?:javascript|data|blob):\\S+|' +
        `((?:[^${BREAKS}${COMMAS}${SYMBOLS}/?#=]+(?:['’](?=\\w))?|(?=/))+` +
        `(?:/(?:[^${BREAKS}${COMMAS}?#。•]+|${INNER})*)?)` +
        `(?:\\?(?![${COMMAS}])(?:[^${BREAKS}#]+|${INNER})*)?` +
        `(?:#[^${BREAKS}${COMMAS}]*)?`,
    'gi',
);

const LEADING_MARKS = /^(?:[^/]*?(?=https?:\/\/)|[-+*_~.!…·・–—−¡¿]+)/i;
const TRAILING_MARKS = '.:!*~^…。｡–—';

function withoutMarks(word: string): string {
    // An underscore can end a user's name, so it goes only where it closes Markdown's emphasis.
    const marks = word.startsWith('_') ? `${TRAILING_MARKS}_` : TRAILING_MARKS;
    // In amazon.co.* the star is a wildcard, and amazon.co is another site.
    const endsInWildcard = word.endsWith('.*') && !word.includes('/.*');
    let end = word.length;
    while (!endsInWildcard && end > 0 && marks.includes(word.charAt(end - 1))) {
        end--;
    }
    return word
        .slice(0, end)
        .replace(LEADING_MARKS, '')
        .replace(/[\u2010\u2011]/g, '-');
}

export const unwrapped = (line: string) =>
    WRAPPINGS.reduce((rest, [wrapping, kept]) => rest.replace(wrapping, kept), line);

export function entriesOf(line: string): Entry[] {
    const entries: Entry[] = [];
    for (let match = ENTRY.exec(line); match; match = ENTRY.exec(line)) {
        const address = withoutMarks(match[1] ?? match[0]);
        if (/[^-:&/]/.test(address)) {
            entries.push({ address, start: match.index, end: ENTRY.lastIndex });
        }
    }
    return entries;
}
