import '@expo/metro-runtime';
import './preview.css';
import { databaseAdapterOptions, systemClock } from '@messenger/client';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { randomUUID } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';
import { observeForeground, observeNetwork } from '../src/platform/device-state';
import { systemMediaPicker } from '../src/platform/media-picker';
import { getServerUrl } from '../src/platform/server-url';
import { startApp } from '../src/shell/start-app';
import { browserCallTransport, browserCallUi } from './browser-calls';
import { browserFiles } from './browser-files';
import { browserMediaExporter } from './browser-media-exporter';
import { browserMediaProcessor } from './browser-media-processor';
import { browserNotifications } from './browser-notifications';
import { browserAudio, browserCamera } from './browser-recording';
import { browserSecurity } from './browser-security';
import { showBrowserToast } from './browser-toast';
import { enableVideoStreaming } from './browser-video-streaming';
import { fakeStickerStore } from './fake-sticker-store';
import { sampleAddressBook } from './sample-address-book';

// The browser tests store the address of their own server.
const serverUrl = localStorage.getItem('serverUrl') ?? getServerUrl();
const keyValueStore = createMMKV({ id: 'messenger' });

enableVideoStreaming({ serverUrl, keyValueStore });

startApp({
  serverUrl,
  deviceKind: 'desktop',
  deviceName: 'Browser preview',
  clock: systemClock,
  keyValueStore,
  // On a first visit this adapter resets the database while its own read is still open. LokiJS can then log that
  // the deletion is blocked, and completes it anyway.
  databaseAdapter: new LokiJSAdapter({
    ...databaseAdapterOptions,
    dbName: 'messenger',
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: { autosaveInterval: 100 },
  }),
  hasNetwork: observeNetwork(),
  isForeground: observeForeground(),
  files: browserFiles,
  compressVideo: (uri) => Promise.resolve(uri),
  createUuid: randomUUID,
  reportError: console.error,
  addressBook: sampleAddressBook,
  callTransport: browserCallTransport,
  systemCallUi: browserCallUi,
  audio: browserAudio,
  camera: browserCamera,
  incomingShare: { getItemCount: () => 0, readItems: () => Promise.resolve([]), clearItems: () => undefined },
  mediaPicker: systemMediaPicker,
  mediaProcessor: browserMediaProcessor,
  mediaExporter: browserMediaExporter,
  stickerStore: fakeStickerStore,
  backgroundWork: { setUploadServiceActive: () => undefined, registerFlushTask: () => Promise.resolve() },
  notifications: browserNotifications,
  security: browserSecurity,
  setNativeColorScheme: (colorScheme) => document.body.style.setProperty('color-scheme', colorScheme),
  showToast: showBrowserToast,
});
