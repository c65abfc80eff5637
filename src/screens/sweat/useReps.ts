import { useState } from 'react';
import type { Exercise, PoseFrame } from '../../domain/pose';
import { createRepCounter, type Framing } from '../../domain/repCounter';
import { REPS_PER_SET } from '../../domain/unlocks';

const tallyFor = (exercise: Exercise) => ({ count: createRepCounter(exercise), sets: 0 });

/** Counts towards the next set. Each exercise keeps its own count, and a frame that changes nothing renders nothing. */
export function useReps(exercise: Exercise, onSet: (exercise: Exercise) => void) {
    const [tallies] = useState(() => ({ squat: tallyFor('squat'), jumpingJack: tallyFor('jumpingJack') }));
    const [reps, setReps] = useState({ squat: 0, jumpingJack: 0 });
    const [framing, setFraming] = useState<Framing>('nobody');

    function onFrame(frame: PoseFrame) {
        const tally = tallies[exercise];
        const seen = tally.count(frame);
        setFraming(seen.framing);
        if (seen.reps !== reps[exercise]) {
            setReps({ ...reps, [exercise]: seen.reps });
        }
        if (seen.reps >= (tally.sets + 1) * REPS_PER_SET) {
            tally.sets++;
            onSet(exercise);
        }
    }

    return { reps: reps[exercise] % REPS_PER_SET, framing, onFrame };
}
