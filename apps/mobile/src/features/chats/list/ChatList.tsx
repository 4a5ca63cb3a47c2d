import { observeChatList } from '@messenger/client';
import { type ComponentType, type ReactNode, useMemo, useState } from 'react';
import { useClient } from '../../../shell/app-services';
import { useObservable } from '../../../store/use-observable';
import { List } from '../../../ui/List';
import { CHAT_ROW_HEIGHT, ChatRow } from './ChatRow';

const PAGE_SIZE = 30;

interface ChatListProps {
  showsHiddenChats?: boolean;
  HeaderComponent?: ComponentType;
  EmptyComponent: ComponentType;
}

export function ChatList({
  showsHiddenChats = false,
  HeaderComponent,
  EmptyComponent,
}: ChatListProps): ReactNode {
  const client = useClient();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const chatList = useObservable(
    useMemo(() => observeChatList(client, limit, showsHiddenChats), [client, limit, showsHiddenChats]),
  );
  if (!chatList) return null;
  return (
    <List
      data={chatList.chats}
      keyExtractor={(chat) => chat.id}
      renderItem={({ item }) => <ChatRow chat={item} />}
      estimatedItemSize={CHAT_ROW_HEIGHT}
      recycleItems
      onEndReached={chatList.hasMore ? () => setLimit(limit + PAGE_SIZE) : undefined}
      ListHeaderComponent={HeaderComponent}
      ListEmptyComponent={EmptyComponent}
    />
  );
}
