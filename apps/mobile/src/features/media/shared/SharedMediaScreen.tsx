import { fetchSharedMediaPage } from '@messenger/client';
import { MEDIA_CATEGORIES, type MediaCategory } from '@messenger/protocol';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { ConnectionBanner } from '../../../shell/ConnectionBanner';
import { useRemotePages } from '../../../store/use-remote-pages';
import { EmptyState, RequestState } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { ChatProps } from '../../chats/ChatRoute';
import { isStored } from '../../messages/chat-controls';
import { MediaTile } from '../bubbles/MediaTile';
import { listMediaItems } from '../viewer/media-items';
import { SharedMessageRow } from './SharedMessageRow';
import { useSharedMedia } from './use-shared-media';

const ICON_BY_CATEGORY: Record<MediaCategory, LucideIcon> = { media: Images, files: FileText, voice: Mic };

function CategoryList({ chatId, category }: { chatId: string; category: MediaCategory }): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const cachedMessages = useSharedMedia(chatId, category);
  const messages = useMemo(() => cachedMessages?.filter(isStored).reverse(), [cachedMessages]);
  const request = useRemotePages(
    useCallback(
      (cursor?: string) => fetchSharedMediaPage(client, chatId, category, cursor),
      [client, chatId, category],
    ),
  );

  if (!messages) return null;
  if (messages.length === 0) {
    if (request.pages.length === 0) return <RequestState {...request} />;
    return <EmptyState icon={ICON_BY_CATEGORY[category]} title={t(`media.empty.${category}`)} />;
  }
  if (category === 'media') {
    return (
      <List
        data={messages.flatMap(listMediaItems)}
        numColumns={3}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <MediaTile item={item} style={styles.tile} />}
        estimatedItemSize={130}
        onEndReached={request.loadNextPage}
      />
    );
  }
  return (
    <List
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <SharedMessageRow message={item} />}
      estimatedItemSize={64}
      onEndReached={request.loadNextPage}
    />
  );
}

export function SharedMediaScreen({ chat }: ChatProps): ReactNode {
  const styles = useStyles();
  const [selectedCategory, setSelectedCategory] = useState<MediaCategory>('media');
  return (
    <Screen>
      <Header title={t('media.sharedMedia')} />
      <ConnectionBanner />
      <View role="tablist" style={styles.tabs}>
        {MEDIA_CATEGORIES.map((category) => (
          <Touchable
            key={category}
            role="tab"
            aria-selected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
            style={[styles.tab, category === selectedCategory && styles.selectedTab]}
          >
            <Text variant="label" color={category === selectedCategory ? 'accent' : 'secondaryText'}>
              {t(`media.category.${category}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <CategoryList key={selectedCategory} chatId={chat.id} category={selectedCategory} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.separator,
  },
  selectedTab: { borderBottomColor: colors.accent },
  tile: { aspectRatio: 1, margin: 1 },
}));
