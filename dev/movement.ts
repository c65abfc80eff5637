import type { Exercise } from '../src/domain/pose';

export interface View {
    /** 1 shows the whole figure. From about 1.7 the knees are below the frame. */
    scale?: number;
    side?: boolean;
    /** How much of the movement is made: 1 is a full rep. */
    depth?: number;
}

/** Metres out from the body's middle, up from the floor and forwards. */
type Spot = readonly [out: number, up: number, ahead: number];

export const FIGURE_ASPECT = 3 / 4;

const FRAME_HEIGHT_M = 2.5;
/** Coming closer keeps the head in view and loses the legs, as with a phone on a shelf. */
const ZOOM_CENTRE = { up: 1.5, y: 0.34 };
const FAR_SIDE_VISIBILITY = 0.3;

const sin = (degrees: number) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees: number) => sin(degrees + 90);
const moved = (from: Spot, out: number, up: number, ahead: number): Spot => [
    from[0] + out,
    from[1] + up,
    from[2] + ahead,
];

/** One side of the body. `bend` is how far the squat has gone and `spread` how far the jack, each from 0 to 1. */
function halfBody(bend: number, spread: number) {
    const [shin, thigh, lean, stance] = [32 * bend, 100 * bend, 35 * bend, 3 + 16 * spread];
    const ankle: Spot = [0.09 + 0.84 * sin(stance), 0.08, 0];
    const knee = moved(ankle, 0.1 * bend - 0.42 * sin(stance), 0.42 * cos(shin) * cos(stance), 0.42 * sin(shin));
    const hip = moved(knee, 0.09 - knee[0], 0.42 * cos(thigh) * cos(stance), -0.42 * sin(thigh));
    const shoulder = moved(hip, 0.09, 0.52 * cos(lean), 0.52 * sin(lean));
    const nose = moved(shoulder, -shoulder[0], 0.18, 0.1);

    const [swing, reach] = [8 + 157 * spread, 85 * bend];
    const arm = (length: number, out = 0) =>
        moved(shoulder, length * sin(swing) + out, -length * cos(swing) * cos(reach), length * sin(reach));
    return {
        nose,
        eye: [0.015, 0.03, 0.045].map(out => moved(nose, out, 0.035, -0.02)),
        earToToe: [
            moved(nose, 0.075, 0.02, -0.1),
            moved(nose, 0.025, -0.035, -0.01),
            shoulder,
            arm(0.28),
            arm(0.54),
            arm(0.61, 0.02),
            arm(0.63),
            arm(0.59, -0.02),
            hip,
            knee,
            ankle,
            moved(ankle, -0.01, -0.06, -0.05),
            moved(ankle, 0.04, -0.08, 0.15),
        ],
    };
}

/** The landmarks of a figure at `phase` of one rep, in MediaPipe's order: standing at 0 and 1, furthest at 0.5. */
export function poseAt(exercise: Exercise, phase: number, { scale = 1, side = false, depth = 1 }: View = {}): number[] {
    const effort = (depth * (1 - cos(360 * phase))) / 2;
    const { nose, eye, earToToe } = exercise === 'squat' ? halfBody(effort, 0) : halfBody(0, effort);
    const perMetre = scale / FRAME_HEIGHT_M;
    const project = ([out, up, ahead]: Spot, visibility: number) => [
        0.5 + ((side ? ahead + 0.15 * out : out) * perMetre) / FIGURE_ASPECT,
        ZOOM_CENTRE.y + (ZOOM_CENTRE.up - up) * perMetre,
        visibility,
    ];
    const left = (spot: Spot) => project(spot, 1);
    const right = ([out, up, ahead]: Spot) => project([-out, up, ahead], side ? FAR_SIDE_VISIBILITY : 1);
    return [
        ...left(nose),
        ...eye.flatMap(left),
        ...eye.flatMap(right),
        ...earToToe.flatMap(spot => [...left(spot), ...right(spot)]),
    ];
}
