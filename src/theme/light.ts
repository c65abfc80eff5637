import type { Palette } from './palette';

export const light: Palette = {
    page: '#F4F6F6',
    surface: '#FFFFFF',
    raised: '#EAEEEE',
    line: '#DDE3E3',
    ink: '#101617',
    quiet: '#566163',
    accent: '#096B62',
    'on-accent': '#FFFFFF',
    good: '#1A6E3C',
    caution: '#855208',
    danger: '#B3262E',
    thumb: '#FFFFFF',
    scrim: 'rgba(16, 22, 23, 0.45)',
};
