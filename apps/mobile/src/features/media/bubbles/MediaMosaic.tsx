import { cancelDownload, type MessageView } from '@messenger/client';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useAppSelector } from '../../../store/store';
import { palette } from '../../../ui/theme';
import { BubbleButton } from '../../messages/bubble/BubbleButton';
import { isStored } from '../../messages/chat-controls';
import { useTransferProgress } from '../use-media';
import { getAspectRatio, getMediaItemLabel, listMediaItems, type MediaItem } from '../viewer/media-items';
import { CancelIcon } from './CancelIcon';
import { MediaTile } from './MediaTile';
import { computeMosaicLayout } from './mosaic-layout';
import { getUploadProgress } from './upload-progress';
import { useCancelSending } from './use-cancel-sending';

const MAX_WIDTH = 320;

export function useMosaicWidth(): number {
  return Math.min(MAX_WIDTH, Math.floor(useWindowDimensions().width * 0.7));
}

/** An album has one button, because cancelling deletes the whole message. */
function CancelUploadButton({ message }: { message: MessageView }): ReactNode {
  const progress = useAppSelector((state) =>
    getUploadProgress(message.attachments ?? [], state.activity.transferProgress),
  );
  const cancelSending = useCancelSending(message);
  return (
    <BubbleButton aria-label={t('media.cancelUpload')} onPress={cancelSending} style={styles.cancelButton}>
      <CancelIcon progress={progress} color={palette.white} />
    </BubbleButton>
  );
}

/** Shown while a video downloads for "Copy media", or after the viewer has closed. */
function CancelDownloadButton({ item }: { item: MediaItem }): ReactNode {
  const client = useClient();
  const { key } = item.attachment;
  const progress = useTransferProgress(key);
  if (progress === undefined) return null;
  return (
    <BubbleButton
      aria-label={t('media.cancelDownload', { name: getMediaItemLabel(item) })}
      onPress={() => cancelDownload(client, key)}
      style={[styles.cancelButton, styles.cornerButton]}
    >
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
  const isSending = message.status === 'pending';
  // The edits of an unsent video are not in its file yet.
  const autoplays = message.kind === 'video' && isStored(message);
  return (
    <View style={[styles.mosaic, { width, height }]}>
      {items.map((item, index) => (
        <View key={item.id} style={[styles.tile, tiles[index]]}>
          <MediaTile item={item} autoplays={autoplays} style={StyleSheet.absoluteFill} />
          {!isSending && item.attachment.type === 'video' && <CancelDownloadButton item={item} />}
        </View>
      ))}
      {isSending && <CancelUploadButton message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { alignItems: 'center', justifyContent: 'center' },
  tile: { position: 'absolute' },
  cancelButton: { padding: 4, borderRadius: 23, backgroundColor: palette.scrim },
  cornerButton: { position: 'absolute', top: 4, right: 4 },
});
