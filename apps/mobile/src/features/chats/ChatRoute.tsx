import type { ChatView } from '@messenger/client';
import { useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ComponentType, ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { ConnectionBanner } from '../../shell/ConnectionBanner';
import { useAppSelector } from '../../store/store';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useChat } from './use-chat';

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
        <EmptyState icon={MessageCircleOff} title={t('chats.unavailable')} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

/** Returns a route component that passes ChatScreen the live chat that the chatId parameter names. */
export function createChatRoute(ChatScreen: ComponentType<ChatProps>): ComponentType {
  return function ChatRoute() {
    const { chatId } = useLocalSearchParams<{ chatId: string }>();
    const chat = useChat(chatId);
    if (chat === undefined) return <Screen />;
    return chat ? <ChatScreen key={chat.id} chat={chat} /> : <MissingChatScreen />;
  };
}
