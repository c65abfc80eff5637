import type { MonitorInterval } from '../../src/domain/monitorIntervals';
import type { ShieldRecord } from '../../src/domain/shieldRecord';
import type { Spec } from '../../src/native/NativeBlocker';
import { requestAuth } from './access';
import { iconOf } from './apps';
import { isIos, refusal, wallTime, type Core, type Process } from './core';
import { readings, sessionTime, storedShield, unfinishedSession, wakeMonitor } from './monitor';
import { countsOf, maxPerKind, nothingSelected, savedSelection, selectionCalls } from './selection';

const SHORTEST_INTERVAL = 15 * 60_000;

export const abilities = (core: Core) => ({
    systemPicker: isIos(core),
    sections: !isIos(core),
    maxPerKind: maxPerKind(core),
    accessibilityService: !isIos(core),
    systemRestrictions: isIos(core),
});

function startMonitoring(core: Core, deadline: number, wanted: MonitorInterval[]) {
    const { state } = core;
    if (state.access !== 'approved' || wanted.some(({ start, end }) => end - start < SHORTEST_INTERVAL)) {
        throw refusal('Access is missing, or an interval is too short');
    }
    // The system holds few schedules, so those that the record has no use for make room.
    const record = unfinishedSession(core)?.record;
    const needed = record && [record.endsAt, ...record.lifts.map(lift => lift.until)];
    // Its timers follow the wall clock.
    const lead = wallTime(core) - sessionTime(core);
    state.intervals = [
        ...state.intervals.filter(old => old.deadline !== deadline && (!needed || needed.includes(old.deadline))),
        ...wanted.map(interval => ({ ...interval, deadline, start: interval.start + lead, end: interval.end + lead })),
    ];
}

export function blockerCalls(core: Core, process: Process): Omit<Spec, 'abilities' | 'onAccessChange'> {
    const { state } = core;
    const visibleApps = () => (isIos(core) ? [] : state.apps);

    return {
        ...selectionCalls(core, process),

        readAccess: async () => ({
            status: state.access === 'stalled' ? 'denied' : state.access,
            stalled: state.access === 'stalled',
            usageAccess: !isIos(core) && state.usageAccess,
            overlay: !isIos(core) && state.overlay,
        }),
        requestAuth: kind => requestAuth(core, process, kind),

        listApps: async () =>
            visibleApps().map(app => ({ id: app.id, name: app.name, category: app.category, icon: iconOf(app) })),
        listUnknownBrowsers: async () => visibleApps().flatMap(app => (app.browser === 'unknown' ? app.name : [])),

        async readShield() {
            wakeMonitor(core);
            const stored = storedShield(core);
            return stored
                ? { status: 'present', record: stored.json, counts: countsOf(stored.selection) }
                : { status: state.shield ? 'damaged' : 'none', record: '', counts: countsOf(nothingSelected()) };
        },

        async scheduleEnd(at, intervals) {
            if (state.timersRefused) {
                throw refusal('The system refused the timer');
            }
            if (isIos(core)) {
                startMonitoring(core, at, JSON.parse(intervals));
            }
        },

        async applyShield(json) {
            const { sessionId, accountId, mode, startedAt }: ShieldRecord = JSON.parse(json);
            const stored = storedShield(core);
            const continued = stored && JSON.parse(stored.json).sessionId === sessionId;
            const atStart = mode === 'chill' ? nothingSelected() : savedSelection(core, accountId);
            const { typed, picked } = continued ? stored.selection : atStart;
            const trusted = continued ? sessionTime(core) : Math.max(wallTime(core), startedAt);
            state.shield = { json, selection: { typed, picked }, noted: readings(core, trusted) };
            wakeMonitor(core);
        },

        async removeShield() {
            state.shield = null;
            state.intervals = [];
            wakeMonitor(core);
        },
    };
}
