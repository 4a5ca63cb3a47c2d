import { FakeCallTransport, FakeSystemCallUi } from '@messenger/client/test/support/fake-calls';
import { bundledStickerStore } from '../../src/features/stickers/bundled-sticker-store';
import { createFakeBackgroundWork } from './fake-background-work';
import { createFakeMediaExporter } from './fake-media-exporter';
import {
  createFakeIncomingShare,
  createFakeMediaPicker,
  createFakeMediaProcessor,
} from './fake-media-sources';
import { createFakeNotifications } from './fake-notifications';
import { createFakeAudio, createFakeCamera } from './fake-recording';
import { createFakeSecurity } from './fake-security';

/** The device services of AppDependencies. A test sets their state before the launch, and inspects it afterwards. */
export function createFakeDependencies() {
  const toasts: string[] = [];
  const addressBook = {
    /** null is a denied permission. */
    entries: [],
    readEntries: async () => addressBook.entries,
  };
  return {
    toasts,
    showToast: (text) => toasts.push(text),
    addressBook,
    callTransport: new FakeCallTransport(),
    systemCallUi: new FakeSystemCallUi(),
    audio: createFakeAudio(),
    camera: createFakeCamera(),
    backgroundWork: createFakeBackgroundWork(),
    notifications: createFakeNotifications(),
    security: createFakeSecurity(),
    setNativeColorScheme: jest.fn(),
    mediaExporter: createFakeMediaExporter(),
    incomingShare: createFakeIncomingShare(),
    mediaPicker: createFakeMediaPicker(),
    mediaProcessor: createFakeMediaProcessor(),
    stickerStore: bundledStickerStore,
  };
}
