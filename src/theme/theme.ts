import { create, type TailwindFn } from 'twrnc';
import { dark } from './dark';
import { light } from './light';
import type { Palette, Scheme } from './palette';

export const FONTS = { regular: 'Inter-Regular', mid: 'Inter-Medium', strong: 'Inter-SemiBold' };
export const MOTION_MS = 260;

const SIGNALS = ['accent', 'good', 'caution', 'danger'] as const;
const TINT_ALPHA = { light: '1A', dark: '24' };

/** A colour that means something. Each has a `-tint` to stand on. */
export type Signal = (typeof SIGNALS)[number];

export interface Theme {
    scheme: Scheme;
    colors: Palette;
    tw: TailwindFn;
}

const type = (size: number, lineHeight: number, letterSpacing = 0): [string, Record<string, string>] => [
    `${size}px`,
    { lineHeight: `${lineHeight}px`, letterSpacing: `${letterSpacing}px` },
];

function createTheme(scheme: Scheme, colors: Palette): Theme {
    const tints = Object.fromEntries(SIGNALS.map(signal => [`${signal}-tint`, colors[signal] + TINT_ALPHA[scheme]]));
    const tw = create({
        theme: {
            colors: { ...colors, ...tints, transparent: 'transparent' },
            fontFamily: FONTS,
            fontSize: {
                caps: type(11, 16, 0.8),
                small: type(13, 18),
                body: type(15, 21),
                lead: type(17, 24),
                title: type(22, 28, -0.3),
                large: type(32, 38, -0.6),
                countdown: type(64, 76, -2.5),
                distant: type(120, 132, -4),
            },
            borderRadius: { small: '7px', control: '10px', card: '14px', full: '9999px' },
        },
    });
    return { scheme, colors, tw };
}

export const THEMES: Record<Scheme, Theme> = { light: createTheme('light', light), dark: createTheme('dark', dark) };
