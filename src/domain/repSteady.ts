/**
 * Follows a value, but leaves the one it holds only after `holdMs` without seeing it.
 * It goes by time and not by frames, so one frame of a slow camera can be enough.
 */
export function createSteady<Value>(holdMs: number): (value: Value, at: number) => Value {
    let held: Value;
    let seenAt = -Infinity;
    return (value, at) => {
        if (value === held || at - seenAt >= holdMs) {
            held = value;
            seenAt = at;
        }
        return held;
    };
}
