const MINUTE = 60_000;
const QUARTER_HOUR = 15 * MINUTE;

const formats = {};
const localDate = (at, timeZone) => (formats[timeZone] ??= new Intl.DateTimeFormat('sv', { timeZone })).format(at);

/** The session's first day and the one after it. Every zone's midnight falls on a quarter hour. */
function daysFrom(now, zone) {
    const date = localDate(now, zone);
    let midnight = now - (now % QUARTER_HOUR);
    while (localDate(midnight, zone) === date && midnight <= now + 240 * MINUTE) {
        midnight += QUARTER_HOUR;
    }
    return { dates: [date, localDate(midnight, zone)], untilMidnight: midnight - now };
}

/**
 * The session rules once more, as countdowns that follow the time that truly passes. It shares no code with the app.
 * `note` hears of each state that is hard to reach.
 */
export function createModel(note) {
    const days = {};
    const unlockedOn = {};
    let session = null;

    const today = () => session.dates[session.elapsed < session.untilMidnight ? 0 : 1];
    const dayOf = date => (days[`${session.account} ${date}`] ??= { focusMin: 0, sessionCount: 0, unlockMinUsed: 0 });

    function finish(counts) {
        const minutes = ms => (counts && session.mode !== 'chill' ? Math.round(ms / MINUTE) : 0);
        const afterMidnight = minutes(session.focused) - minutes(session.focusedByMidnight);
        dayOf(session.dates[0]).focusMin += minutes(session.focusedByMidnight);
        dayOf(today()).focusMin += afterMidnight;
        dayOf(today()).sessionCount++;
        note(afterMidnight > 0 && 'minutes after midnight', session.lifted > 0 && 'an end during a lift');
        session = null;
    }

    // Each gives the change that the rules allow now, or false.
    const moves = {
        start: ({ mode, minutes, account, now, zone, access }) =>
            !session &&
            (mode === 'chill' || access === 'approved') &&
            (() => {
                const counters = { elapsed: 0, lifted: 0, focused: 0, focusedByMidnight: 0, breaks: 0, unlockMin: 0 };
                session = { mode, account, left: minutes * MINUTE, ...counters, ...daysFrom(now, zone) };
            }),

        break({ minutes }) {
            const possible = session?.mode === 'focus' && session.lifted === 0;
            note(possible && ['a first break', 'a second break', 'a third break', 'a fourth break'][session.breaks]);
            const change = () => Object.assign(session, { breaks: session.breaks + 1, lifted: minutes * MINUTE });
            return possible && session.breaks < 3 && change;
        },

        resume: () => session?.mode === 'focus' && session.lifted > 0 && (() => (session.lifted = 0)),

        unlock: () =>
            session?.mode === 'sweat' &&
            (() => {
                const usedToday = unlockedOn[today()] ?? 0;
                if (session.unlockMin === 15 || usedToday === 30) {
                    return note(session.unlockMin === 15 ? 'the session cap' : 'the daily cap');
                }
                unlockedOn[today()] = usedToday + 5;
                dayOf(today()).unlockMinUsed += 5;
                session.unlockMin += 5;
                session.lifted += 5 * MINUTE;
            }),

        end() {
            note(session?.mode === 'lockin' && 'a try to leave Lock-in');
            return session !== null && session.mode !== 'lockin' && (() => finish(session.elapsed >= 10 * MINUTE));
        },
    };

    function pass(span) {
        if (!session) {
            return;
        }
        const spent = Math.min(span, session.left);
        const beforeMidnight = Math.min(spent, session.untilMidnight - session.elapsed);
        session.focused += Math.max(0, spent - session.lifted);
        session.focusedByMidnight += Math.max(0, beforeMidnight - session.lifted);
        session.lifted = Math.max(0, session.lifted - spent);
        session.elapsed += spent;
        session.left -= spent;
        if (session.left === 0) {
            finish(true);
        }
    }

    return { moves, pass, days, session: () => session };
}
