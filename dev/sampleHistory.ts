import type { DayStat } from '../common/api';
import { createApi } from '../src/adapters/api';
import { createClock } from '../src/adapters/clock';
import { createSecureStore } from '../src/adapters/secureStore';
import { dateAt, isoAt, shiftDate } from '../src/domain/calendar';
import type { LaunchParts } from './phone/launch';

// Each day's share of the goal in tenths, ending yesterday: some days off, some short, then a streak of four.
const TENTHS = [4, 7, 10, 0, 5, 11, 12, 8, 0, 10, 13, 10, 6, 3, 0, 9, 7, 11, 14, 10, 12];

function sampleDay(date: string, tenths: number, goalMin: number, updatedAt: string): DayStat {
    const focusMin = Math.ceil((goalMin * tenths) / 10);
    const lockin = Math.round(focusMin / 3);
    const sweat = tenths % 2 === 0 ? Math.round(focusMin / 5) : 0;
    const sessionCount = Math.ceil(focusMin / 45);
    return {
        date,
        focusMin,
        goalMin,
        goalMet: focusMin >= goalMin,
        sessionCount,
        sessionsCompleted: sessionCount,
        tasksDone: Math.floor(tenths / 3),
        unlockMinUsed: sweat > 0 ? 5 : 0,
        modeMin: { chill: 0, focus: focusMin - lockin - sweat, lockin, sweat },
        updatedAt,
    };
}

/** Uploads three weeks of days for whoever is signed in on that phone. False if the server took less. */
export async function uploadSampleHistory(parts: LaunchParts) {
    const api = createApi(parts.device.buildSettings().apiUrl, createSecureStore(parts.keychain));
    const clock = createClock(parts.clock);
    const today = dateAt(clock.now(), clock.zone());
    const account = await api.readAccount(today);
    if (!account.ok) {
        return false;
    }
    const days = TENTHS.map((tenths, index) =>
        sampleDay(
            shiftDate(today, index - TENTHS.length),
            tenths,
            account.value.settings.dailyGoalMin,
            isoAt(clock.now()),
        ),
    );
    const replies = await Promise.all(days.filter(day => day.focusMin > 0).map(api.putDay));
    return replies.every(reply => reply.ok);
}
