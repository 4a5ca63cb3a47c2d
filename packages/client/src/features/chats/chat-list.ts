import type { Message } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { ClientContext } from '../../client';
import { queryOutboxItems } from '../../outbox/outbox-items';
import type { OutboxItem } from '../../outbox/outbox-table';
import { findLastCachedMessage } from '../messages/message-queries';
import { buildMessageViews, type MessageView } from '../messages/message-view';
import type { LocalChat } from './chats-table';

/** A chat with the user's unconfirmed actions applied. */
export interface ChatView extends LocalChat {
  previewMessage: MessageView | null;
}

/** Returns the newest stored message that none of outboxItems deletes. */
async function findLastVisibleMessage(
  { database }: ClientContext,
  chat: LocalChat,
  outboxItems: OutboxItem[],
): Promise<Message | null> {
  const deletedIds = outboxItems.flatMap(({ action }) =>
    action.type === 'deleteMessage' ? action.messageId : [],
  );
  if (!chat.lastMessage || !deletedIds.includes(chat.lastMessage.id)) return chat.lastMessage;
  return findLastCachedMessage(database, chat.id, deletedIds);
}

async function queryChatView(
  context: ClientContext,
  chat: LocalChat,
  outboxItems: OutboxItem[],
): Promise<ChatView> {
  const chatItems = outboxItems.filter((item) => item.queueId === chat.id);
  const lastMessage = await findLastVisibleMessage(context, chat, chatItems);
  const messages = buildMessageViews(chat, lastMessage ? [lastMessage] : [], chatItems, context.userId);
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
export function observeChatList(context: ClientContext, limit: number): Observable<ChatList> {
  const { database } = context;
  return database.observeQuery([database.chats, database.outbox], async () => {
    const chats = await database.chats.queryValues(Q.sortBy('last_activity_at', Q.desc), Q.take(limit));
    const outboxItems = await queryOutboxItems(database);
    const views = await Promise.all(chats.map((chat) => queryChatView(context, chat, outboxItems)));
    return { chats: views.filter(isListed), hasMore: chats.length === limit };
  });
}

/** Emits null while the chat is not in the local database. */
export function observeChat(context: ClientContext, chatId: string): Observable<ChatView | null> {
  const { database } = context;
  return database.observeQuery([database.chats, database.outbox], async () => {
    const chat = await database.chats.findById(chatId);
    return chat ? queryChatView(context, chat, await queryOutboxItems(database, chatId)) : null;
  });
}
