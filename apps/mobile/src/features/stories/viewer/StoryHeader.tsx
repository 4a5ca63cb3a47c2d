import { deleteStory, setStoriesMuted, type StoryItem } from '@messenger/client';
import type { User } from '@messenger/protocol';
import { LinearGradient } from 'expo-linear-gradient';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { ActionSheet, type MenuActions, useWithConfirmation } from '../../../ui/ActionSheet';
import { Avatar } from '../../../ui/Avatar';
import { navigateBack } from '../../../ui/Header';
import { IconButton } from '../../../ui/IconButton';
import { useOverlay } from '../../../ui/OverlayProvider';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { palette } from '../../../ui/theme';
import { useReport } from '../../reports/use-report';
import { getUserAvatar, getUserName } from '../../users/user-display';
import { useAgeText } from './use-age-text';

function useStoryActions({ id, authorId, isMuted }: StoryItem): MenuActions {
  const client = useClient();
  const runAction = useRunAction();
  const withConfirmation = useWithConfirmation();
  const reportAction = useReport('story', id);
  if (authorId === client.userId) {
    const deleteAction = {
      icon: Trash,
      label: t('stories.delete'),
      isDestructive: true,
      onPress: () => runAction(deleteStory(client, id)),
    };
    return [withConfirmation(deleteAction, t('stories.deleteQuestion'))];
  }
  const muteAction = {
    icon: isMuted ? Eye : EyeOff,
    label: t(isMuted ? 'stories.unmute' : 'stories.mute'),
    onPress: () => runAction(setStoriesMuted(client, authorId, !isMuted)),
  };
  return [muteAction, reportAction];
}

interface StoryHeaderProps {
  story: StoryItem;
  author?: User;
  /** The progress bars. */
  children: ReactNode;
}

export function StoryHeader({ story, author, children }: StoryHeaderProps): ReactNode {
  const { showOverlay } = useOverlay();
  const actions = useStoryActions(story);
  const ageText = useAgeText(story.createdAt);
  return (
    <View style={styles.header}>
      <LinearGradient colors={[palette.scrim, 'transparent']} style={styles.scrimFade} />
      {children}
      <View style={styles.row}>
        {author && <Avatar subject={getUserAvatar(author)} size={38} />}
        <View style={styles.labels}>
          <Text
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {author && getUserName(author)}
          </Text>
          {story.status === 'live' && (
            <Text variant="footnote" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {ageText}
            </Text>
          )}
        </View>
        <IconButton
          icon={Ellipsis}
          label={t('stories.options')}
          color={palette.white}
          onPress={() => showOverlay(<ActionSheet actions={actions} />)}
        />
        <IconButton icon={X} label={t('general.close')} color={palette.white} onPress={navigateBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The scrim fades only below the text, which keeps a contrast of 4.5:1 on a white photo.
  header: { gap: 9, backgroundColor: palette.scrim },
  scrimFade: { position: 'absolute', top: '100%', width: '100%', height: 90, pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: 4 },
  labels: { flex: 1, gap: 1, marginLeft: 10 },
  name: { textAlign: 'left' },
});
