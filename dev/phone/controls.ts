import { setAccess } from './access';
import type { InstalledApp } from './apps';
import { emit, isIos, show, type Core, type Screen } from './core';
import { wakeMonitor } from './monitor';
import { freshInstall, type Items, type Switches } from './state';
import { damage, wipe } from './storage';
import { boot, passTime, setClock } from './time';

/** What a person, the system or bad luck can do to the phone. Spans and times are in milliseconds. */
export function controlsOf(core: Core) {
    const { state } = core;

    function kill() {
        core.process = null;
        core.screen = core.screen === 'hushwall' ? 'home' : core.screen;
    }

    return {
        set(switches: Partial<Switches>) {
            Object.assign(state, switches);
            state.shown = state.notificationPermission === 'granted' ? state.shown : [];
            state.liveCard = state.liveActivities ? state.liveCard : null;
            if ('zone' in switches || 'uses24Hours' in switches) {
                emit(core, 'clock');
            }
            if ('systemTheme' in switches) {
                emit(core, 'theme');
            }
        },

        passTime: (span: number) => passTime(core, span),
        setClock: (at: number) => setClock(core, at),
        /** A late or repeated callback of iOS's monitor, or a press on its shield. */
        fireTrigger: () => wakeMonitor(core),

        show: (screen: Screen) => show(core, screen),
        foreground: () => show(core, 'hushwall'),
        background: () => show(core, 'home'),
        kill,
        /** `clockShift` moves the wall clock while the phone is off, where nothing can note it. */
        reboot({ offFor = 0, clockShift = 0 } = {}) {
            kill();
            core.screen = 'lock';
            state.shown = isIos(core) ? state.shown : [];
            boot(core, offFor, clockShift);
        },
        /** Leaves only the keychain. False if iOS forbids removing apps. */
        async reinstall() {
            if (state.managed.removalDenied) {
                return false;
            }
            kill();
            Object.assign(state, freshInstall());
            await wipe(core.disk);
            return true;
        },
        install(...apps: InstalledApp[]) {
            state.apps = [...new Map([...state.apps, ...apps].map(app => [app.id, app])).values()];
        },

        grantAccess: () => setAccess(core, 'approved'),
        revokeAccess: () => setAccess(core, 'denied'),
        /** Android's service stays switched on but stops running. */
        stallAccess: () => setAccess(core, 'stalled'),
        answerPrompt: (allowed: boolean) => core.process?.prompts.shift()?.answer(allowed),
        /** Kinds that are left out stay as they were. */
        closePicker(picked: Partial<Items> = {}) {
            const { process } = core;
            if (!process?.picker) {
                throw new Error('The system picker is not open');
            }
            process.picker.close({ ...process.picker.draft, ...picked });
            process.picker = null;
        },
        sendPush: () => emit(core, 'push'),

        damageRecord() {
            state.shield &&= 'damaged';
        },
        damageStore: (keys = /./) => damage(core.disk, keys),
        /**
         * Runs before each of the app's asynchronous calls, named like `blocker.applyShield`. If it throws, the call
         * fails; if it kills the app, the call never happens.
         */
        beforeEachCall(hook: Core['beforeCall']) {
            core.beforeCall = hook;
        },
    };
}
