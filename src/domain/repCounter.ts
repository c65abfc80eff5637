import type { Exercise, PoseFrame } from './pose';
import { bodyIn, EDGE_MARGIN, type Body } from './repBody';
import { createRepRule } from './repRules';
import { createSteady } from './repSteady';

export type Framing = 'good' | 'stepBack' | 'nobody';

export interface RepCount {
    reps: number;
    framing: Framing;
}

const MIN_REP_GAP_MS = 400;
const FRAMING_HOLD_MS = 500;
/** After this long out of sight, whoever comes back starts a new rep. */
const ABSENCE_MS = 2000;

function framingOf({ points }: PoseFrame, body: Body | null): Framing {
    if (points.length === 0) {
        return 'nobody';
    }
    // Knees sink in a squat, so they need some room below them.
    return body?.legs && body.legs.kneeY <= 1 - EDGE_MARGIN ? 'good' : 'stepBack';
}

/** Feed the result every frame. It answers with the running total and a framing hint that doesn't flicker. */
export function createRepCounter(exercise: Exercise): (frame: PoseFrame) => RepCount {
    const steadyFraming = createSteady<Framing>(FRAMING_HOLD_MS);
    let completesRep = createRepRule(exercise);
    let reps = 0;
    let countedAt = -Infinity;
    let seenAt = Infinity;

    return frame => {
        const { at } = frame;
        const body = bodyIn(frame);
        if (body) {
            if (at - seenAt > ABSENCE_MS) {
                completesRep = createRepRule(exercise);
            }
            seenAt = at;
            if (completesRep(body, at) && at - countedAt >= MIN_REP_GAP_MS) {
                reps++;
                countedAt = at;
            }
        }
        return { reps, framing: steadyFraming(framingOf(frame, body), at) };
    };
}
