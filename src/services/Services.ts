import type { ComponentType } from 'react';
import type { Api } from './Api';
import type { Blocker } from './Blocker';
import type { Clock } from './Clock';
import type { Device } from './Device';
import type { KeyValueStore } from './KeyValueStore';
import type { LiveActivity } from './LiveActivity';
import type { PoseCamera } from './PoseCamera';
import type { PushChannel } from './PushChannel';
import type { Reminders } from './Reminders';

export interface PageViewProps {
    title: string;
    html: string;
}

export interface Services {
    api: Api;
    blocker: Blocker;
    clock: Clock;
    device: Device;
    liveActivity: LiveActivity;
    poseCamera: PoseCamera;
    reminders: Reminders;
    storage: KeyValueStore;
    /** Shows a bundled page and goes nowhere else. */
    PageView: ComponentType<PageViewProps>;
    push?: PushChannel;
}
