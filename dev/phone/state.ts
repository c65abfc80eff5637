import type { ScreenTimeAuth, ThemeChoice } from '../../common/kinds';
import type { LiveCard } from '../../src/domain/liveCard';
import type { MonitorInterval } from '../../src/domain/monitorIntervals';
import type { Scheme } from '../../src/theme/palette';
import { FIRST_APPS, type InstalledApp } from './apps';

export type Platform = 'android' | 'ios';
export type Permission = 'notDetermined' | 'granted' | 'denied';

export interface Items {
    apps: string[];
    categories: string[];
    sites: string[];
}

/** What the app's own screen chose, and what the system picker did. */
export interface Selection {
    typed: Items;
    picked: Items;
}

export interface Notice {
    id: string;
    title: string;
    body: string;
}

/** Everything that is simply set, with `phone.set`. */
export interface Switches {
    zone: string;
    uses24Hours: boolean;
    systemTheme: Scheme;
    /** How system prompts are answered. `ask` leaves them open for `answerPrompt`. */
    prompts: 'ask' | 'allow' | 'deny' | 'never';
    usageAccess: boolean;
    overlay: boolean;
    notificationPermission: Permission;
    cameraPermission: Permission;
    camera: 'working' | 'noCamera' | 'noModel';
    liveActivities: boolean;
    timersRefused: boolean;
    /** iOS's monitor sleeps through its callbacks. */
    triggersLost: boolean;
    /** The app's store takes no more writes. */
    storageFull: boolean;
}

/** All that outlives the app, as plain JSON. The app's store is kept apart, key by key. */
export interface PhoneState extends Switches {
    platform: Platform;
    /** Added to real time, these give the time that has passed and what the wall clock shows. */
    skipped: number;
    wallOffset: number;
    apps: InstalledApp[];
    access: ScreenTimeAuth | 'stalled';
    selections: Record<string, Selection & { token: string; voided: boolean }>;
    saveCount: number;
    /** The shield record, with the clock readings last noted in it. */
    shield:
        | { json: string; selection: Selection; noted: { wall: number; elapsed: number; trusted: number } }
        | 'damaged'
        | null;
    /** What iOS was last told to enforce. It goes on doing so until it is told otherwise. */
    managed: { blocked: Selection | null; clockLocked: boolean; removalDenied: boolean };
    intervals: (MonitorInterval & { deadline: number })[];
    /** The wall time up to which their triggers have been dealt with. */
    triggeredUntil: number;
    liveCard: LiveCard | null;
    channels: string[];
    shown: (Notice & { countsDownTo?: number; expiresAt?: number })[];
    waiting: (Notice & { at: number })[];
    keychain: Record<string, { username: string; password: string }>;
    appTheme: ThemeChoice;
}

export const noItems = (): Items => ({ apps: [], categories: [], sites: [] });

/** The part of the state that removing the app takes with it. */
export const freshInstall = () =>
    ({
        access: 'notDetermined',
        usageAccess: false,
        overlay: false,
        notificationPermission: 'notDetermined',
        cameraPermission: 'notDetermined',
        liveActivities: true,
        selections: {},
        shield: null,
        managed: { blocked: null, clockLocked: false, removalDenied: false },
        intervals: [],
        liveCard: null,
        channels: [],
        shown: [],
        waiting: [],
        appTheme: 'system',
    }) satisfies Partial<PhoneState>;

export const newState = (platform: Platform, now: number, realTime: number): PhoneState => ({
    ...freshInstall(),
    platform,
    skipped: 0,
    triggeredUntil: now,
    wallOffset: now - realTime,
    zone: 'Europe/Berlin',
    uses24Hours: false,
    systemTheme: 'light',
    prompts: 'allow',
    camera: 'working',
    timersRefused: false,
    triggersLost: false,
    storageFull: false,
    apps: FIRST_APPS,
    saveCount: 0,
    keychain: {},
});
