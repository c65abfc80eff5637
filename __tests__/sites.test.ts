import fc from 'fast-check';
import { POPULAR_SITES } from '../src/constants/popularSites';
import { addSites, hostOf, isCovered, parseSites, shownSite } from '../src/domain/sites';
import typedSites from './cases/typed-sites.json';

const IOS = { maxPerKind: 50, sections: false };
const listOf = (count, ending = 'com') =>
    Array.from({ length: count }, (_, index) => `site${index}.${ending}`).join('\n');

test.each(typedSites)('typing $typed', ({ typed, sites, refused }) => {
    expect(parseSites(typed).sites).toEqual(sites);
    expect(parseSites(typed).refused).toHaveLength(refused);
});

describe('limits', () => {
    test.each([
        [5000, undefined, /5,001 websites.*5,000/],
        [50, IOS, /51 websites.*50/],
    ])('%i sites fit, and one more refuses the whole list', (most, limits, cause) => {
        expect(parseSites(listOf(most), limits).sites).toHaveLength(most);
        expect(parseSites(listOf(most + 1), limits)).toEqual({
            sites: [],
            refused: [{ entry: 'This list', cause: expect.stringMatching(cause) }],
        });
    });

    test('covered sites do not count towards the limit', () => {
        expect(parseSites(`${listOf(60, 'x.com')}\nx.com`, IOS).sites).toEqual(['x.com']);
    });

    test('a megabyte is read, and a byte more is refused', () => {
        const megabyte = 'x.com #'.padEnd(1024 * 1024);
        expect(parseSites(megabyte).sites).toEqual(['x.com']);
        expect(parseSites(`${megabyte} `).refused[0].cause).toMatch('1 MB');
        expect(parseSites(`${megabyte.slice(0, -1)}é`).refused[0].cause).toMatch('1 MB');
    });

    test.each(['.', '"', '/', '[', 'a', 'a.', "a'"])('a megabyte of %s loses no site, and is shown short', run => {
        const { sites, refused } = parseSites(`${run.repeat(1_000_000 / run.length)} x.com`);
        expect(sites).toEqual(['x.com']);
        expect(refused.filter(({ entry }) => entry.length > 80)).toEqual([]);
    });

    test('without sections, a path is refused with what to type instead', () => {
        expect(parseSites('https://www.münchen.de/rathaus x.com/ reddit.com/*', IOS)).toEqual({
            sites: ['reddit.com', 'x.com'],
            refused: [
                { entry: 'https://www.münchen.de/rathaus', cause: expect.stringMatching('Type münchen.de instead') },
            ],
        });
    });
});

describe('covering', () => {
    test.each([
        ['x.com', 'x.com', true],
        ['x.com', 'a.b.x.com/home', true],
        ['x.com', 'netflix.com', false],
        ['a.x.com', 'x.com', false],
        ['youtube.com/shorts', 'music.youtube.com/shorts/1', true],
        ['youtube.com/shorts', 'youtube.com/shortstories', false],
        ['youtube.com/shorts', 'youtube.com', false],
        ['x.com', 'example.org/a.x.com', false],
    ])('%s covers %s: %s', (chosen, site, covered) => {
        expect(isCovered(new Set([chosen]), site)).toBe(covered);
    });

    test('a union blocks all that its parts did, sorted and with nothing spare', () => {
        const site = fc
            .tuple(
                fc.constantFrom('', 'a.', 'b.a.', 'a'),
                fc.constantFrom('x.com', 'y.org'),
                fc.constantFrom('', '/a', '/a/b', '/ab'),
            )
            .map(parts => parts.join(''));
        fc.assert(
            fc.property(fc.array(site), fc.array(site), (chosen, more) => {
                const all = [...chosen, ...more];
                const union = addSites(chosen, more);
                expect(union).toEqual([...new Set(all)].filter(one => union.includes(one)).sort());
                expect(all.filter(one => !isCovered(new Set(union), one))).toEqual([]);
                expect(union.filter(one => isCovered(new Set(union.filter(other => other !== one)), one))).toEqual([]);
            }),
        );
    });
});

test('a site is shown with its host in Unicode', () => {
    expect(hostOf('xn--mnchen-3ya.de/a.xn--b')).toBe('xn--mnchen-3ya.de');
    expect(shownSite('xn--mnchen-3ya.de/a.xn--b')).toBe('münchen.de/a.xn--b');
});

test('any text gives only well-formed sites that can be shown', () => {
    const piece = fc.oneof(
        fc.constantFrom('x.com', 'https://', 'www.', 'xn--', '%2F', '%C3', 'ü', ...'../:@?#*,\n 1A'),
        fc.string({ unit: 'binary', maxLength: 1 }),
    );
    fc.assert(
        fc.property(fc.array(piece), pieces => {
            for (const site of parseSites(`example.org\n${pieces.join('')}`).sites) {
                expect(site).toMatch(/^[a-z\d_-]{1,63}(\.[a-z\d_-]{1,63})+(\/[^/?#A-Z]+)*$/);
                expect(() => shownSite(site)).not.toThrow();
            }
        }),
        { seed: 1, numRuns: 2000 },
    );
});

test('every suggested host is in its stored form, and none covers another', () => {
    const hosts = POPULAR_SITES.flatMap(({ services }) => services.flatMap(service => service.hosts));
    expect(parseSites(hosts.join('\n'))).toEqual({ sites: [...hosts].sort(), refused: [] });
});
