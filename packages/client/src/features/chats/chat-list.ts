import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { ClientContext } from '../../client';
import { queryOutboxItems } from '../../outbox/outbox-items';
import type { OutboxItem } from '../../outbox/outbox-table';
import { buildMessageViews, type MessageView } from '../messages/message-view';
import type { LocalChat } from './chats-table';

/** A chat with the user's unconfirmed actions applied. */
export interface ChatView extends LocalChat {
  previewMessage: MessageView | null;
}

function buildChatView(chat: LocalChat, outboxItems: OutboxItem[], userId: string): ChatView {
  const chatItems = outboxItems.filter((item) => item.queueId === chat.id);
  const messages = buildMessageViews(chat, chat.lastMessage ? [chat.lastMessage] : [], chatItems, userId);
  return { ...chat, previewMessage: messages.at(-1) ?? null };
}

function isListed(chat: ChatView): boolean {
  return chat.type !== 'direct' || chat.previewMessage !== null || chat.draft !== '';
}

export interface ChatList {
  chats: ChatView[];
  hasMore: boolean;
}

/** Observes the `limit` chats with the most recent activity. */
export function observeChatList({ database, userId }: ClientContext, limit: number): Observable<ChatList> {
  return database.observeQuery([database.chats, database.outbox], async () => {
    const chats = await database.chats.queryValues(Q.sortBy('last_activity_at', Q.desc), Q.take(limit));
    const outboxItems = await queryOutboxItems(database);
    return {
      chats: chats.map((chat) => buildChatView(chat, outboxItems, userId)).filter(isListed),
      hasMore: chats.length === limit,
    };
  });
}

/** Emits null while the chat is not in the local database. */
export function observeChat(
  { database, userId }: ClientContext,
  chatId: string,
): Observable<ChatView | null> {
  return database.observeQuery([database.chats, database.outbox], async () => {
    const chat = await database.chats.findById(chatId);
    return chat ? buildChatView(chat, await queryOutboxItems(database, chatId), userId) : null;
  });
}
