import { setImageAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export interface ExportedFile {
  uri: string;
  mimeType: string;
  fileName?: string;
}

/** Passes a local file to other apps. */
export interface MediaExporter {
  shareFile: (file: ExportedFile) => Promise<void>;
  openFile: (file: ExportedFile) => Promise<void>;
  copyImage: (file: ExportedFile) => Promise<void>;
  /** Resolves to false if the permission to add to the gallery is denied. */
  saveToGallery: (file: ExportedFile) => Promise<boolean>;
}

function shareFile({ uri, mimeType }: ExportedFile): Promise<void> {
  return shareAsync(uri, { mimeType });
}

async function openWithViewIntent(file: ExportedFile): Promise<void> {
  const intent = { data: new File(file.uri).contentUri, flags: FLAG_GRANT_READ_URI_PERMISSION };
  try {
    // Without a type, Android asks the file provider, which derives it from the extension.
    await startActivityAsync('android.intent.action.VIEW', intent);
  } catch {
    // No installed app views this type.
    await shareFile(file);
  }
}

export const nativeMediaExporter: MediaExporter = {
  shareFile,
  // The iOS share sheet is also the system's "open with" menu.
  openFile: Platform.OS === 'android' ? openWithViewIntent : shareFile,
  async copyImage({ uri }) {
    await setImageAsync(await new File(uri).base64());
  },
  async saveToGallery({ uri }) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (granted) await Asset.create(uri);
    return granted;
  },
};
