import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeBuildSettings = { apiUrl: string; supportEmail: string; version: string; debug: boolean };

export interface Spec extends TurboModule {
    buildSettings(): NativeBuildSettings;
    /** Puts the window, keyboard and system bars in `system`, `light` or `dark`, now and at the next launch. */
    applyTheme(theme: string): void;
    keepAwake(on: boolean): void;
    hasCameraAccess(): Promise<boolean>;
    requestCameraAccess(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HushwallDevice');
