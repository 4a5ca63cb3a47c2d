import type { LocalMedia } from '@messenger/client';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { Platform } from 'react-native';

/** The photos and videos that another app has shared with this one. They stay pending until clearItems. */
export interface IncomingShare {
  getItemCount: () => number;
  readItems: () => Promise<LocalMedia[]>;
  /** Also deletes the files that readItems returned. */
  clearItems: () => void;
}

function isAcceptedPayload({ shareType, value }: SharePayload): boolean {
  // With a file: URI, another Android app could make this app read one of its own private files.
  if (Platform.OS === 'android' && !value.startsWith('content://')) return false;
  return shareType === 'image' || shareType === 'video';
}

export const nativeIncomingShare: IncomingShare = {
  getItemCount: () => getSharedPayloads().filter(isAcceptedPayload).length,
  async readItems() {
    const payloads = await getResolvedSharedPayloadsAsync();
    return payloads.filter(isAcceptedPayload).map(({ shareType, contentUri, value }) => ({
      type: shareType === 'video' ? 'video' : 'photo',
      // Android returns java.io.File.toURI(), which has the form file:/path.
      uri: (contentUri ?? value).replace(/^file:\/+/, 'file:///'),
    }));
  },
  clearItems: () => clearSharedPayloads(),
};
