import { MAX_BADGE_COUNT } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { ClientContext } from '../../client';
import { queryOutboxItems } from '../../outbox/outbox-items';
import { applyOutboxToChat, type ChatView, getChatViewStores, isListed, queryChatViews } from './chat-view';
import { getLastActivityAt, type LocalChat } from './chats-table';

/** Returns the chats that clauses select, and those with unsent settings, which the table's columns do not reflect. */
async function queryCandidateChats(
  { database }: ClientContext,
  ...clauses: Q.Clause[]
): Promise<LocalChat[]> {
  const settingsItems = (await queryOutboxItems(database)).filter(
    (item) => item.action.type === 'updateChatSettings',
  );
  const selectedChats = await database.chats.queryValues(...clauses);
  const changedChats = await database.chats.findByIds(settingsItems.map((item) => item.queueId));
  return [...new Set([...selectedChats, ...changedChats])].map((chat) =>
    applyOutboxToChat(chat, settingsItems),
  );
}

function compareChats(first: LocalChat, second: LocalChat): number {
  return (
    Number(second.settings.isPinned) - Number(first.settings.isPinned) ||
    getLastActivityAt(second) - getLastActivityAt(first)
  );
}

export interface ChatList {
  chats: ChatView[];
  hasMore: boolean;
}

/** Observes the first `limit` chats of the main list, or of the hidden list: pinned chats, then by latest activity. */
export function observeChatList(
  context: ClientContext,
  limit: number,
  isHidden = false,
): Observable<ChatList> {
  return context.database.observeQuery(getChatViewStores(context), async () => {
    const candidates = await queryCandidateChats(
      context,
      Q.where('is_hidden', isHidden),
      Q.sortBy('is_pinned', Q.desc),
      Q.sortBy('last_activity_at', Q.desc),
      Q.take(limit),
    );
    const chats = candidates.filter((chat) => chat.settings.isHidden === isHidden).sort(compareChats);
    return {
      chats: (await queryChatViews(context, chats)).filter(isListed),
      hasMore: candidates.length >= limit,
    };
  });
}

/** Emits null while the chat is not in the local database. */
export function observeChat(context: ClientContext, chatId: string): Observable<ChatView | null> {
  return context.database.observeQuery(getChatViewStores(context), async () => {
    const [chat] = await queryChatViews(context, await context.database.chats.findByIds([chatId]));
    return chat ?? null;
  });
}

export async function queryHiddenChatIds(context: ClientContext): Promise<Set<string>> {
  const chats = await queryCandidateChats(context, Q.where('is_hidden', true));
  return new Set(chats.filter((chat) => chat.settings.isHidden).map((chat) => chat.id));
}

/** The number on the app icon: the unread messages of direct chats and groups that are neither muted nor hidden. */
export function observeBadgeCount(context: ClientContext): Observable<number> {
  const { database } = context;
  return database.observeQuery([database.chats, database.outbox], async () => {
    const chats = await queryCandidateChats(context, Q.where('unread_count', Q.gt(0)));
    const unreadCount = chats
      .filter(({ type, settings }) => type !== 'channel' && !settings.isMuted && !settings.isHidden)
      .reduce((count, chat) => count + chat.unreadCount, 0);
    return Math.min(unreadCount, MAX_BADGE_COUNT);
  });
}
