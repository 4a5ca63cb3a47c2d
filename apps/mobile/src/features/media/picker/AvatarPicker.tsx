import { discardMedia, type LocalMedia, uploadMedia } from '@messenger/client';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { ActionSheet } from '../../../ui/ActionSheet';
import { Avatar, type AvatarSubject } from '../../../ui/Avatar';
import { Gradient } from '../../../ui/Gradient';
import { useOverlay } from '../../../ui/OverlayProvider';
import { createThemedStyles, palette } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { compressPhoto } from '../editor/export-media';
import { prepareMedia } from '../editor/prepare-media';
import { useCaptureMedia } from './use-capture-media';

const AVATAR_SIZE = 92;

interface AvatarPickerProps {
  subject: AvatarSubject;
  /** Saves the key of the uploaded photo. null removes the avatar. */
  onChange: (avatarKey: string | null) => Promise<void>;
}

export function AvatarPicker({ subject, onChange }: AvatarPickerProps): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const { mediaPicker, mediaProcessor } = useServices();
  const { showOverlay } = useOverlay();
  const runAction = useRunAction();
  const captureMedia = useCaptureMedia();
  const [isSaving, setIsSaving] = useState(false);

  function runSaveAction(action: Promise<void>): void {
    setIsSaving(true);
    runAction(action.finally(() => setIsSaving(false)));
  }

  async function uploadAvatar([selection]: LocalMedia[]): Promise<void> {
    if (!selection) return;
    const photo = await prepareMedia(client, mediaProcessor, selection);
    try {
      const { key } = await uploadMedia(client, await compressPhoto(mediaProcessor, photo));
      await onChange(key);
    } finally {
      await discardMedia(client, [photo]);
    }
  }

  const hasAvatar = Boolean(subject.avatarKey);
  const actions = [
    {
      icon: Images,
      label: t('media.choosePhoto'),
      onPress: () => runSaveAction(mediaPicker.pickSquarePhoto().then(uploadAvatar)),
    },
    {
      icon: Camera,
      label: t('media.takePhoto'),
      onPress: () => runSaveAction(captureMedia('photo').then(uploadAvatar)),
    },
    hasAvatar && {
      icon: Trash,
      label: t('media.removePhoto'),
      isDestructive: true,
      onPress: () => runSaveAction(onChange(null)),
    },
  ];

  return (
    <Touchable
      aria-label={t(hasAvatar ? 'media.changePhoto' : 'media.addPhoto')}
      aria-busy={isSaving}
      disabled={isSaving}
      onPress={() => showOverlay(<ActionSheet actions={actions} />)}
      style={styles.button}
    >
      <Avatar subject={subject} size={AVATAR_SIZE} />
      {isSaving && <ActivityIndicator color={palette.white} style={styles.spinner} />}
      <Gradient style={styles.badge}>
        <Camera size={16} color={palette.white} />
      </Gradient>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignSelf: 'center' },
  spinner: { position: 'absolute', inset: 0, borderRadius: AVATAR_SIZE / 2, backgroundColor: palette.scrim },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 7,
    borderRadius: 15,
    boxShadow: `0 0 0 3px ${colors.background}`,
  },
}));
