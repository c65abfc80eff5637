import type { ThemeChoice } from '../../common/kinds';
import { version } from '../../package.json';
import type { PhoneParts } from '../../src/adapters/services';
import type { PushChannel } from '../../src/services/PushChannel';
import { requestPermission } from './access';
import { abilities, blockerCalls } from './blocker';
import { emit, isIos, listen, show, wallTime, type AppEvent, type Core, type Process } from './core';
import { sessionTime } from './monitor';
import { liveActivityCalls, NOTIFEE_CONSTANTS, notifeeCalls } from './notifications';
import { KEYCHAIN_CONSTANTS, keychainCalls, storeCalls } from './storage';
import { utcOffsetAt } from './zones';

export type LaunchParts = Omit<PhoneParts, 'CameraView' | 'WebView'> & { push: PushChannel };

type Emitter = PhoneParts['clock']['onClockChange'];

/** Starts a run of the app and gives what it may call. Once it is killed, nothing that it calls acts or answers. */
export function launch(core: Core, apiUrl: string): LaunchParts {
    const { state } = core;
    const process: Process = { listeners: new Set(), prompts: [], picker: null, keptAwake: false };
    core.process = process;
    core.screen = 'hushwall';

    const alive = () => core.process === process;
    const on = (event: AppEvent) => (listener: () => void) => listen(process, event, listener);

    async function perform(name: string, call: () => Promise<unknown>) {
        core.beforeCall?.(name);
        return alive() ? call() : undefined;
    }

    function bridged<Calls extends object>(module: string, calls: Calls): NoInfer<Calls> {
        const entries = Object.entries(calls).map(([method, call]) => [
            method,
            (...args: unknown[]) =>
                new Promise((resolve, reject) => {
                    if (!alive()) {
                        return;
                    }
                    perform(`${module}.${method}`, () => call(...args)).then(
                        value => alive() && resolve(value),
                        error => alive() && reject(error),
                    );
                    // The store is no part of the state, and its calls must not pay for saving that.
                    if (module !== 'storage') {
                        core.changed();
                    }
                }),
        ]);
        return Object.fromEntries(entries);
    }

    return {
        blocker: {
            ...bridged('blocker', blockerCalls(core, process)),
            abilities: () => abilities(core),
            onAccessChange: on('access') as Emitter,
        },
        clock: {
            wallTime: () => wallTime(core),
            sessionTime: () => sessionTime(core),
            timeZone: () => state.zone,
            utcOffsetAt: at => utcOffsetAt(state.zone, at),
            uses24HourClock: () => state.uses24Hours,
            onClockChange: on('clock') as Emitter,
        },
        device: {
            ...bridged('device', {
                hasCameraAccess: async () => state.cameraPermission === 'granted',
                requestCameraAccess: () => requestPermission(core, process, 'cameraPermission'),
            }),
            buildSettings: () => ({ apiUrl, supportEmail: 'support@example.org', version, debug: true }),
            applyTheme(theme) {
                if (alive()) {
                    state.appTheme = theme as ThemeChoice;
                    emit(core, 'theme');
                    core.changed();
                }
            },
            keepAwake(awake) {
                process.keptAwake = awake;
            },
        },
        liveActivity: isIos(core) ? bridged('liveActivity', liveActivityCalls(core)) : null,
        notifee: { ...NOTIFEE_CONSTANTS, default: bridged('notifee', notifeeCalls(core, process)) },
        keychain: { ...KEYCHAIN_CONSTANTS, ...bridged('keychain', keychainCalls(core)) },
        storage: bridged('storage', storeCalls(core)),
        AppState: {
            addEventListener: (_type, listener) =>
                on('appState')(() => listener(core.screen === 'hushwall' ? 'active' : 'background')),
        },
        Appearance: {
            getColorScheme: () => (state.appTheme === 'system' ? state.systemTheme : state.appTheme),
            addChangeListener: on('theme'),
        },
        Linking: bridged('Linking', {
            openSettings: async () => show(core, 'settings'),
            async openURL(url: string) {
                core.openedLinks.push(url);
            },
        }),
        push: {
            ...bridged('push', {
                async register() {
                    core.pushRegistered = true;
                },
                async deregister() {
                    core.pushRegistered = false;
                },
            }),
            onMessage: listener => on('push')(listener).remove,
        },
    };
}
