import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { ProgressRing } from '../../ui/ProgressRing';
import { createThemedStyles, palette, useTheme } from '../../ui/theme';
import { useTransferProgress } from '../media/use-media';
import { useAccount } from '../users/use-account';
import { getUserAvatar } from '../users/user-display';
import { RING_SIZE, StoryCircle } from './StoryCircle';
import { useStories } from './use-stories';

/** Keeps an arc visible while an upload waits for the network. */
const MIN_PROGRESS = 0.05;

function openCamera(): void {
  router.push('/stories/new');
}

/** Opens the own stories, or the camera if there are none. */
export function OwnStoryCircle(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const account = useAccount();
  const stories = useStories(account.id);
  const hasStories = stories.length > 0;
  const failedStory = stories.find((story) => story.status === 'failed');
  const uploadingStory = stories.find((story) => story.status === 'uploading');
  const progress = useTransferProgress(uploadingStory?.attachment.key) ?? 0;
  const caption = t(failedStory ? 'stories.notSent' : 'stories.myStory');
  const BadgeIcon = failedStory ? RotateCw : Plus;

  function openStories(): void {
    router.push({ pathname: '/stories/[userId]', params: { userId: account.id, storyId: failedStory?.id } });
  }

  return (
    <StoryCircle
      subject={getUserAvatar(account)}
      caption={caption}
      ring={hasStories && !uploadingStory ? 'watched' : 'none'}
      aria-label={hasStories ? caption : t('stories.addStory')}
      onPress={hasStories ? openStories : openCamera}
      longPressAction={{ label: t('stories.addStory'), onPress: openCamera }}
    >
      {uploadingStory && (
        <View style={StyleSheet.absoluteFill}>
          <ProgressRing progress={Math.max(MIN_PROGRESS, progress)} size={RING_SIZE} color={colors.accent} />
        </View>
      )}
      <View style={[styles.badge, failedStory && styles.failedBadge]}>
        <BadgeIcon size={13} color={palette.white} strokeWidth={3} />
      </View>
    </StoryCircle>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 3.5,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: palette.blue,
  },
  failedBadge: { backgroundColor: palette.red },
}));
