import fc from 'fast-check';
import { DAY, MINUTE, SECOND } from '../src/domain/calendar';
import { monitorIntervals } from '../src/domain/monitorIntervals';

const TURNS = {
    'midnight in Berlin': '2027-01-10T00:00+01:00',
    'the new year in Kathmandu': '2028-01-01T00:00+05:45',
    'the hour that New York skips': '2027-03-14T02:00-05:00',
    'the hour that New York repeats': '2027-11-07T02:00-04:00',
    'the half hour that Lord Howe Island repeats': '2027-04-04T02:00+11:00',
};

const instant = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2040-01-01') });
// Any span, since what is left of a session is scheduled again when access returns.
const span = fc.integer({ min: 1, max: 240 * MINUTE });

const wakesOf = ({ start, end, warningSec }) => [start, end - warningSec * SECOND, end];

function expectOnTime(deadline, now) {
    const intervals = monitorIntervals(deadline, now);
    expect(intervals).toHaveLength(2);
    for (const interval of intervals) {
        const { start, end, warningSec } = interval;
        expect(end - start).toBeGreaterThanOrEqual(15 * MINUTE);
        expect(end - start).toBeLessThanOrEqual(7 * DAY);
        expect(warningSec * SECOND).toBeLessThan(end - start);
        expect(warningSec).toBeGreaterThanOrEqual(0);
        expect([start % SECOND, end % SECOND, warningSec % 60]).toEqual([0, 0, 0]);

        const lateness = wakesOf(interval).find(wake => wake >= deadline) - deadline;
        expect(lateness).toBeGreaterThanOrEqual(SECOND);
        expect(lateness).toBeLessThan(6 * SECOND);
    }
}

test('either interval alone fits the system limits and wakes the monitor just after the deadline', () => {
    fc.assert(
        fc.property(instant, span, (now, ahead) => expectOnTime(now + ahead, now)),
        { numRuns: 500 },
    );
});

test.each(Object.entries(TURNS))('every session and lift length ends on time across %s', (_, turn) => {
    for (let minutes = 1; minutes <= 240; minutes++) {
        const now = Date.parse(turn) - Math.round((minutes * MINUTE) / 7);
        expectOnTime(now + minutes * MINUTE, now);
    }
});

test('a system that drops the seconds still wakes the monitor within about a minute', () => {
    fc.assert(
        fc.property(instant, span, (now, ahead) => {
            const lateness = monitorIntervals(now + ahead, now)
                .flatMap(wakesOf)
                .map(wake => wake - (wake % MINUTE) - now - ahead);
            expect(Math.min(...lateness.filter(late => late >= 0))).toBeLessThan(66 * SECOND);
        }),
    );
});

test('a deadline that has just passed is met at once', () => {
    fc.assert(
        fc.property(instant, span, (now, behind) => {
            expect(monitorIntervals(now - behind, now)).toEqual(monitorIntervals(now, now));
        }),
    );
});

test('scheduling a deadline again replaces its intervals and no others', () => {
    const names = (deadline, now) => monitorIntervals(deadline, now).map(interval => interval.name);
    fc.assert(
        fc.property(instant, span, (now, ahead) => {
            const end = now + ahead;
            expect(names(end, end - 1)).toEqual(names(end, now));
            expect(new Set([...names(end, now), ...names(end + SECOND, now)]).size).toBe(4);
        }),
    );
});
