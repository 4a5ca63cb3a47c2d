import type { LocalMedia } from '@messenger/client';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

const MAX_SELECTION_COUNT = 50;

/** The system's pickers. Each returns an empty list if the user cancels. Only the camera needs a permission. */
export interface MediaPicker {
  pickFromGallery: () => Promise<LocalMedia[]>;
  /** Lets the user choose one photo and crop it to a square. */
  pickSquarePhoto: () => Promise<LocalMedia[]>;
  pickFiles: () => Promise<LocalMedia[]>;
  /** Asks if the permission is undecided, and returns whether it is granted. */
  requestCameraPermission: () => Promise<boolean>;
  /** Android's camera intent captures one type, so the caller chooses it. */
  captureMedia: (type: 'photo' | 'video') => Promise<LocalMedia[]>;
}

function listPickedMedia({ assets }: ImagePicker.ImagePickerResult): LocalMedia[] {
  return (assets ?? []).map(({ type, uri }) => ({ type: type === 'video' ? 'video' : 'photo', uri }));
}

export const systemMediaPicker: MediaPicker = {
  pickFromGallery: () =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: MAX_SELECTION_COUNT,
      shouldDownloadFromNetwork: true,
    }).then(listPickedMedia),
  pickSquarePhoto: () =>
    ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] }).then(
      listPickedMedia,
    ),
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name }) => ({ type: 'file', uri, fileName: name }));
  },
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  captureMedia: (type) =>
    ImagePicker.launchCameraAsync({ mediaTypes: type === 'video' ? 'videos' : 'images' }).then(
      listPickedMedia,
    ),
};
