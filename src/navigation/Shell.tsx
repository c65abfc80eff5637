import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { CrashGuard } from '../components/CrashGuard';
import { showToast, Toasts } from '../components/Toasts';
import { useServices } from '../context/services';
import { CurrentTheme } from '../context/theme';
import { useAppSelector } from '../hooks/store';
import { CompletionSheet } from '../screens/session/CompletionSheet';
import { selectProfile, selectRecord } from '../store/selectors';
import type { RootState } from '../store/state';
import { THEMES, type Theme } from '../theme/theme';
import { Screens } from './Screens';

const IN_SESSION = { routes: [{ name: 'Home' }, { name: 'ActiveSession' }] };

const forNavigation = ({ scheme, colors }: Theme): NavigationTheme => ({
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.surface,
        text: colors.ink,
        border: colors.line,
        notification: colors.danger,
    },
});

function StoreToasts() {
    const toast = useAppSelector(state => state.status.toast);
    useEffect(() => {
        if (toast) {
            showToast(toast.text);
        }
    }, [toast]);
    return <Toasts />;
}

/** What surrounds every screen: the theme, navigation, the completion sheet and toasts. */
export function Shell() {
    const { device } = useServices();
    const systemScheme = useSyncExternalStore(device.onSystemThemeChange, device.systemTheme);
    const choice = useAppSelector(state => selectProfile(state).theme);
    const theme = THEMES[choice === 'system' ? systemScheme : choice];
    const navigationTheme = useMemo(() => forNavigation(theme), [theme]);

    const store = useStore<RootState>();
    const [initialState] = useState(() => (selectRecord(store.getState()) ? IN_SESSION : undefined));

    return (
        <CurrentTheme value={theme}>
            <CrashGuard>
                <NavigationContainer theme={navigationTheme} initialState={initialState}>
                    <Screens />
                    <CompletionSheet />
                </NavigationContainer>
            </CrashGuard>
            <StoreToasts />
        </CurrentTheme>
    );
}
