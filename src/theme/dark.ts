import type { Palette } from './palette';

export const dark: Palette = {
    page: '#0A0D0E',
    surface: '#131819',
    raised: '#1C2223',
    line: '#272F30',
    ink: '#EAEFEF',
    quiet: '#94A0A2',
    accent: '#45C7B6',
    'on-accent': '#04211D',
    good: '#5BC485',
    caution: '#E8B04B',
    danger: '#F5797D',
    thumb: '#EAEFEF',
    scrim: 'rgba(0, 0, 0, 0.65)',
};
