import { downloadMedia, type MessageView, TransferCancelledError } from '@messenger/client';
import type { Attachment } from '@messenger/protocol';
import Images from 'lucide-react-native/icons/images';
import { t } from '../../i18n/translate';
import type { ExportedFile } from '../../platform/media-exporter';
import { useClient, useServices } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { ActionSheet, type MenuAction } from '../../ui/ActionSheet';
import { useOverlay } from '../../ui/OverlayProvider';
import { PermissionSheet } from '../../ui/PermissionNotice';
import { getMediaItemLabel, listMediaItems } from './viewer/media-items';

type MediaExport = Record<
  'shareMedia' | 'saveMedia' | 'copyMedia' | 'openMedia',
  (attachment: Attachment) => void
>;

/** Each returned action first downloads the original, unless it is cached. */
export function useMediaExport(): MediaExport {
  const client = useClient();
  const { mediaExporter, showToast } = useServices();
  const runAction = useRunAction();
  const { showOverlay } = useOverlay();

  async function exportMedia(
    attachment: Attachment,
    exportFile: (file: ExportedFile) => Promise<void>,
  ): Promise<void> {
    const { mimeType, fileName } = attachment;
    try {
      await exportFile({ uri: await downloadMedia(client, attachment, 'original'), mimeType, fileName });
    } catch (error) {
      if (!(error instanceof TransferCancelledError)) throw error;
    }
  }

  async function saveFile(file: ExportedFile): Promise<void> {
    if (await mediaExporter.saveToGallery(file)) showToast(t('media.saved'), 'success');
    else showOverlay(<PermissionSheet permission="photos" />);
  }

  async function copyImage(file: ExportedFile): Promise<void> {
    await mediaExporter.copyImage(file);
    showToast(t('general.copied'), 'success');
  }

  return {
    shareMedia: (attachment) => runAction(exportMedia(attachment, mediaExporter.shareFile)),
    saveMedia: (attachment) => runAction(exportMedia(attachment, saveFile)),
    // The clipboard cannot hold a video.
    copyMedia: (attachment) =>
      runAction(exportMedia(attachment, attachment.type === 'photo' ? copyImage : mediaExporter.shareFile)),
    openMedia: (attachment) => runAction(exportMedia(attachment, mediaExporter.openFile)),
  };
}

/** Returns false for a message without a photo or video. For an album, the action asks which item to copy. */
export function useCopyMediaAction(message: MessageView): MenuAction | false {
  const { copyMedia } = useMediaExport();
  const { showOverlay } = useOverlay();
  const label = t('media.copyMedia');
  const itemActions = listMediaItems(message).map((item) => ({
    icon: Images,
    label: getMediaItemLabel(item),
    onPress: () => copyMedia(item.attachment),
  }));
  const [firstAction] = itemActions;
  if (!firstAction) return false;
  if (itemActions.length === 1) return { ...firstAction, label };
  return {
    icon: Images,
    label,
    onPress: () => showOverlay(<ActionSheet title={label} actions={itemActions} />),
  };
}
