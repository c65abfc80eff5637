import type { ThemeChoice } from '../../common/kinds';

export interface Device {
    readonly version: string;
    readonly supportEmail: string;
    systemTheme(): 'light' | 'dark';
    onSystemThemeChange(listener: () => void): () => void;
    applyTheme(theme: ThemeChoice): void;
    onForeground(listener: () => void): () => void;
    keepAwake(on: boolean): void;
    /** Opens this app's page in the system settings. */
    openSettings(): Promise<void>;
    openLink(url: string): Promise<void>;
}
