import { createContext, useContext } from 'react';
import { THEMES } from '../theme/theme';

export const CurrentTheme = createContext(THEMES.light);

export const useLook = () => useContext(CurrentTheme);
