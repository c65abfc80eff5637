import { setGoal } from '../src/store/effects/settings';
import { selectMilestones, selectStreak, selectTodaySessions } from '../src/store/selectors';
import { completionSeen } from '../src/store/slices/session';
import { readyApp, TODAY, TOMORROW, YESTERDAY } from './support/app';
import { dayOf, daysUpTo } from './support/server';

const A_DAY = 24 * 60;
const streak = app => selectStreak(app.state());
const earned = app => selectMilestones(app.state()).map(({ kind }) => kind);
const announced = app => app.state().account.milestones.unannounced;
const onStreakOf = (length, options = {}) => readyApp({ days: daysUpTo(YESTERDAY, length), ...options });

describe('the streak', () => {
    test('grows when the minutes reach the goal, and only once a day', async () => {
        const app = await onStreakOf(2);
        await app.complete(25);
        expect(streak(app)).toEqual({ current: 2, best: 2, lastMetDate: YESTERDAY });
        await app.complete(5);
        await app.complete(30);
        expect(streak(app)).toEqual({ current: 3, best: 3, lastMetDate: TODAY });
    });

    test('lives through midnight, when Today starts again', async () => {
        const app = await onStreakOf(2, { at: '2026-03-10T23:00+01:00' });
        await app.complete(30);
        await app.pass(30);
        expect([app.day().date, app.day().focusMin, selectTodaySessions(app.state())]).toEqual([TOMORROW, 0, []]);
        expect(streak(app).current).toBe(3);
    });

    test.each([1, 5, 100])('is 0 after the app was closed for %s days, and 1 on the next day met', async days => {
        const app = await onStreakOf(2);
        await app.reopenAfter(days * A_DAY);
        expect(streak(app)).toEqual({ current: 0, best: 2, lastMetDate: YESTERDAY });
        await app.complete(30);
        expect(streak(app)).toMatchObject({ current: 1, best: 2 });
    });

    test('gains both days from one session across midnight, found days later', async () => {
        const app = await onStreakOf(1, { at: '2026-03-10T23:30+01:00' });
        await app.start('lockin', 60);
        await app.reopenAfter(4 * A_DAY);
        expect([streak(app), earned(app)]).toEqual([{ current: 0, best: 3, lastMetDate: TOMORROW }, ['streak3']]);
    });

    test.each([
        ['a 23-hour day', '2026-03-28T23:20+01:00', 23],
        ['a 25-hour day', '2026-10-25T00:05+02:00', 25],
        ['the new year', '2026-12-31T23:20+01:00', 24],
        ['a leap day', '2028-02-28T23:20+01:00', 24],
    ])('runs on through %s', async (_, at, firstDayHours) => {
        const app = await readyApp({ at });
        for (const hours of [firstDayHours, 24, 24]) {
            await app.start('focus', 30);
            await app.reopenAfter(hours * 60);
        }
        expect(streak(app).current).toBe(3);
    });

    test('runs back through months that are not loaded', async () => {
        expect(streak(await onStreakOf(400))).toEqual({ current: 400, best: 400, lastMetDate: YESTERDAY });
    });

    test('leaves out a day that a flight west has put in the future, until it comes', async () => {
        const app = await onStreakOf(2, { at: '2026-03-10T01:00+01:00' });
        await app.complete(30);
        await app.travelTo('America/Los_Angeles');
        expect(streak(app)).toMatchObject({ current: 2, lastMetDate: YESTERDAY });
        await app.reopenAfter(A_DAY);
        expect(streak(app)).toMatchObject({ current: 3, lastMetDate: TODAY });
    });

    test('is whole again after the date was set a year ahead and back', async () => {
        const app = await onStreakOf(20);
        await app.complete(20);
        await app.shiftClock(365 * A_DAY);
        await app.shiftClock(-365 * A_DAY);
        await app.complete(10);
        expect([streak(app).current, app.day().focusMin]).toEqual([21, 30]);
    });

    test('judges today by the current goal, and past days by their own', async () => {
        const app = await onStreakOf(2);
        await app.complete(30);
        await app.run(setGoal(60));
        expect([streak(app).current, app.day().goalMet, app.day(YESTERDAY).goalMin]).toEqual([2, false, 30]);
        await app.run(setGoal(15));
        expect(streak(app).current).toBe(3);
    });
});

describe('a milestone', () => {
    const shortOf = hours => [dayOf('2025-06-01', hours * 60 - 30)];

    test.each([
        ['streak3', daysUpTo(YESTERDAY, 2)],
        ['streak7', daysUpTo(YESTERDAY, 6)],
        ['streak30', daysUpTo(YESTERDAY, 29)],
        ['hours10', shortOf(10)],
        ['hours50', shortOf(50)],
        ['hours100', shortOf(100)],
    ])('%s is announced when it is reached, and not before', async (kind, days) => {
        const app = await readyApp({ days });
        await app.complete(25);
        expect(earned(app)).not.toContain(kind);
        await app.run(completionSeen());
        await app.complete(5);
        expect(announced(app)).toEqual([kind]);
    });

    test('is never taken back, and never awarded again', async () => {
        const app = await onStreakOf(2);
        await app.complete(30);
        const milestones = selectMilestones(app.state());
        await app.run(completionSeen(), setGoal(600));
        expect(earned(app)).toEqual(['streak3']);
        await app.reopenAfter(60);
        await app.run(setGoal(30));
        expect([selectMilestones(app.state()), announced(app)]).toEqual([milestones, []]);
    });
});
