import { dark } from '../../src/theme/dark';
import { light } from '../../src/theme/light';
import type { Scheme } from '../../src/theme/palette';

/** A style that gives everything under it the app's palette as CSS variables. */
export const coloursOf = (scheme: Scheme) => ({
    colorScheme: scheme,
    ...Object.fromEntries(Object.entries({ light, dark }[scheme]).map(([role, colour]) => [`--${role}`, colour])),
});
