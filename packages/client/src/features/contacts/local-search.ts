import type { User } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { ClientContext } from '../../client';
import { buildSearchConditions } from '../../database/search-column';
import { type ChatView, getChatViewStores, isListed, queryChatViews } from '../chats/chat-view';

export interface LocalSearchResults {
  /** The contacts, then the other users with a direct chat, each in order of name. */
  users: User[];
  /** Groups and channels. */
  chats: ChatView[];
  hasMore: boolean;
}

async function searchLocalDatabase(
  context: ClientContext,
  query: string,
  limit: number,
): Promise<LocalSearchResults> {
  const { database } = context;
  const conditions = buildSearchConditions(query);
  const contacts = await database.users.queryValues(
    Q.where('is_contact', true),
    ...conditions,
    Q.sortBy('sort_name'),
    Q.take(limit),
  );
  const otherUsers = await database.users.queryValues(
    Q.where('is_contact', false),
    ...conditions,
    Q.sortBy('sort_name'),
  );
  const users = [...contacts, ...otherUsers];

  const directChats = await queryChatViews(
    context,
    await database.chats.queryValues(Q.where('peer_id', Q.oneOf(users.map((user) => user.id)))),
  );
  const chatByPeerId = new Map(directChats.map((chat) => [chat.peerId, chat]));
  function isShown(user: User): boolean {
    const chat = chatByPeerId.get(user.id);
    if (chat?.settings.isHidden || user.isDeleted) return false;
    return user.contactName !== undefined || (chat !== undefined && isListed(chat));
  }

  const titledChats = await database.chats.queryValues(
    Q.where('peer_id', ''),
    ...conditions,
    Q.sortBy('last_activity_at', Q.desc),
    Q.take(limit),
  );
  const chats = (await queryChatViews(context, titledChats)).filter((chat) => !chat.settings.isHidden);
  const hasMore = contacts.length === limit || titledChats.length === limit;
  return { users: users.filter(isShown), chats, hasMore };
}

/** Searches without the network. Hidden chats and their users are left out. An empty query matches everything. */
export function observeLocalSearch(
  context: ClientContext,
  query: string,
  limit: number,
): Observable<LocalSearchResults> {
  return context.database.observeQuery(getChatViewStores(context), () =>
    searchLocalDatabase(context, query, limit),
  );
}
