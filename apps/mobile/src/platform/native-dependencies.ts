import { databaseAdapterOptions, systemClock } from '@messenger/client';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { Appearance } from 'react-native';
import { bundledStickerStore } from '../features/stickers/bundled-sticker-store';
import { nativeAddressBook } from './address-book';
import type { AppDependencies } from './app-dependencies';
import { createNativeBackgroundWork } from './background-work';
import { compressVideo } from './compress-video';
import { nativeAudio } from './device-audio';
import { nativeCamera } from './device-camera';
import { createNativeNotifications } from './device-notifications';
import { createNativeSecurity } from './device-security';
import { observeForeground, observeNetwork } from './device-state';
import { createEncryptedStore } from './encrypted-store';
import { nativeIncomingShare } from './incoming-share';
import { nativeMediaExporter } from './media-exporter';
import { systemMediaPicker } from './media-picker';
import { nativeMediaProcessor } from './media-processor';
import { createNativeCallTransport } from './native-call-transport';
import { nativeFiles } from './native-files';
import { showToast } from './native-toast';
import { getServerUrl } from './server-url';
import { NativeSystemCallUi } from './system-call-ui';

export function createNativeDependencies(): AppDependencies {
  const isForeground = observeForeground();
  return {
    serverUrl: getServerUrl(),
    deviceKind: Device.deviceType === Device.DeviceType.DESKTOP ? 'desktop' : 'phone',
    deviceName: Device.modelName ?? 'Phone',
    clock: systemClock,
    keyValueStore: createEncryptedStore(),
    databaseAdapter: new SQLiteAdapter({ ...databaseAdapterOptions, dbName: 'messenger', jsi: false }),
    hasNetwork: observeNetwork(),
    isForeground,
    callTransport: createNativeCallTransport(),
    systemCallUi: new NativeSystemCallUi(isForeground),
    files: nativeFiles,
    compressVideo,
    createUuid: randomUUID,
    reportError: console.error,
    addressBook: nativeAddressBook,
    audio: nativeAudio,
    camera: nativeCamera,
    incomingShare: nativeIncomingShare,
    mediaPicker: systemMediaPicker,
    mediaProcessor: nativeMediaProcessor,
    mediaExporter: nativeMediaExporter,
    stickerStore: bundledStickerStore,
    backgroundWork: createNativeBackgroundWork(),
    notifications: createNativeNotifications(),
    security: createNativeSecurity(),
    setNativeColorScheme: Appearance.setColorScheme,
    showToast,
  };
}
