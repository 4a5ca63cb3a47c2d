import type { OutboxItem } from '../../outbox/outbox-table';
import { applyOutboxToChat } from '../chats/chat-view';
import type { LocalChat } from '../chats/chats-table';

/** An unsent message whose chat the user no longer belongs to. Both fields are null for a hidden chat. */
export interface DiscardedMessage {
  chatTitle: string | null;
  text: string | null;
}

export function listDiscardedMessages(chat: LocalChat, outboxItems: OutboxItem[]): DiscardedMessage[] {
  const { isHidden } = applyOutboxToChat(chat, outboxItems).settings;
  return outboxItems
    .flatMap(({ action }) => (action.type === 'sendMessage' ? action.request : []))
    .map(({ text = null }) => (isHidden ? { chatTitle: null, text: null } : { chatTitle: chat.title, text }));
}
