import fc from 'fast-check';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const between = (min, max) => fc.integer({ min, max });
const weighted = (...choices) => fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });

/** `at` counts the step's service calls. */
const at = weighted([4, between(0, 6)], [1, between(7, 20)]);
const named = fc.constantFrom('readShield', 'applyShield', 'removeShield', 'scheduleEnd', 'readAccess', 'storage', '/');
const mishap = weighted(
    [14, fc.constant(null)],
    [3, step('kill', { at })],
    [1, step('failure', { at })],
    [2, step('failure', { named })],
);

const span = weighted(
    [4, between(1, 6).map(minutes => minutes * MINUTE)],
    [4, between(1, 12 * MINUTE)],
    [1, between(1, 5 * HOUR)],
);
const zone = fc.constantFrom('Europe/Berlin', 'America/Havana', 'Asia/Kathmandu', 'Pacific/Kiritimati');

const takeBreak = step('break', { minutes: between(1, 5), mishap });
const unlock = step('unlock', { mishap });
const end = step('end', { mishap });
const switchAccount = step('switchAccount', { mishap });
/** Goes to the end of the lift, or else of the session, give or take a little. */
const deadline = step('deadline', { off: fc.constantFrom(0, -1, 6000), mishap });

const anything = weighted(
    [6, step('pass', { span, mishap })],
    [2, step('launch', { mishap })],
    [1, step('foreground', { mishap })],
    [2, step('kill')],
    [2, step('reboot', { span })],
    [3, step('clock', { shift: weighted([3, between(-2 * HOUR, 2 * HOUR)], [1, between(-2400 * HOUR, 2400 * HOUR)]) })],
    [1, step('zone', { zone })],
    [1, step('revoke', { mishap })],
    [3, step('grant', { mishap })],
    [1, step('start', { mode: fc.constant('chill'), minutes: fc.constant(5), mishap })],
    [3, fc.oneof(takeBreak, step('resume', { mishap }), unlock, end, switchAccount)],
);

/** Steps picked evenly would hardly ever reach a third break or a cap, so each session leans to its mode's own. */
const sessionIn = (mode, usualSteps) =>
    fc.tuple(
        weighted([1, fc.constant([])], [3, step('grant')]),
        step('start', {
            mode: fc.constant(mode),
            minutes: weighted([1, between(5, 20)], [3, between(21, 240)]),
            mishap,
        }),
        fc.array(weighted([2, anything], [3, usualSteps]), { maxLength: usualSteps === anything ? 4 : 8 }),
        weighted([3, end], [2, deadline], [1, switchAccount]),
    );

const session = weighted(
    [1, sessionIn('chill', anything)],
    [3, sessionIn('lockin', anything)],
    [
        3,
        sessionIn(
            'focus',
            fc.tuple(takeBreak, weighted([2, deadline], [2, step('resume', { mishap })], [1, anything])),
        ),
    ],
    [6, sessionIn('sweat', unlock)],
);

export const journeys = fc.noBias(
    fc.record(
        {
            platform: fc.constantFrom('android', 'ios'),
            // A morning, the nights on which Berlin's clocks change, and the last minutes of a year.
            at: fc.constantFrom(
                '2026-03-10T08:00+01:00',
                '2026-03-28T23:35+01:00',
                '2026-10-24T23:10+02:00',
                '2026-12-31T23:52:30+01:00',
            ),
            steps: fc.array(session, { minLength: 1, maxLength: 4 }).map(sessions => sessions.flat(3)),
        },
        { noNullPrototype: true },
    ),
);
