import { FIGURE_ASPECT, poseAt } from '../dev/movement';
import { JOINTS } from '../src/domain/pose';
import { createRepCounter } from '../src/domain/repCounter';

// A scene is a list of parts, each a length in milliseconds and the pose at each share of that length.
const REP_MS = { squat: 1800, jumpingJack: 900 };
const STANDING = poseAt('squat', 0);
const hold = (ms, points) => [ms, () => points];
const stand = (view = {}) => hold(700, poseAt('squat', 0, view));
const repeat = (count, ms, pose) => [count * ms, share => pose((share * count) % 1)];
const reps = (exercise, count, view = {}, ms = REP_MS[exercise]) =>
    repeat(count, ms, phase => poseAt(exercise, phase, view));
const set = (exercise, count, view = {}, ms = undefined) => [stand(view), reps(exercise, count, view, ms), stand(view)];
const wave = phase => Math.sin(Math.PI * phase) ** 2;

const yOf = (points, landmark) => points[landmark * 3 + 1];
const withY = (points, landmarks, y) => landmarks.reduce((all, landmark) => all.with(landmark * 3 + 1, y), points);
const both = joint => [joint, joint + 1];
const THIGH = yOf(STANDING, JOINTS.knee) - yOf(STANDING, JOINTS.hip);

function watch(exercise, scene, { fps = 30, noise = 0, dropped = 0, seed = 1 } = {}) {
    let state = seed;
    const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
    const count = createRepCounter(exercise);
    const results = [];
    let [at, start] = [0, 0];
    for (const [ms, pose] of scene) {
        for (; at < start + ms; at += 1000 / fps) {
            const points = pose((at - start) / ms).map(value => value + (random() - random()) * noise);
            if (random() >= dropped) {
                results.push(count({ at, aspect: FIGURE_ASPECT, points }));
            }
        }
        start += ms;
    }
    return results;
}

const total = (...given) => watch(...given).at(-1).reps;
const hints = scene =>
    watch('squat', scene)
        .map(({ framing }) => framing)
        .filter((framing, index, all) => framing !== all[index - 1]);

describe.each(['squat', 'jumpingJack'])('%s', exercise => {
    const furthest = poseAt(exercise, 0.5);

    describe.each([8, 15, 30])('at %i frames a second, with noise and dropped frames', fps => {
        test.each([{ scale: 1 }, { scale: 0.3 }, { scale: 1.3, side: true }])('counts 20 seen as %j', view => {
            const camera = { fps, noise: 0.008 * view.scale, dropped: 0.05, seed: fps };
            expect(total(exercise, set(exercise, 20, view), camera)).toBe(20);
        });
    });

    test('counts very slow reps', () => {
        expect(total(exercise, set(exercise, 3, {}, 15_000), { noise: 0.008 })).toBe(3);
    });

    test('counts neither half reps nor the other exercise', () => {
        expect(total(exercise, set(exercise, 5, { depth: 0.6 }))).toBe(0);
        expect(total(exercise, set(exercise === 'squat' ? 'jumpingJack' : 'squat', 5))).toBe(0);
    });

    test.each([
        [1.3, 0.4],
        [0.4, 1.3],
    ])('follows a walk from scale %f to %f between sets', (from, to) => {
        const walk = [1500, share => poseAt(exercise, 0, { scale: from + (to - from) * share })];
        const scene = [
            ...set(exercise, 4, { scale: from }),
            walk,
            reps(exercise, 4, { scale: to }),
            stand({ scale: to }),
        ];
        expect(total(exercise, scene)).toBe(8);
    });

    test('leaves out a rep whose first half it did not see', () => {
        const secondHalf = [900, share => poseAt(exercise, 0.5 + share / 2)];
        expect(total(exercise, [secondHalf, reps(exercise, 3), stand()])).toBe(3);
    });

    test('keeps a rep through a blink of the model, but not through an absence', () => {
        const unseenFor = ms => [stand(), hold(500, furthest), hold(ms, []), stand()];
        expect(total(exercise, unseenFor(300))).toBe(1);
        expect(total(exercise, unseenFor(5000))).toBe(0);
    });

    test('takes no notice of single wrong frames', () => {
        expect(total(exercise, [stand(), hold(34, furthest), stand()])).toBe(0);
        expect(total(exercise, [stand(), hold(800, furthest), hold(34, STANDING), hold(800, furthest), stand()])).toBe(
            1,
        );
    });
});

test('ignores a rep that comes within 0.4 s of the last', () => {
    expect(total('jumpingJack', set('jumpingJack', 2, {}, 330))).toBe(1);
    expect(total('jumpingJack', set('jumpingJack', 2, {}, 450))).toBe(2);
});

const bowed = share => withY(STANDING, both(JOINTS.shoulder), yOf(STANDING, JOINTS.shoulder) + THIGH * share);

test.each([
    ['tuck jumps', phase => withY(STANDING, both(JOINTS.knee), yOf(STANDING, JOINTS.knee) - THIGH * wave(phase))],
    ['lunges', phase => withY(poseAt('squat', phase), [JOINTS.knee], yOf(poseAt('squat', phase), JOINTS.hip) + THIGH)],
    ['bows', phase => bowed(wave(phase))],
    ['squats with the knees out of frame', phase => poseAt('squat', phase, { scale: 2 })],
])('counts no %s', (_, pose) => {
    expect(total('squat', [repeat(5, 2000, pose), hold(700, pose(0))])).toBe(0);
});

test('counts squats from the first after bending over the phone', () => {
    expect(total('squat', [hold(3000, bowed(0.7)), ...set('squat', 5)])).toBe(5);
});

test('bobbing at the bottom of a squat is one rep', () => {
    const bob = repeat(10, 1000, phase => poseAt('squat', 0.5, { depth: 1 - 0.4 * wave(phase) }));
    expect(total('squat', [stand(), bob, stand()])).toBe(1);
});

test('one arm makes no jumping jack, even with the other hidden', () => {
    const oneArm = phase =>
        withY(poseAt('jumpingJack', phase), [JOINTS.wrist], yOf(STANDING, JOINTS.wrist)).with(
            JOINTS.wrist * 3 + 2,
            0.1,
        );
    expect(total('jumpingJack', [repeat(5, 900, oneArm), stand()])).toBe(0);
});

test('counts jumping jacks whose hands leave the top of the frame', () => {
    const raised = phase =>
        poseAt('jumpingJack', phase).map((value, index) => (index % 3 === 1 ? value - 0.27 : value));
    expect(total('jumpingJack', [repeat(5, 900, raised)])).toBe(5);
});

describe('framing', () => {
    test('follows somebody who comes into view and steps back', () => {
        expect(hints([hold(700, []), stand({ scale: 4 }), stand({ scale: 2 }), stand()])).toEqual([
            'nobody',
            'stepBack',
            'good',
        ]);
    });

    test('does not flicker', () => {
        const unsteady = repeat(10, 400, phase => (phase < 0.5 ? STANDING : []));
        expect(hints([stand(), unsteady, hold(100, poseAt('squat', 0, { scale: 2 })), stand()])).toEqual(['good']);
    });
});
