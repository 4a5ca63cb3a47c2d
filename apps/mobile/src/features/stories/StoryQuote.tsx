import { observeStory } from '@messenger/client';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useObservable } from '../../store/use-observable';
import { MediaThumbnail } from '../media/bubbles/MediaThumbnail';
import { QuoteBlock } from '../messages/bubble/QuoteBlock';
import type { BubbleColors } from '../messages/bubble/use-bubble-colors';

/** The preview in a reply. The message holds only storyId, so nothing of the story outlives it. */
export function StoryQuote({ storyId, colors }: { storyId: string; colors: BubbleColors }): ReactNode {
  const client = useClient();
  const story = useObservable(useMemo(() => observeStory(client, storyId), [client, storyId]));
  const title = t('stories.story');
  if (!story) {
    return <QuoteBlock title={title} text={story === null ? t('stories.expired') : ''} colors={colors} />;
  }
  return (
    <QuoteBlock
      title={title}
      text={t(story.attachment.type === 'video' ? 'stories.video' : 'stories.photo')}
      colors={colors}
      thumbnail={
        <View style={styles.thumbnail}>
          <MediaThumbnail attachment={story.attachment} />
        </View>
      }
      onPress={() => router.push(`/stories/${story.authorId}?storyId=${storyId}`)}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 28, height: 36, borderRadius: 4, overflow: 'hidden' },
});
