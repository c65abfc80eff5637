import { JOINTS, NOSE, type PoseFrame } from './pose';

/** What the rules need of one frame. Everything is in frame heights, and y grows downwards. */
export interface Body {
    noseY: number;
    shoulderY: number;
    hipY: number;
    higherWristY: number;
    lowerWristY: number;
    torso: number;
    /** Degrees between the torso and upright. */
    lean: number;
    /** Null while the knees can't be seen. */
    legs: Legs | null;
}

export interface Legs {
    kneeY: number;
    /** How far the hips are above the knees. */
    hipHeight: number;
    /** The same for the straighter leg alone, even if the model only guesses at it. */
    straighterHipHeight: number;
}

interface Point {
    x: number;
    y: number;
    visibility: number;
}

type Pair = readonly [Point, Point];

const MIN_VISIBILITY = 0.5;
/** The model still places a joint well this far past the frame's edge. */
export const EDGE_MARGIN = 0.05;
/** Shoulders closer together than this share of the torso are seen from the side. */
const SIDE_ON_WIDTH = 0.45;

const isSeen = ({ y, visibility }: Point) => visibility >= MIN_VISIBILITY && y <= 1 + EDGE_MARGIN;
const middle = (pair: Pair, axis: 'x' | 'y') => (pair[0][axis] + pair[1][axis]) / 2;

/** Null unless a torso is in view. */
export function bodyIn({ points, aspect }: PoseFrame): Body | null {
    const point = (index: number): Point => ({
        x: (points[index * 3] ?? 0) * aspect,
        y: points[index * 3 + 1] ?? 0,
        visibility: points[index * 3 + 2] ?? 0,
    });
    const pair = (left: number): Pair => [point(left), point(left + 1)];

    const shoulders = pair(JOINTS.shoulder);
    const hips = pair(JOINTS.hip);
    const shoulderY = middle(shoulders, 'y');
    const hipY = middle(hips, 'y');
    const sideways = Math.abs(middle(shoulders, 'x') - middle(hips, 'x'));
    const torso = Math.hypot(sideways, hipY - shoulderY);
    if (!(torso > 0 && shoulders.some(isSeen) && hips.some(isSeen))) {
        return null;
    }

    // From the side the near limb hides the far one and speaks for both. From the front it may not.
    const isSideOn = Math.abs(shoulders[0].x - shoulders[1].x) < SIDE_ON_WIDTH * torso;
    const trusted = (limbs: Pair): Pair => {
        const near = isSideOn && !limbs.every(isSeen) && limbs.find(isSeen);
        return near ? [near, near] : limbs;
    };
    const wrists = trusted(pair(JOINTS.wrist));
    const knees = pair(JOINTS.knee);
    const kneeY = middle(trusted(knees), 'y');
    const straighterHipHeight = Math.max(knees[0].y, knees[1].y) - hipY;
    return {
        noseY: point(NOSE).y,
        shoulderY,
        hipY,
        higherWristY: Math.min(wrists[0].y, wrists[1].y),
        lowerWristY: Math.max(wrists[0].y, wrists[1].y),
        torso,
        lean: (Math.atan2(sideways, hipY - shoulderY) * 180) / Math.PI,
        legs: knees.some(isSeen) ? { kneeY, hipHeight: kneeY - hipY, straighterHipHeight } : null,
    };
}
