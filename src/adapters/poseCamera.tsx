import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { Spec } from '../native/NativeDevice';
import type { NativeProps } from '../native/PoseCameraNativeComponent';
import type { PoseCamera } from '../services/PoseCamera';

export function createPoseCamera(device: Spec, CameraView: ComponentType<NativeProps>): PoseCamera {
    return {
        hasAccess: () => device.hasCameraAccess(),
        requestAccess: () => device.requestCameraAccess(),
        Preview: ({ onFrame, onFailure }) => (
            <CameraView
                style={StyleSheet.absoluteFill}
                onLandmarks={({ nativeEvent }) => onFrame(nativeEvent)}
                onFailure={({ nativeEvent }) => onFailure(nativeEvent.reason === 'noModel' ? 'noModel' : 'noCamera')}
            />
        ),
    };
}
