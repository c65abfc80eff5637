import './support/releaseBuilds';
import fc from 'fast-check';
import { journeys } from './support/journeys';
import { ACTIONS, travel } from './support/travel';

const numRuns = Number(process.env.PROPERTY_RUNS ?? 1000);
const seed = Number(process.env.PROPERTY_SEED ?? 1);

const HARD_TO_REACH = [
    'a third break',
    'a fourth break',
    'the session cap',
    'the daily cap',
    'minutes after midnight',
    'an end during a lift',
    'a try to leave Lock-in',
    'access back in a session',
    ...Object.keys(ACTIONS).flatMap(move =>
        ['kill before', 'kill after', 'failure before', 'failure after'].map(when => `a ${when} the write of ${move}`),
    ),
];

test(
    'whatever happens to the phone, the shield, the limits and the minutes follow the rules',
    async () => {
        const runsThatReached = Object.fromEntries(HARD_TO_REACH.map(state => [state, 0]));
        const property = fc.asyncProperty(journeys, async journey => {
            const reached = [];
            await travel(journey, (...states) => reached.push(...states));
            HARD_TO_REACH.filter(state => reached.includes(state)).forEach(state => runsThatReached[state]++);
        });
        await fc.assert(property, { numRuns, seed });

        const tooRare = HARD_TO_REACH.filter(state => runsThatReached[state] < Math.floor(numRuns / 1000));
        expect(tooRare).toEqual([]);
    },
    60_000 + numRuns * 1000,
);
