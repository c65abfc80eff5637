import type { ComponentType } from 'react';
import type { PoseFrame } from '../domain/pose';

export type CameraFailure = 'noCamera' | 'noModel';

export interface PosePreviewProps {
    onFrame(frame: PoseFrame): void;
    onFailure(reason: CameraFailure): void;
}

export interface PoseCamera {
    hasAccess(): Promise<boolean>;
    requestAccess(): Promise<boolean>;
    /** Fills its parent. The camera runs while this is mounted. */
    Preview: ComponentType<PosePreviewProps>;
}
