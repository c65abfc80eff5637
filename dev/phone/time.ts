import { emit, wallTime, type Core } from './core';
import { readings, sessionTime, storedShield, triggerTimes, wakeMonitor } from './monitor';
import { deliverDue } from './notifications';

function fireTrigger(core: Core) {
    if (!core.state.triggersLost) {
        wakeMonitor(core);
    }
}

/** Stops at each trigger on the way, so that the monitor sees the time that it would have seen. */
export function passTime(core: Core, span: number) {
    const { state } = core;
    const [from, skippedBefore] = [wallTime(core), state.skipped];
    for (const at of triggerTimes(core).filter(time => time <= from + span)) {
        state.skipped = skippedBefore + Math.max(0, at - from);
        fireTrigger(core);
    }
    state.skipped = skippedBefore + span;
    state.triggeredUntil = from + span;
    state.intervals = state.intervals.filter(({ end }) => end > state.triggeredUntil);
    deliverDue(core);
}

/** False if iOS holds the clock on automatic. */
export function setClock(core: Core, at: number): boolean {
    if (core.state.managed.clockLocked) {
        return false;
    }
    core.state.wallOffset += at - wallTime(core);
    const stored = storedShield(core);
    if (stored) {
        stored.noted = readings(core, sessionTime(core));
    }
    passTime(core, 0);
    emit(core, 'clock');
    return true;
}

/** The monotonic clock starts again at a boot, so only the wall clock can say how long the phone was off. */
export function boot(core: Core, offFor: number, clockShift: number) {
    core.state.skipped += offFor;
    core.state.wallOffset += clockShift;
    const stored = storedShield(core);
    if (stored) {
        stored.noted = readings(core, stored.noted.trusted + Math.max(0, wallTime(core) - stored.noted.wall));
    }
    passTime(core, 0);
}
