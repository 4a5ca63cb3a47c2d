import type { MessageView } from '@messenger/client';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { palette } from '../../../ui/theme';
import { BubbleButton } from '../../messages/bubble/BubbleButton';
import { isStored } from '../../messages/chat-controls';
import { useTransferProgress } from '../use-media';
import { getAspectRatio, listMediaItems, type MediaItem } from '../viewer/media-items';
import { CancelIcon } from './CancelIcon';
import { MediaTile } from './MediaTile';
import { computeMosaicLayout } from './mosaic-layout';
import { useCancelSending } from './use-cancel-sending';

const MAX_WIDTH = 320;

export function useMosaicWidth(): number {
  return Math.min(MAX_WIDTH, Math.floor(useWindowDimensions().width * 0.7));
}

function CancelUploadButton({ item: { message, attachment } }: { item: MediaItem }): ReactNode {
  const progress = useTransferProgress(attachment.key) ?? 0;
  const cancelSending = useCancelSending(message);
  return (
    <BubbleButton aria-label={t('media.cancelUpload')} onPress={cancelSending} style={styles.cancelButton}>
      <CancelIcon progress={progress} color={palette.white} />
    </BubbleButton>
  );
}

/** A photo, a video or an album. Its size depends only on the message, so loading moves nothing. */
export function MediaMosaic({ message }: { message: MessageView }): ReactNode {
  const width = useMosaicWidth();
  const items = listMediaItems(message);
  const { height, tiles } = computeMosaicLayout(
    items.map(({ attachment }) => getAspectRatio(attachment)),
    width,
  );
  // The edits of an unsent video are not in its file yet.
  const autoplays = message.kind === 'video' && isStored(message);
  return (
    <View testID="media-mosaic" style={{ width, height }}>
      {items.map((item, index) => (
        <View key={item.id} style={[styles.tile, tiles[index]]}>
          <MediaTile item={item} autoplays={autoplays} style={StyleSheet.absoluteFill} />
          {message.status === 'pending' && <CancelUploadButton item={item} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  cancelButton: { padding: 4, borderRadius: 23, backgroundColor: palette.scrim },
});
