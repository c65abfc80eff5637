import type { MonitorInterval } from '../../src/domain/monitorIntervals';
import type { ShieldRecord } from '../../src/domain/shieldRecord';
import type { Spec } from '../../src/native/NativeBlocker';
import { requestAuth } from './access';
import { iconOf } from './apps';
import { isIos, refusal, wallTime, type Core, type Process } from './core';
import { readings, sessionTime, storedShield, wakeMonitor } from './monitor';
import { countsOf, maxPerKind, nothingSelected, savedSelection, selectionCalls } from './selection';

const SHORTEST_INTERVAL = 15 * 60_000;
const MOST_INTERVALS = 20;

export const abilities = (core: Core) => ({
    systemPicker: isIos(core),
    sections: !isIos(core),
    maxPerKind: maxPerKind(core),
    accessibilityService: !isIos(core),
    systemRestrictions: isIos(core),
});

function startMonitoring(core: Core, wanted: MonitorInterval[]) {
    const { state } = core;
    // The system's timers follow the wall clock.
    const lead = wallTime(core) - sessionTime(core);
    const intervals = [
        ...state.intervals.filter(old => !wanted.some(({ name }) => name === old.name)),
        ...wanted.map(interval => ({ ...interval, start: interval.start + lead, end: interval.end + lead })),
    ];
    if (state.access !== 'approved') {
        throw refusal('Screen Time access is missing');
    }
    if (intervals.length > MOST_INTERVALS || wanted.some(({ start, end }) => end - start < SHORTEST_INTERVAL)) {
        throw refusal('The intervals are too many or too short');
    }
    state.intervals = intervals;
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

        async scheduleEnd(_at, intervals) {
            if (state.timersRefused) {
                throw refusal('The system refused the timer');
            }
            if (isIos(core)) {
                startMonitoring(core, JSON.parse(intervals));
            }
        },

        async applyShield(json) {
            const { sessionId, accountId, startedAt }: ShieldRecord = JSON.parse(json);
            const stored = storedShield(core);
            const continued = stored && JSON.parse(stored.json).sessionId === sessionId;
            const { typed, picked } = continued ? stored.selection : savedSelection(core, accountId);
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
