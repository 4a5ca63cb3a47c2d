import type { CallDependencies, ClientDependencies } from '@messenger/client';
import type { ColorSchemeName } from 'react-native';
import type { StickerStore } from '../features/stickers/sticker-store';
import type { AddressBook } from './address-book';
import type { BackgroundWork } from './background-work';
import type { DeviceAudio } from './device-audio';
import type { DeviceCamera } from './device-camera';
import type { DeviceNotifications } from './device-notifications';
import type { DeviceSecurity } from './device-security';
import type { IncomingShare } from './incoming-share';
import type { MediaExporter } from './media-exporter';
import type { MediaPicker } from './media-picker';
import type { MediaProcessor } from './media-processor';

export type ToastKind = 'success' | 'error';

/** The parts of the device that the preview and the tests replace. Every other library is imported directly. */
export interface AppDependencies extends CallDependencies, ClientDependencies {
  addressBook: AddressBook;
  audio: DeviceAudio;
  camera: DeviceCamera;
  incomingShare: IncomingShare;
  mediaPicker: MediaPicker;
  mediaProcessor: MediaProcessor;
  mediaExporter: MediaExporter;
  stickerStore: StickerStore;
  backgroundWork: BackgroundWork;
  notifications: DeviceNotifications;
  security: DeviceSecurity;
  setNativeColorScheme: (colorScheme: ColorSchemeName) => void;
  showToast: (text: string, kind: ToastKind) => void;
}
