import type { Exercise } from '../../src/domain/pose';
import { FIGURE_ASPECT, poseAt } from '../movement';

export const FRAME_MS = 50;
const FRAMES_PER_REP = 28;

export type Act = Exercise | 'stand' | 'tooClose' | 'leave';

/** The person in front of the stand-in camera. */
export function createFigure() {
    let act: Act = 'stand';
    let pace = 1;
    let framesLeft = 0;
    let at = 0;

    function nextFrame() {
        at += FRAME_MS;
        framesLeft = Math.max(0, framesLeft - 1);
        const phase = 1 - (framesLeft % FRAMES_PER_REP) / FRAMES_PER_REP;
        const points = poseAt(act === 'jumpingJack' ? act : 'squat', phase, { scale: act === 'tooClose' ? 2.2 : 1 });
        return { at, aspect: FIGURE_ASPECT, points: act === 'leave' ? [] : points };
    }

    return {
        /** A higher pace gives the same frames, with the same times on them, sooner. */
        perform(next: Act, options: { reps?: number; pace?: number } = {}) {
            act = next;
            pace = options.pace ?? 1;
            framesLeft = act === 'squat' || act === 'jumpingJack' ? (options.reps ?? 20) * FRAMES_PER_REP : 0;
        },
        isMoving: () => framesLeft > 0,
        nextFrames: () => Array.from({ length: framesLeft > 0 ? pace : 1 }, nextFrame),
    };
}
