import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeAbilities = {
    /** True where apps are chosen in the system's picker, false where `listApps` feeds our own. */
    systemPicker: boolean;
    /** Whether a site may carry a path. */
    sections: boolean;
    /** The most apps, categories or sites, each, that the shield can hold. */
    maxPerKind: number;
    /** True where the shield is an accessibility service, with usage access and an overlay behind it. */
    accessibilityService: boolean;
    /** True where a session holds the clock on automatic and Lock-in stops apps from being deleted. */
    systemRestrictions: boolean;
};

export type NativeAccess = {
    /** `notDetermined`, `approved` or `denied`. */
    status: string;
    /** The accessibility service is switched on but not running. */
    stalled: boolean;
    usageAccess: boolean;
    overlay: boolean;
};

export type NativeApp = {
    id: string;
    name: string;
    /** A file address. */
    icon: string;
    /** `social`, `video`, `games`, `news`, `audio`, `photos`, or empty. */
    category: string;
};

export type NativeCounts = { appCount: number; categoryCount: number; webDomainCount: number };

export type NativeSelectionSummary = {
    /** Random, new at every save, and empty when nothing was ever saved on this phone. */
    token: string;
    /** `webDomainCount` adds up typed sites and those from the system picker. */
    counts: NativeCounts;
    /** The system voided what its picker gave, so that part was dropped. False again after a save. */
    voided: boolean;
};

export type NativeShield = {
    /** `none`, `present` or `damaged`. */
    status: string;
    /** The JSON last given to `applyShield`; empty unless present. */
    record: string;
    /** What this session blocks. */
    counts: NativeCounts;
};

/** Times are milliseconds since 1970 on the session's clock. Failures reject with `failed` unless a code is named. */
export interface Spec extends TurboModule {
    abilities(): NativeAbilities;

    readAccess(): Promise<NativeAccess>;
    /** Asks for `shield`, `usage` or `overlay` access. A refusal is no failure: `readAccess` tells the outcome. */
    requestAuth(kind: string): Promise<void>;
    readonly onAccessChange: CodegenTypes.EventEmitter<void>;

    /** Every launchable app that may be blocked. Empty where there is a system picker. */
    listApps(): Promise<NativeApp[]>;
    /** Names of installed browsers whose address bar is not a known one. */
    listUnknownBrowsers(): Promise<string[]>;

    summariseSelection(accountId: string): Promise<NativeSelectionSummary>;
    /**
     * Begins an edit: gives the saved `{ apps, categories, sites }` as JSON. What the system picker gave stays
     * native, as a draft that this call resets to the saved one.
     */
    openSelection(accountId: string): Promise<string>;
    /** Shows the system picker on the draft and gives the draft's counts. Rejects where there is no such picker. */
    pickSelection(): Promise<NativeCounts>;
    /**
     * Saves that JSON and the draft, and adds both to this account's unfinished record. Rejects with `over_limit`,
     * changing nothing, if the selection or the record would pass `maxPerKind`.
     */
    saveSelection(accountId: string, choices: string): Promise<NativeSelectionSummary>;
    eraseSelection(accountId: string): Promise<void>;

    /** Makes the device match the record and the time, then reports the record. */
    readShield(): Promise<NativeShield>;
    /** Has the device look at the record again at `at`. `intervals` is the same wish as JSON for iOS's monitor. */
    scheduleEnd(at: number, intervals: string): Promise<void>;
    /**
     * Writes the record atomically and makes the device match it; on rejection nothing has changed. The first write
     * of a session id takes in the account's selection and sets the session's clock to the wall clock, or to
     * `startedAt` if that is later.
     */
    applyShield(record: string): Promise<void>;
    /** Deletes the record, readable or not, with every restriction and trigger. */
    removeShield(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HushwallBlocker');
