import * as api from '../../common/api';

export const ANA = 'ana@example.org';
export const BEN = 'ben@example.org';
export const CODE = '123456';

export const refusal = (status, code) => ({ status, data: { code, message: code } });
const ok = (data = {}) => ({ status: 200, data });

const BODIES = {
    'put /me': api.accountChangesSchema,
    'put /stats/day': api.dayStatSchema,
    'post /summaries/generate': api.generateRequestSchema,
};

export const dayOf = (date, focusMin, goalMin = 30) => ({
    date,
    focusMin,
    goalMin,
    goalMet: focusMin >= goalMin,
    sessionCount: 1,
    sessionsCompleted: 1,
    tasksDone: 0,
    unlockMinUsed: 0,
    modeMin: { chill: 0, focus: focusMin, lockin: 0, sweat: 0 },
    updatedAt: `${date}T06:00:00.000Z`,
});

/** That many days in a row, the last of them on `lastDate`. */
export const daysUpTo = (lastDate, length, focusMin = 30) =>
    Array.from({ length }, (_, index) =>
        dayOf(new Date(Date.parse(lastDate) - index * 86_400_000).toISOString().slice(0, 10), focusMin),
    ).reverse();

const newUser = (id, email) => ({
    profile: {
        id,
        authSubject: id,
        email,
        displayName: '',
        createdAt: '2026-01-01T00:00:00.000Z',
        theme: 'system',
        notificationsOn: true,
    },
    settings: { dailyGoalMin: 120, reminderTime: '09:00', screenTimeAuth: 'notDetermined', timezone: 'UTC' },
    streak: { current: 0, best: 0, lastMetDate: null },
    milestones: [],
    days: {},
    summaries: {},
});

const accountOf = ({ profile, settings, streak, milestones, days }, since = '') => ({
    profile,
    settings,
    streak,
    milestones,
    days: Object.values(days).filter(day => day.date >= since),
});

/** The backend without a socket or a clock, so that a test decides when each thing happens. */
export function createServer() {
    const users = new Map();
    const logins = new Map();
    let userCount = 0;
    let loginCount = 0;

    function user(email = ANA) {
        users.set(email, users.get(email) ?? newUser(`user-${++userCount}`, email));
        return users.get(email);
    }

    const openRoutes = {
        'post /auth/signin'({ email, code }) {
            if (code !== CODE) {
                return code ? refusal(400, 'wrong_code') : ok();
            }
            const token = `token-${++loginCount}`;
            logins.set(token, user(email));
            return ok({ accessToken: token, refreshToken: token, account: accountOf(user(email)) });
        },
        'post /auth/refresh': () => refusal(401, 'unauthorized'),
        'post /auth/signout': ({ refreshToken }) => ok(logins.delete(refreshToken)),
    };

    const routes = {
        'get /me': (caller, { since }) => ok(accountOf(caller, since)),
        'delete /me': caller => ok(users.delete(caller.profile.email)),
        'put /me'(caller, { profile, settings, ...progress }) {
            Object.assign(caller, progress, {
                profile: { ...caller.profile, ...profile },
                settings: { ...caller.settings, ...settings },
            });
            return ok();
        },
        'put /stats/day'({ days }, day) {
            const [winner] = [day, days[day.date] ?? day].sort(
                (a, b) => b.focusMin - a.focusMin || Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
            );
            return ok((days[day.date] = winner));
        },
        'get /summaries'(caller, { before = '9999' }) {
            const weeks = Object.keys(caller.summaries).filter(week => week < before);
            const page = weeks.sort().reverse().slice(0, 12);
            return ok({ summaries: page.map(week => caller.summaries[week]), hasMore: weeks.length > 12 });
        },
        'post /summaries/generate'({ summaries }, { weekStart }) {
            const earlier = summaries[weekStart] ?? { weekStart, markdown: '', generatedAt: null, inputHash: '' };
            return ok((summaries[weekStart] = { ...earlier, status: 'pending' }));
        },
    };

    const server = {
        user,
        users,
        logins,
        online: true,
        /** Replies that take the place of a route's own. */
        canned: {},
        requests: [],
        addDays: (days, email = ANA) => days.forEach(day => (user(email).days[day.date] = day)),

        answer(route, input, token) {
            const caller = logins.get(token);
            server.requests.push({ route, input, email: caller?.profile.email });
            if (server.canned[route] || openRoutes[route]) {
                return server.canned[route] ?? openRoutes[route](input);
            }
            if (!caller || users.get(caller.profile.email) !== caller) {
                return refusal(401, caller ? 'account_deleted' : 'unauthorized');
            }
            const invalid = BODIES[route]?.safeParse(input).error;
            return invalid ? refusal(400, 'invalid_request') : routes[route](caller, input);
        },
    };
    return server;
}
