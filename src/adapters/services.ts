import type { ComponentType } from 'react';
import type { WebViewProps } from 'react-native-webview';
import type { Spec as BlockerSpec } from '../native/NativeBlocker';
import type { Spec as ClockSpec } from '../native/NativeClock';
import type { Spec as DeviceSpec } from '../native/NativeDevice';
import type { Spec as LiveActivitySpec } from '../native/NativeLiveActivity';
import type { NativeProps as CameraProps } from '../native/PoseCameraNativeComponent';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { Services } from '../services/Services';
import { createApi } from './api';
import { createBlocker } from './blocker';
import { createClock } from './clock';
import { createDevice, type SystemModules } from './device';
import { createActivityKitCard, createOngoingNotification } from './liveActivity';
import type { NotifeeLibrary } from './notifee';
import { createPageView } from './pageView';
import { createPoseCamera } from './poseCamera';
import { createReminders } from './reminders';
import { createSecureStore, type KeychainLibrary } from './secureStore';

/** Everything that exists only on a phone. */
export interface PhoneParts extends SystemModules {
    blocker: BlockerSpec;
    clock: ClockSpec;
    device: DeviceSpec;
    liveActivity: LiveActivitySpec | null;
    notifee: NotifeeLibrary;
    keychain: KeychainLibrary;
    storage: KeyValueStore;
    CameraView: ComponentType<CameraProps>;
    WebView: ComponentType<WebViewProps>;
}

export function createServices(parts: PhoneParts): Services {
    const { apiUrl, debug } = parts.device.buildSettings();
    if (!debug && !apiUrl.startsWith('https://')) {
        throw new Error('A release build needs an https:// address in HUSHWALL_API_URL.');
    }
    const clock = createClock(parts.clock);

    return {
        api: createApi(apiUrl, createSecureStore(parts.keychain)),
        blocker: createBlocker(parts.blocker, clock),
        clock,
        device: createDevice(parts.device, parts),
        liveActivity: parts.liveActivity
            ? createActivityKitCard(parts.liveActivity)
            : createOngoingNotification(parts.notifee, clock),
        poseCamera: createPoseCamera(parts.device, parts.CameraView),
        reminders: createReminders(parts.notifee),
        storage: parts.storage,
        PageView: createPageView(parts.WebView),
    };
}
