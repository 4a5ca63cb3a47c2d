import { markChatRead } from '@messenger/client';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useClient } from '../../shell/app-services';
import { ConnectionBanner } from '../../shell/ConnectionBanner';
import { useIsScreenVisible } from '../../shell/use-is-screen-visible';
import { Gradient } from '../../ui/Gradient';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import type { ChatProps } from '../chats/ChatRoute';
import { ChatHeader } from './ChatHeader';
import { Composer } from './composer/Composer';
import { MessageList, type MessageListHandle } from './timeline/MessageList';

export function ChatScreen({ chat }: ChatProps): ReactNode {
  const client = useClient();
  const { wallpaper } = useTheme();
  const isVisible = useIsScreenVisible();
  const listRef = useRef<MessageListHandle>(null);

  useEffect(() => {
    if (isVisible && chat.unreadCount > 0) markChatRead(client, chat.id).catch(client.reportError);
  }, [client, chat, isVisible]);

  return (
    <Screen>
      <ChatHeader chat={chat} />
      <ConnectionBanner />
      <Gradient colors={wallpaper} style={styles.wallpaper}>
        <MessageList ref={listRef} chat={chat} />
      </Gradient>
      <Composer chat={chat} onSent={() => listRef.current?.scrollToEnd()} />
    </Screen>
  );
}

const styles = StyleSheet.create({ wallpaper: { flex: 1 } });
