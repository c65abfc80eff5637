import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { BROWSER } from './apps';
import { controlsOf } from './controls';
import { wallTime, type Core } from './core';
import { launch } from './launch';
import { sessionTime } from './monitor';
import { lockScreenCard } from './notifications';
import { shieldOnApp, shieldOnSite } from './shield';
import { newState, type PhoneState, type Platform, type Switches } from './state';
import { memoryDisk } from './storage';

/** A Tuesday, 10:00 in Berlin. */
const START_TIME = Date.parse('2026-03-10T09:00:00Z');

export interface PhoneOptions extends Partial<Switches> {
    platform: Platform;
    /** What the wall clock shows at first. */
    now?: number;
    apiUrl?: string;
    /** Without this, time passes only when the phone is told to let it. */
    realTime?(): number;
    /** The `state` of an earlier phone to carry on from, and where the app's store is kept. */
    saved?: PhoneState;
    disk?: KeyValueStore;
    /** Called after anything that may have changed the state or the screen. */
    onChange?(): void;
}

/** A simulated phone: the native side of the app, and the person who holds it. */
export function createPhone({
    platform,
    now = START_TIME,
    apiUrl = '/api',
    realTime = () => 0,
    saved,
    disk = memoryDisk(),
    onChange = () => {},
    ...switches
}: PhoneOptions) {
    const state = { ...newState(platform, now, realTime()), ...switches, ...saved };
    const core: Core = {
        state,
        disk,
        realTime,
        changed: onChange,
        screen: 'home',
        process: null,
        beforeCall: null,
        openedLinks: [],
        pushRegistered: false,
    };

    function announced<Controls extends object>(controls: Controls): Controls {
        const entries = Object.entries(controls).map(([name, control]) => [
            name,
            (...args: unknown[]) => {
                const result = control(...args);
                onChange();
                return result;
            },
        ]);
        return Object.fromEntries(entries);
    }

    return {
        ...announced({ ...controlsOf(core), launch: () => launch(core, apiUrl) }),

        state: state as Readonly<PhoneState>,
        disk,
        now: () => wallTime(core),
        sessionNow: () => sessionTime(core),
        screen: () => core.screen,
        isRunning: () => core.process !== null,
        isKeptAwake: () => core.process?.keptAwake ?? false,
        isPushRegistered: () => core.pushRegistered,
        openedLinks: () => core.openedLinks,
        prompt: () => core.process?.prompts[0]?.kind ?? null,
        /** What the open system picker began with. */
        picker: () => core.process?.picker?.draft ?? null,

        shieldOnApp: (idOrName: string) => shieldOnApp(core, idOrName),
        shieldOnSite: (address: string, browser = BROWSER.id) => shieldOnSite(core, address, browser),
        restrictions: () => ({ clockLocked: state.managed.clockLocked, removalDenied: state.managed.removalDenied }),
        lockScreenCard: () => lockScreenCard(core),
        /** Newest first, without the session's card. */
        shownNotifications: () => state.shown.filter(notice => !notice.countsDownTo),
        waitingNotifications: () => state.waiting,
    };
}

export type Phone = ReturnType<typeof createPhone>;
