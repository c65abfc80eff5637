export type Exercise = 'squat' | 'jumpingJack';

export interface PoseFrame {
    /** Milliseconds on a clock that only goes forward. */
    at: number;
    /** The frame's width over its height. */
    aspect: number;
    /** x, y and visibility for each of MediaPipe's 33 landmarks; y grows downwards. Empty if nobody is seen. */
    points: readonly number[];
}
