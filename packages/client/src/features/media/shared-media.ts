import { type MediaCategory, mediaEndpoints, type MessageKind } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { ClientContext } from '../../client';
import { queryOutboxItems } from '../../outbox/outbox-items';
import { stageMessages } from '../../sync/store-messages';
import { applyOutboxToChat, getChatViewStores } from '../chats/chat-view';
import {
  attachUsers,
  buildMessageViews,
  listReferencedUserIds,
  type MessageView,
} from '../messages/message-view';
import { queryUsers } from '../users/user-queries';

const KINDS_BY_CATEGORY: Record<MediaCategory, MessageKind[]> = {
  media: ['photo', 'video', 'album'],
  files: ['file'],
  voice: ['voice', 'circle'],
};

async function querySharedMedia(
  context: ClientContext,
  chatId: string,
  category: MediaCategory,
): Promise<MessageView[]> {
  const { database, userId } = context;
  const chat = await database.chats.findById(chatId);
  if (!chat) return [];
  const kinds = KINDS_BY_CATEGORY[category];
  const outboxItems = await queryOutboxItems(database, chatId);
  const messages = await database.messages.queryValues(
    Q.where('chat_id', chatId),
    Q.where('kind', Q.oneOf(kinds)),
    Q.sortBy('seq'),
  );
  const views = buildMessageViews(applyOutboxToChat(chat, outboxItems), messages, outboxItems, userId).filter(
    (view) => kinds.includes(view.kind),
  );
  const userById = await queryUsers(context, views.flatMap(listReferencedUserIds));
  return views.map((view) => attachUsers(view, userById));
}

/** Emits the chat's cached and unsent messages of category, oldest first. */
export function observeSharedMedia(
  context: ClientContext,
  chatId: string,
  category: MediaCategory,
): Observable<MessageView[]> {
  const { database } = context;
  return database.observeQuery([database.messages, ...getChatViewStores(context)], () =>
    querySharedMedia(context, chatId, category),
  );
}

/**
 * Caches the newest page of the chat's messages of category. With a cursor, it caches the first later page that has
 * an uncached message, so that a list of the cached messages grows with each call.
 */
export async function fetchSharedMediaPage(
  context: ClientContext,
  chatId: string,
  category: MediaCategory,
  cursor?: string,
): Promise<{ nextCursor: string | null }> {
  const { api, database } = context;
  const chatBeforeRequest = await database.chats.findById(chatId);
  if (!chatBeforeRequest?.existsOnServer) return { nextCursor: null };
  const { messages, nextCursor } = await api.sendRequest(mediaEndpoints.listSharedMedia, {
    params: { chatId },
    querystring: { category, cursor },
  });
  const cachedMessages = await database.messages.findByIds(messages.map(({ id }) => id));
  if (cursor && nextCursor && cachedMessages.length === messages.length) {
    return fetchSharedMediaPage(context, chatId, category, nextCursor);
  }
  // The server read the page at this version or a later one.
  const page = { messages, version: chatBeforeRequest.version };
  await database.runTransaction(async (transaction) => {
    const chat = await database.chats.findById(chatId);
    if (chat) transaction.saveValue(database.chats, await stageMessages(context, transaction, chat, page));
  });
  return { nextCursor };
}
