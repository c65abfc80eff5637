import type { ScreenTimeAuth } from '../../common/kinds';
import type { Choices, PhoneApp, SelectionCounts } from '../domain/selection';
import type { ShieldRecord } from '../domain/shieldRecord';

export interface BlockerAbilities {
    systemPicker: boolean;
    sections: boolean;
    maxPerKind: number;
    accessibilityService: boolean;
    systemRestrictions: boolean;
}

export type AccessKind = 'shield' | 'usage' | 'overlay';

export interface Access {
    status: ScreenTimeAuth;
    stalled: boolean;
    usageAccess: boolean;
    overlay: boolean;
}

export interface SelectionSummary {
    token: string;
    counts: SelectionCounts;
    voided: boolean;
}

export type ShieldReading =
    { status: 'none' } | { status: 'damaged' } | { status: 'present'; record: ShieldRecord; counts: SelectionCounts };

/** The device's side of blocking. The native module spec documents each call. */
export interface Blocker {
    readonly abilities: BlockerAbilities;

    readAccess(): Promise<Access>;
    requestAuth(kind?: AccessKind): Promise<void>;
    onAccessChange(listener: () => void): () => void;

    listApps(): Promise<PhoneApp[]>;
    listUnknownBrowsers(): Promise<string[]>;

    summariseSelection(accountId: string): Promise<SelectionSummary>;
    openSelection(accountId: string): Promise<Choices>;
    pickSelection(): Promise<SelectionCounts>;
    saveSelection(accountId: string, choices: Choices): Promise<SelectionSummary | 'overLimit'>;
    eraseSelection(accountId: string): Promise<void>;

    readShield(): Promise<ShieldReading>;
    scheduleEnd(at: number): Promise<void>;
    applyShield(record: ShieldRecord): Promise<void>;
    removeShield(): Promise<void>;
}
