import { cancelDownload, type MessageView } from '@messenger/client';
import type { Attachment } from '@messenger/protocol';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorText } from '../../../i18n/error-text';
import { formatFileSize } from '../../../i18n/format-media';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { Gradient } from '../../../ui/Gradient';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, palette, primaryGradient } from '../../../ui/theme';
import { BubbleButton } from '../../messages/bubble/BubbleButton';
import { isOutgoing, useBubbleColors } from '../../messages/bubble/use-bubble-colors';
import { useMediaUri, useTransferProgress } from '../use-media';
import { useMediaExport } from '../use-media-export';
import { CancelIcon } from './CancelIcon';
import { useCancelSending } from './use-cancel-sending';

function formatProgress(sizeBytes: number, progress?: number): string {
  const total = formatFileSize(sizeBytes);
  if (progress === undefined) return total;
  return t('media.transferredSize', {
    transferred: formatFileSize(Math.round(sizeBytes * progress)),
    total,
  });
}

function FileButton({ message, attachment }: { message: MessageView; attachment: Attachment }): ReactNode {
  const client = useClient();
  const colors = useBubbleColors(message);
  const cancelSending = useCancelSending(message);
  const { openMedia } = useMediaExport();
  const { uri, error, startDownload } = useMediaUri(attachment, 'original', { autoDownload: false });
  const progress = useTransferProgress(attachment.key);
  const isTransferring = message.status === 'pending' || progress !== undefined;
  const name = attachment.fileName ?? t('media.file');

  function getAction(): { label: string; onPress: () => void } {
    const size = formatFileSize(attachment.sizeBytes);
    if (message.status === 'pending') return { label: t('media.cancelUpload'), onPress: cancelSending };
    if (uri) return { label: t('media.openFile', { name, size }), onPress: () => openMedia(attachment) };
    if (!isTransferring) return { label: t('media.downloadFile', { name, size }), onPress: startDownload };
    return {
      label: t('media.cancelDownload', { name }),
      onPress: () => cancelDownload(client, attachment.key),
    };
  }

  const action = getAction();
  const Icon = uri ? FileText : ArrowDown;
  const iconColor = isOutgoing(message) ? palette.blue : palette.white;
  return (
    <BubbleButton aria-label={action.label} onPress={action.onPress} style={styles.row}>
      <Gradient
        colors={isOutgoing(message) ? [palette.white, palette.white] : primaryGradient}
        style={styles.disc}
      >
        {isTransferring ? (
          <CancelIcon progress={progress ?? 0} color={iconColor} />
        ) : (
          <Icon size={21} color={iconColor} />
        )}
      </Gradient>
      <View style={styles.labels}>
        <Text numberOfLines={1} ellipsizeMode="middle" style={{ color: colors.text }}>
          {name}
        </Text>
        <View style={styles.detailRow}>
          <Text variant="footnote" style={[styles.detail, { color: colors.secondaryText }]}>
            {error && !isTransferring ? getErrorText(error) : formatProgress(attachment.sizeBytes, progress)}
          </Text>
          <View style={styles.metadataSpacer} />
        </View>
      </View>
    </BubbleButton>
  );
}

export function FileMessage({ message }: { message: MessageView }): ReactNode {
  return message.attachments?.map((attachment) => (
    <FileButton key={attachment.key} message={message} attachment={attachment} />
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 2 },
  disc: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labels: { flexShrink: 1, gap: 2 },
  detailRow: { flexDirection: 'row', flexWrap: 'wrap' },
  detail: { fontVariant: ['tabular-nums'] },
  // Reserves the corner for the message's time and status. It wraps below a detail that fills the row.
  metadataSpacer: { width: 84, height: 14 },
});
