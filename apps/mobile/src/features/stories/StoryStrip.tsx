import { observeStoryStrip, type StripEntry } from '@messenger/client';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useObservable } from '../../store/use-observable';
import { getFirstName, getUserAvatar, getUserName } from '../users/user-display';
import { OwnStoryCircle } from './OwnStoryCircle';
import { StoryCircle } from './StoryCircle';

function renderEntry({ item: { author, state } }: { item: StripEntry }): ReactElement {
  return (
    <StoryCircle
      subject={getUserAvatar(author)}
      caption={getFirstName(author)}
      ring={state}
      aria-label={t(`stories.circleLabel.${state}`, { name: getUserName(author) })}
      onPress={() => router.push(`/stories/${author.id}?source=strip`)}
    />
  );
}

/** Memoized, because the chat list renders its header again for every incoming message. */
export const StoryStrip = memo(function StoryStrip(): ReactNode {
  const client = useClient();
  const entries = useObservable(useMemo(() => observeStoryStrip(client), [client]));
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={entries}
      keyExtractor={({ author }) => author.id}
      renderItem={renderEntry}
      ListHeaderComponent={OwnStoryCircle}
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({ content: { paddingHorizontal: 6, paddingTop: 8, paddingBottom: 8 } });
