import { MODES, SCREEN_TIME_AUTHS } from '../../common/kinds';
import { SECOND } from '../domain/calendar';
import { monitorIntervals } from '../domain/monitorIntervals';
import { APP_CATEGORIES } from '../domain/selection';
import { SHIELD_RECORD_VERSION, type ShieldRecord } from '../domain/shieldRecord';
import type { Spec } from '../native/NativeBlocker';
import type { Blocker } from '../services/Blocker';
import type { Clock } from '../services/Clock';
import { remover } from './remover';

/** For this long after launch, iOS can report granted access as undetermined. */
const ACCESS_SETTLES_IN = 2 * SECOND;

/** Native code checks only the fields that it enforces. */
function parseRecord(json: string): ShieldRecord | null {
    try {
        const record: ShieldRecord = JSON.parse(json);
        const numbers = [
            record.startedAt,
            record.endsAt,
            record.midnightAt,
            record.abandonedAt === null ? 0 : record.abandonedAt,
            Date.parse(record.startDate),
            ...record.lifts.flatMap(lift => [lift.from, lift.until]),
            ...record.grants.flatMap(grant => [grant.at, grant.grantedMin]),
        ];
        const whole =
            record.version === SHIELD_RECORD_VERSION &&
            MODES.includes(record.mode) &&
            [record.sessionId, record.accountId].every(id => typeof id === 'string') &&
            numbers.every(Number.isFinite);
        return whole ? record : null;
    } catch {
        return null;
    }
}

export function createBlocker(native: Spec, clock: Clock): Blocker {
    const abilities = native.abilities();
    const settledAt = clock.now() + ACCESS_SETTLES_IN;

    return {
        abilities,

        async readAccess() {
            let access = await native.readAccess();
            const wait = Math.min(settledAt - clock.now(), ACCESS_SETTLES_IN);
            if (access.status === 'notDetermined' && !abilities.accessibilityService && wait > 0) {
                await new Promise<void>(resolve => setTimeout(resolve, wait));
                access = await native.readAccess();
            }
            return { ...access, status: SCREEN_TIME_AUTHS.find(status => status === access.status) ?? 'denied' };
        },
        requestAuth: (kind = 'shield') => native.requestAuth(kind),
        onAccessChange: listener => remover(native.onAccessChange(listener)),

        listApps: async () =>
            (await native.listApps()).map(app => ({
                ...app,
                category: APP_CATEGORIES.find(category => category === app.category) ?? null,
            })),
        listUnknownBrowsers: () => native.listUnknownBrowsers(),

        summariseSelection: accountId => native.summariseSelection(accountId),
        openSelection: async accountId => JSON.parse(await native.openSelection(accountId)),
        pickSelection: () => native.pickSelection(),
        saveSelection: (accountId, choices) =>
            native.saveSelection(accountId, JSON.stringify(choices)).catch((error: { code?: string }) => {
                if (error.code === 'over_limit') {
                    return 'overLimit' as const;
                }
                throw error;
            }),
        eraseSelection: accountId => native.eraseSelection(accountId),

        async readShield() {
            const { status, record: json, counts } = await native.readShield();
            if (status === 'none') {
                return { status };
            }
            const record = status === 'present' ? parseRecord(json) : null;
            return record ? { status: 'present', record, counts } : { status: 'damaged' };
        },
        scheduleEnd: at => native.scheduleEnd(at, JSON.stringify(monitorIntervals(at, clock.sessionNow()))),
        applyShield: record => native.applyShield(JSON.stringify(record)),
        removeShield: () => native.removeShield(),
    };
}
