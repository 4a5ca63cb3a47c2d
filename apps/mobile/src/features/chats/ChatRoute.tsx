import { type ChatView, observeChat } from '@messenger/client';
import { useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { type ComponentType, type ReactNode, useMemo } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { ConnectionBanner } from '../../shell/ConnectionBanner';
import { useAppSelector } from '../../store/store';
import { useObservable } from '../../store/use-observable';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { HiddenContent } from '../settings/hidden-chats/HiddenContent';

export interface ChatProps {
  chat: ChatView;
}

function MissingChatScreen(): ReactNode {
  const hasSyncedChats = useAppSelector((state) => state.session.hasSyncedChats);
  return (
    <Screen>
      <Header />
      <ConnectionBanner />
      {hasSyncedChats ? (
        <EmptyState
          icon={MessageCircleOff}
          title={t('chats.unavailable')}
          description={t('chats.unavailableDescription')}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

/**
 * Returns a route component that passes ChatScreen the live chat that the chatId parameter names.
 * Every screen of a chat must use it, because it keeps a hidden chat behind the PIN.
 */
export function createChatRoute(ChatScreen: ComponentType<ChatProps>): ComponentType {
  return function ChatRoute() {
    const { chatId } = useLocalSearchParams<{ chatId: string }>();
    const client = useClient();
    const chat = useObservable(useMemo(() => observeChat(client, chatId), [client, chatId]));
    if (chat === undefined) return <Screen />;
    if (chat === null) return <MissingChatScreen />;
    return (
      <HiddenContent key={chat.id} isHidden={chat.settings.isHidden}>
        <ChatScreen chat={chat} />
      </HiddenContent>
    );
  };
}
