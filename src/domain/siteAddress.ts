// The trailing slash picks the package over Node's built-in of the same name.
import { toASCII, toUnicode } from 'punycode/';
import parseUrl from 'url-parse';

export const CAUSES = {
    noAddress: 'A website needs its ending, as in example.com.',
    number: 'This looks like a number, not a website.',
    mail: 'This is an e-mail address or a user name, not a website.',
    file: 'This looks like a file name, not a website.',
    scheme: 'Only web addresses can be blocked.',
    ownDevice: 'This stands for the device itself, not a website.',
    ipv6: 'An IPv6 address can’t be blocked. Use the website’s name.',
    wildcard: 'Leave out the *. A website already covers everything under it.',
    unspaced: 'Put a space between the address and the words around it.',
    dots: 'This address has two dots in a row.',
    spelling: 'This isn’t a valid website name. Check the spelling.',
    length: 'This address is too long.',
    path: 'This section can’t be blocked by itself. Use a shorter link.',
} as const;

export type Reading = { site: string; cause?: never } | { site?: never; cause: string };

const MAX_ADDRESS_LENGTH = 2048;
const MAX_HOST_LENGTH = 253;
const MAX_SEGMENTS = 32;

/** Also as mistyped (`https//`, `http:/`) and as browser extensions write it (`*://`). */
const WEB_SCHEME = /^(?:https?(?::\/*|\/\/)|\*?:\/\/|\/\/)/i;
const OTHER_SCHEME = /^(?:[a-z][a-z\d+-]*:(?!\d+(?:\/|$))|[^/:]+:\/\/)/i;
const IPV6 = /^\[?[\da-f]*:[\da-f]*:[\da-f:]*(?:[\]%]|$)/i;
const IPV4 = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.|$)){4}$/;
const OWN_DEVICE = /^(?:0\.0\.0\.0|127(?:\.\d+){3}|broadcasthost|ip6-[a-z]+|localhost\d?(?:\.localdomain\d?)?)$/;
const DROPPED_PREFIXES = /^(?:(?:www|m|\*)?\.(?=[^.]+\.[^.]))+/;
/** Chinese, Japanese and Korean put no space between an address and the next word. */
const UNSPACED = /[a-z][\u3040-\u9fff\uac00-\ud7af]|[\u3040-\u9fff\uac00-\ud7af][a-z]/;

/** Why a host in ASCII is no website's name. The first that matches is the cause. */
const NAME_FAULTS: [RegExp, string][] = [
    [/^v?[^a-z]*\d[^a-z]*$/, CAUSES.number],
    [/^\*?\.?[^.]*$/, CAUSES.noAddress],
    [/\*/, CAUSES.wildcard],
    [/\.\./, CAUSES.dots],
    [/(?:^|\.)[^.]{64}|^.{254}/, CAUSES.length],
    [/\.(?:txt|csv|tsv|pdf|rtf|docx?|xlsx?|pptx?|html?|php|js|json|xml|css|png|jpe?g|gif|svg|exe|apk)$/, CAUSES.file],
    [/[^\w.-]|(?:-\.|\.-[^.]*\.)[^.]*$|\.(?![a-z]{2,}$|xn--)[^.]*$/, CAUSES.spelling],
];

/** Null if the name doesn't survive the way to Unicode and back, since it could then not be shown. */
function asciiName(name: string): string | null {
    try {
        const ascii = toASCII(name);
        return !ascii.includes('xn--') || toASCII(toUnicode(ascii)) === ascii ? ascii : null;
    } catch {
        return null;
    }
}

function readHost(typed: string): Reading {
    if (typed.length > MAX_HOST_LENGTH) {
        return { cause: CAUSES.length };
    }
    const name = asciiName(typed.normalize('NFKC').toLowerCase());
    if (name === null) {
        return { cause: CAUSES.spelling };
    }
    const host = name.replace(/\.$/, '').replace(DROPPED_PREFIXES, '');
    if (OWN_DEVICE.test(host)) {
        return { cause: CAUSES.ownDevice };
    }
    const fault = !IPV4.test(host) && NAME_FAULTS.find(([pattern]) => pattern.test(host));
    return fault ? { cause: fault[1] } : { site: host };
}

/** A decoded segment like this would read as another path than the one typed, and maybe a wider one. */
const MISLEADING_SEGMENT = /[/\\?#]|[^ -\uffff]|%[\da-f]{2}|^\.\.?$|^\s|\s$/;

function decodedSegment(segment: string): string | null {
    try {
        const decoded = segment.replace(/(?:%[\da-f]{2})+/gi, decodeURIComponent).toLowerCase();
        return MISLEADING_SEGMENT.test(decoded) ? null : decoded;
    } catch {
        return null;
    }
}

function readSection(host: string, path: string): Reading {
    if (path.includes('*')) {
        return { cause: CAUSES.wildcard };
    }
    const segments = path.split('/').filter(Boolean);
    if (segments.length > MAX_SEGMENTS) {
        return { cause: CAUSES.length };
    }
    const decoded = segments.map(decodedSegment);
    return decoded.includes(null) ? { cause: CAUSES.path } : { site: [host, ...decoded].join('/') };
}

/** Turns one entry of a list into a site in its stored form, or says why it is none. */
export function readAddress(entry: string): Reading {
    if (entry.length > MAX_ADDRESS_LENGTH) {
        return { cause: CAUSES.length };
    }
    const address = entry.replace(WEB_SCHEME, '');
    const isLink = address !== entry;
    if (IPV6.test(address)) {
        return { cause: CAUSES.ipv6 };
    }
    const { auth, hostname, pathname } = parseUrl(`https://${address}`, {});
    if (!isLink) {
        if (auth !== '' || address.startsWith('@')) {
            return { cause: CAUSES.mail };
        }
        if (OTHER_SCHEME.test(address) || /^[/\\]/.test(address)) {
            return { cause: CAUSES.scheme };
        }
        if (UNSPACED.test(hostname) && hostname.includes('.')) {
            return { cause: CAUSES.unspaced };
        }
    }
    const host = readHost(hostname);
    return host.site === undefined ? host : readSection(host.site, pathname);
}
