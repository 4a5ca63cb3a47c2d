import { discardMedia, importMedia, type LocalMedia, sendMedia } from '@messenger/client';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import File from 'lucide-react-native/icons/file';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { ActionSheet } from '../../../ui/ActionSheet';
import { IconButton } from '../../../ui/IconButton';
import { useOverlay } from '../../../ui/OverlayProvider';
import { MIN_TOUCH_SIZE, useTheme } from '../../../ui/theme';
import type { AttachTarget } from './attach-request';
import { useCaptureMedia } from './use-capture-media';

export function AttachButton(target: AttachTarget): ReactNode {
  const client = useClient();
  const { mediaPicker, attachRequest } = useServices();
  const { colors } = useTheme();
  const { showOverlay } = useOverlay();
  const runAction = useRunAction();
  const captureMedia = useCaptureMedia();
  const [isBusy, setIsBusy] = useState(false);

  function runAttachAction(action: Promise<void>): void {
    setIsBusy(true);
    runAction(action.finally(() => setIsBusy(false)));
  }

  /** A toast explains each item that is refused. The others are returned. */
  async function importSelection(selection: LocalMedia[]): Promise<LocalMedia[]> {
    const imports = selection.map((media) => importMedia(client, media));
    imports.forEach(runAction);
    const results = await Promise.allSettled(imports);
    return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  }

  async function openEditor(selection: LocalMedia[]): Promise<void> {
    const media = await importSelection(selection);
    if (media.length === 0) return;
    attachRequest.next({ ...target, media });
    router.push('/attach');
  }

  async function sendFiles(): Promise<void> {
    const files = await importSelection(await mediaPicker.pickFiles());
    if (files.length === 0) return;
    try {
      await sendMedia(client, target.chatId, files, { caption: target.caption, replyTo: target.replyTo });
    } catch (error) {
      await discardMedia(client, files);
      throw error;
    }
    target.onSent();
  }

  const actions = [
    {
      icon: Images,
      label: t('media.gallery'),
      onPress: () => runAttachAction(mediaPicker.pickFromGallery().then(openEditor)),
    },
    {
      icon: Camera,
      label: t('media.takePhoto'),
      onPress: () => runAttachAction(captureMedia('photo').then(openEditor)),
    },
    {
      icon: Video,
      label: t('media.recordVideo'),
      onPress: () => runAttachAction(captureMedia('video').then(openEditor)),
    },
    { icon: File, label: t('media.file'), onPress: () => runAttachAction(sendFiles()) },
  ];

  if (isBusy) {
    return (
      <ActivityIndicator
        aria-label={t('general.loading')}
        color={colors.secondaryText}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      icon={Paperclip}
      label={t('media.attach')}
      color={colors.secondaryText}
      onPress={() => showOverlay(<ActionSheet actions={actions} />)}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });
