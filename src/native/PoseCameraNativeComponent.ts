import { codegenNativeComponent, type CodegenTypes, type HostComponent, type ViewProps } from 'react-native';

export type LandmarksEvent = Readonly<{
    /** Milliseconds on a clock that only goes forward. */
    at: CodegenTypes.Double;
    /** The upright frame's width over its height. */
    aspect: CodegenTypes.Double;
    /** x, y and visibility for each of the 33 landmarks, as fractions of the upright frame. Empty if nobody is seen. */
    points: CodegenTypes.Double[];
}>;

export type FailureEvent = Readonly<{
    /** `noCamera` or `noModel`. */
    reason: string;
}>;

/** Shows the front camera. It runs only while the view is attached to a window and the app is in front. */
export interface NativeProps extends ViewProps {
    onLandmarks?: CodegenTypes.DirectEventHandler<LandmarksEvent>;
    onFailure?: CodegenTypes.DirectEventHandler<FailureEvent>;
}

export default codegenNativeComponent<NativeProps>('HushwallPoseCamera') as HostComponent<NativeProps>;
