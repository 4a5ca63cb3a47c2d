import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { createThemedStyles, palette } from '../../ui/theme';
import { useAccount } from '../users/use-account';
import { getUserAvatar } from '../users/user-display';
import { RING_SIZE, StoryCircle } from './StoryCircle';
import { StoryUploadRing } from './StoryUploadRing';
import { useStories } from './use-stories';

function openCamera(): void {
  router.push('/stories/new');
}

/** Opens the own stories, or the camera if there are none. */
export function OwnStoryCircle(): ReactNode {
  const styles = useStyles();
  const account = useAccount();
  const stories = useStories(account.id);
  const hasStories = stories.length > 0;
  const failedStory = stories.find((story) => story.status === 'failed');
  const uploadingStory = stories.find((story) => story.status === 'uploading');
  const caption = t(failedStory ? 'stories.notSent' : 'stories.myStory');
  const BadgeIcon = failedStory ? RotateCw : Plus;

  function openStories(): void {
    const storyId = (failedStory ?? uploadingStory)?.id;
    router.push({ pathname: '/stories/[userId]', params: { userId: account.id, storyId } });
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
          <StoryUploadRing story={uploadingStory} size={RING_SIZE} />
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
