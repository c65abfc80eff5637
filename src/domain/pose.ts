export type Exercise = 'squat' | 'jumpingJack';

export interface PoseFrame {
    /** Milliseconds on a clock that only goes forward. */
    at: number;
    /** The frame's width over its height. */
    aspect: number;
    /** x, y and visibility for each of MediaPipe's 33 landmarks; y grows downwards. Empty if nobody is seen. */
    points: readonly number[];
}

export const NOSE = 0;

/** MediaPipe's landmark for each joint of the left side. The right side's is the next one. */
export const JOINTS = { shoulder: 11, wrist: 15, hip: 23, knee: 25, ankle: 27 } as const;
