import type { Exercise } from './pose';
import type { Body } from './repBody';
import { createSteady } from './repSteady';

/** Follows one exercise, and answers true on the frame that completes a rep. */
export type RepRule = (body: Body, at: number) => boolean;

/** The hip landmark stays above the knee's in a full squat, by up to this share of its standing height. */
const DEPTH_TOLERANCE = 0.2;
/** Raising the knees also brings them level with the hips, so the hips must travel this share of that height. */
const MIN_HIP_TRAVEL = 0.5;
const RISEN = 0.75;
const LOWERED = 0.5;
const MAX_STANDING_LEAN = 30;
/** Beyond this the body is lying or in a plank. */
const MAX_LEAN = 75;
/** In a lunge one thigh stays upright: its knee is lower by more than this share of the torso. */
const MAX_KNEE_OFFSET = 0.4;
/** Hip-to-knee height over torso length for anybody who stands, with the camera anywhere from floor to head height. */
const STANDING_STRETCH = { min: 0.4, max: 1.2 };
/** A person's own stretch is learnt quickly and forgotten slowly, so that a slow descent doesn't pass for standing. */
const LEARN_MS = 200;
const FORGET_MS = 2000;
/** Longer than one frame of the slowest camera, and shorter than any real squat or stand. */
const SQUAT_HOLD_MS = 130;
/** The time to straighten up fully. After it, walking closer can't make a shallow squat look deep. */
const STRAIGHTEN_MS = 1500;

/** Gives the stretch that this person shows when standing, which stays the same at any distance. */
function createStandingStretch() {
    let standing: number | undefined;
    let lastAt = 0;
    return (stretch: number, isUpright: boolean, at: number) => {
        if (isUpright && stretch >= STANDING_STRETCH.min) {
            const shown = Math.min(stretch, STANDING_STRETCH.max);
            standing ??= shown;
            standing += (shown - standing) * Math.min(1, (at - lastAt) / (shown > standing ? LEARN_MS : FORGET_MS));
        }
        lastAt = at;
        return standing;
    };
}

/** The lowest point is judged against the stand that follows it, so moving between reps changes nothing. */
function createSquatRule(): RepRule {
    const standingStretch = createStandingStretch();
    const steadyLow = createSteady<boolean>(SQUAT_HOLD_MS);
    let isLow = false;
    let lowAt = -Infinity;
    let bottom: { hipHeight: number; hipY: number } | null = null;

    return ({ legs, hipY, torso, lean }, at) => {
        if (!legs) {
            return false;
        }
        const { hipHeight, straighterHipHeight } = legs;
        const isUpright = lean <= MAX_STANDING_LEAN;
        const standing = standingStretch(hipHeight / torso, isUpright, at);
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
            const isSquatting = lean <= MAX_LEAN && straighterHipHeight - hipHeight <= MAX_KNEE_OFFSET * torso;
            if (isSquatting && hipHeight < (bottom?.hipHeight ?? Infinity)) {
                bottom = { hipHeight, hipY };
            }
        } else if (at - lowAt > STRAIGHTEN_MS) {
            bottom = null;
        }
        if (looksLow || isLow || !bottom) {
            return false;
        }
        const isRep = bottom.hipHeight < DEPTH_TOLERANCE * hipHeight && bottom.hipY - hipY > MIN_HIP_TRAVEL * hipHeight;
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
