import type { Exercise } from './pose';
import type { Body, Legs } from './repBody';
import { createSteady } from './repSteady';

/** Follows one exercise, and answers true on the frame that completes a rep. */
export type RepRule = (body: Body, at: number) => boolean;

/** The hip landmark stays above the knee's in a full squat, by up to this share of its standing height. */
const DEPTH_TOLERANCE = 0.2;
/** Raising the knees also brings them level with the hips, so the hips must travel this share of that height. */
const MIN_HIP_TRAVEL = 0.5;
/** Shares of the standing height at which the body counts as up again, and as down. */
const RISEN = 0.75;
const LOWERED = 0.5;
const MAX_STANDING_LEAN = 30;
/** Beyond this the body is lying or in a plank. */
const MAX_LEAN = 75;
/** In a lunge or a knee raise one thigh keeps more than this share of its standing height. */
const MAX_STRAIGHTER_LEG = 0.6;
/** Hip-to-knee height over torso length for anybody who stands, with the camera anywhere from floor to head height. */
const STANDING_STRETCH = { min: 0.4, max: 1.1 };
/** A person's stretch is forgotten slowly, so that neither a slow descent nor half a rise passes for standing. */
const LEARN_MS = 1000;
const FORGET_MS = 2000;
const FORGET_WHILE_LOW_MS = 10_000;
/** Longer than one frame of the slowest camera, and shorter than any real squat or stand. */
const SQUAT_HOLD_MS = 130;
/** The time to straighten up fully. After it, walking closer can't make a shallow squat look deep. */
const STRAIGHTEN_MS = 1500;

/** Gives the stretch that this person shows when standing, which stays the same at any distance. */
function createStandingStretch() {
    let standing: number | undefined;
    let lastAt = 0;
    return (stretch: number, isUpright: boolean, forgetMs: number, at: number) => {
        if (isUpright && stretch >= STANDING_STRETCH.min) {
            const shown = Math.min(stretch, STANDING_STRETCH.max);
            standing ??= shown;
            standing += (shown - standing) * Math.min(1, (at - lastAt) / (shown > standing ? LEARN_MS : forgetMs));
        }
        lastAt = at;
        return standing;
    };
}

interface Bottom {
    legs: Legs;
    hipY: number;
}

const wasFullSquat = ({ legs, hipY }: Bottom, standingHeight: number, standingHipY: number) =>
    legs.hipHeight < DEPTH_TOLERANCE * standingHeight &&
    legs.straighterHipHeight < MAX_STRAIGHTER_LEG * standingHeight &&
    hipY - standingHipY > MIN_HIP_TRAVEL * standingHeight;

/** The lowest point is judged against the stand that follows it, so moving between reps changes nothing. */
function createSquatRule(): RepRule {
    const standingStretch = createStandingStretch();
    const steadyLow = createSteady<boolean>(SQUAT_HOLD_MS);
    let isLow = false;
    let lowAt = -Infinity;
    let bottom: Bottom | null = null;

    return ({ legs, hipY, torso, lean }, at) => {
        if (!legs) {
            return false;
        }
        const { hipHeight } = legs;
        const isUpright = lean <= MAX_STANDING_LEAN;
        const standing = standingStretch(hipHeight / torso, isUpright, isLow ? FORGET_WHILE_LOW_MS : FORGET_MS, at);
        if (standing === undefined) {
            return false;
        }
        const risen = hipHeight / torso / standing;
        const looksLow = isLow ? risen < RISEN || !isUpright : risen < LOWERED;
        isLow = steadyLow(looksLow, at);
        if (isLow) {
            lowAt = at;
        }
        if (looksLow) {
            if (lean <= MAX_LEAN && hipHeight < (bottom?.legs.hipHeight ?? Infinity)) {
                bottom = { legs, hipY };
            }
        } else if (at - lowAt > STRAIGHTEN_MS) {
            bottom = null;
        }
        const isRep = !looksLow && !isLow && bottom !== null && wasFullSquat(bottom, hipHeight, hipY);
        if (isRep) {
            bottom = null;
            lowAt = -Infinity;
        }
        return isRep;
    };
}

/** Wrists are above the head from this share of the torso above the nose. */
const ABOVE_NOSE = 0.1;
/** The model drops a wrist for a frame or two; no arm comes down and goes back up this fast. */
const JACK_HOLD_MS = 90;

function createJackRule(): RepRule {
    const steadyRaised = createSteady<boolean>(JACK_HOLD_MS);
    let hasStartedLow = false;
    let wasRaised = false;
    let wasOverhead = false;

    return ({ noseY, shoulderY, higherWristY, lowerWristY, torso, lean }, at) => {
        const isOverhead = lean <= MAX_LEAN && lowerWristY < Math.min(noseY, shoulderY) - ABOVE_NOSE * torso;
        const looksRaised = higherWristY <= shoulderY;
        const isRaised = steadyRaised(looksRaised, at);
        const isRep = wasRaised && !isRaised && wasOverhead;
        hasStartedLow ||= !isOverhead;
        wasOverhead = (looksRaised || isRaised) && (wasOverhead || (isOverhead && hasStartedLow));
        wasRaised = isRaised;
        return isRep;
    };
}

export const createRepRule = (exercise: Exercise): RepRule =>
    exercise === 'squat' ? createSquatRule() : createJackRule();
