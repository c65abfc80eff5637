import * as notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Appearance, AppState, Linking } from 'react-native';
import * as keychain from 'react-native-keychain';
import { WebView } from 'react-native-webview';
import type { PhoneParts } from '../adapters/services';
import blocker from './NativeBlocker';
import clock from './NativeClock';
import device from './NativeDevice';
import liveActivity from './NativeLiveActivity';
import CameraView from './PoseCameraNativeComponent';

// Notifee warns unless something takes its background events; a tap only needs to open the app.
notifee.default.onBackgroundEvent(async () => {});

export const phoneParts: PhoneParts = {
    blocker,
    clock,
    device,
    liveActivity,
    notifee,
    keychain,
    storage: createAsyncStorage('store'),
    CameraView,
    WebView,
    Appearance,
    AppState,
    Linking,
};
