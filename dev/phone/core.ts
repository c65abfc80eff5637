import type { KeyValueStore } from '../../src/services/KeyValueStore';
import type { Items, PhoneState } from './state';

export type Screen = 'hushwall' | 'home' | 'lock' | 'settings' | { appId: string };
export type PromptKind = 'screenTime' | 'notificationPermission' | 'cameraPermission';
export type AppEvent = 'access' | 'clock' | 'theme' | 'appState' | 'push';

/** One run of the app. A kill drops it, and with it everything that the app was waiting for. */
export interface Process {
    listeners: Set<{ event: AppEvent; call(): void }>;
    prompts: { kind: PromptKind; answer(allowed: boolean): void }[];
    picker: { draft: Items; close(picked: Items): void } | null;
    keptAwake: boolean;
}

/** What the parts of the phone share. */
export interface Core {
    state: PhoneState;
    disk: KeyValueStore;
    realTime(): number;
    changed(): void;
    screen: Screen;
    process: Process | null;
    beforeCall: ((name: string) => void) | null;
    openedLinks: string[];
    pushRegistered: boolean;
}

export const elapsed = (core: Core) => core.realTime() + core.state.skipped;

export const wallTime = (core: Core) => elapsed(core) + core.state.wallOffset;

export const isIos = (core: Core) => core.state.platform === 'ios';

export const refusal = (message: string, code = 'failed') => Object.assign(new Error(message), { code });

export function emit(core: Core, event: AppEvent) {
    const { process } = core;
    for (const listener of [...(process?.listeners ?? [])]) {
        if (listener.event === event && core.process === process) {
            listener.call();
        }
    }
}

export function listen(process: Process, event: AppEvent, call: () => void) {
    const listener = { event, call };
    process.listeners.add(listener);
    return {
        remove() {
            process.listeners.delete(listener);
        },
    };
}

export function show(core: Core, screen: Screen) {
    const crossed = (core.screen === 'hushwall') !== (screen === 'hushwall');
    core.screen = screen;
    if (crossed) {
        emit(core, 'appState');
    }
}
