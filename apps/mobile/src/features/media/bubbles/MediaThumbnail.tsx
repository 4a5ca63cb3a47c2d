import type { Attachment } from '@messenger/protocol';
import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMediaUri } from '../use-media';

interface MediaThumbnailProps {
  attachment: Attachment;
  contentFit?: ImageContentFit;
}

/** Fills its parent with the attachment's ThumbHash, and then with its thumbnail. */
export function MediaThumbnail({ attachment, contentFit = 'cover' }: MediaThumbnailProps): ReactNode {
  const { uri } = useMediaUri(attachment, 'thumbnail');
  return (
    <Image
      source={uri}
      placeholder={attachment.placeholder && { thumbhash: attachment.placeholder }}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      // A copy in expo-image's disk cache would outlive the media cache and the session.
      cachePolicy="memory"
      transition={120}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({ image: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
