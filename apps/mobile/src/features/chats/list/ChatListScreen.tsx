import { router } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { ConnectionBanner } from '../../../shell/ConnectionBanner';
import { useAppSelector } from '../../../store/store';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { useOverlay } from '../../../ui/OverlayProvider';
import { Screen } from '../../../ui/Screen';
import { SearchButton } from '../../../ui/SearchField';
import { Text } from '../../../ui/Text';
import { SCREEN_PADDING } from '../../../ui/theme';
import { StoryStrip } from '../../stories/StoryStrip';
import { ChatList } from './ChatList';
import { MainMenu } from './MainMenu';
import { useDiscardedMessagesNotice } from './use-discarded-messages-notice';

function EmptyChatList(): ReactNode {
  const isLoading = useAppSelector(
    ({ session }) => !session.hasSyncedChats && ['connecting', 'connected'].includes(session.connectionState),
  );
  if (isLoading) return <LoadingState />;
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('chats.empty')}
      action={{ label: t('chats.newChat'), onPress: () => router.push('/search') }}
    />
  );
}

export function ChatListScreen(): ReactNode {
  const { showOverlay } = useOverlay();
  useDiscardedMessagesNotice();

  return (
    <Screen>
      <View style={styles.header}>
        <Text role="heading" variant="largeTitle">
          {t('chats.title')}
        </Text>
        <IconButton icon={Menu} label={t('chats.menu')} onPress={() => showOverlay(<MainMenu />)} />
      </View>
      <View style={styles.search}>
        <SearchButton onPress={() => router.push('/search')} />
      </View>
      <ConnectionBanner />
      <ChatList HeaderComponent={StoryStrip} EmptyComponent={EmptyChatList} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 6,
  },
  search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 6 },
});
