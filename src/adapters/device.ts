import type { Spec } from '../native/NativeDevice';
import type { Device } from '../services/Device';
import { remover } from './remover';

/** The calls used from React Native's modules of the same names. */
export interface SystemModules {
    AppState: { addEventListener(type: 'change', listener: (state: string) => void): { remove(): void } };
    Appearance: {
        getColorScheme(): string | null | undefined;
        addChangeListener(listener: () => void): { remove(): void };
    };
    Linking: { openSettings(): Promise<void>; openURL(url: string): Promise<void> };
}

export function createDevice(native: Spec, { AppState, Appearance, Linking }: SystemModules): Device {
    const { version, supportEmail } = native.buildSettings();

    return {
        version,
        supportEmail,
        systemTheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),
        onSystemThemeChange: listener => remover(Appearance.addChangeListener(listener)),
        applyTheme: theme => native.applyTheme(theme),
        onForeground: listener =>
            remover(AppState.addEventListener('change', state => state === 'active' && listener())),
        keepAwake: on => native.keepAwake(on),
        openSettings: () => Linking.openSettings(),
        openLink: url => Linking.openURL(url),
    };
}
