import {
  type Chat,
  type ChatSettings,
  MAX_UNREAD_COUNT,
  type Message,
  MISSED_CALL_STATES,
  type User,
} from '@messenger/protocol';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { isVisibleToMember, memberMessageJson } from '../messages/message-json';
import { buildUserJson } from '../users/profiles';
import { createNotAMemberError } from './memberships';

const lastMessage = sql<Message | null>`(
  select ${memberMessageJson} from messages
  where messages.chat_id = chats.id and ${isVisibleToMember}
  order by messages.seq desc limit 1
)`;

const pinnedMessage = sql<Message | null>`(
  select ${memberMessageJson} from messages where messages.id = chats.pinned_message_id and ${isVisibleToMember}
)`;

/** The unread count of the current row of `memberships`. */
export const unreadCount = sql<number>`(
  select count(*)::integer from (
    select from messages
    where messages.chat_id = memberships.chat_id and messages.seq > memberships.last_read_seq
      and messages.sender_id <> memberships.user_id and messages.kind <> 'system' and ${isVisibleToMember}
      and (messages.kind <> 'call' or messages.details #>> '{call,state}' = any(${MISSED_CALL_STATES}))
    order by messages.seq limit ${MAX_UNREAD_COUNT}
  ) unread_messages
)`;

export const memberCount = sql<number>`(select member_count from member_counts where chat_id = chats.id)`;

const gameVersion = sql<number | null>`(select max(games.version) from games where games.chat_id = chats.id)`;

const settings = sql<ChatSettings>`json_build_object(
  'isMuted', is_muted, 'isPinned', is_pinned, 'isHidden', is_hidden, 'clearedSeq', cleared_seq
)`;

function buildPeerJson(viewerId: string): RawBuilder<User | null> {
  return sql`(
    select ${buildUserJson(viewerId)} from memberships peers join users on users.id = peers.user_id
    where chats.type = 'direct' and peers.chat_id = chats.id and peers.user_id <> memberships.user_id
  )`;
}

// A new member's receipts start at joined_seq, which does not mean that the member has seen those messages.
function buildPeerReceipt(column: 'last_delivered_seq' | 'last_read_seq'): RawBuilder<number> {
  return sql`(
    select coalesce(max(${sql.id('peers', column)}), 0) from memberships peers
    where chats.type <> 'channel' and peers.chat_id = chats.id and peers.user_id <> memberships.user_id
      and ${sql.id('peers', column)} > peers.joined_seq
  )`;
}

// One statement reads every field, so version, lastMessage and unreadCount agree with each other.
function selectChats(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'memberships' | 'chats', Chat> {
  return database
    .selectFrom('memberships')
    .innerJoin('chats', 'chats.id', 'memberships.chatId')
    .where('memberships.userId', '=', viewerId)
    .select([
      'chats.id',
      'chats.type',
      'chats.title',
      'chats.description',
      'chats.username',
      'chats.avatarKey',
      'chats.version',
      'chats.lastSeq',
      'memberships.role',
      'memberships.settingsVersion',
      'memberships.lastDeliveredSeq',
      'memberships.lastReadSeq',
      sql<number>`to_epoch_ms(chats.created_at)`.as('createdAt'),
      buildPeerJson(viewerId).as('peer'),
      settings.as('settings'),
      memberCount.as('memberCount'),
      gameVersion.as('gameVersion'),
      pinnedMessage.as('pinnedMessage'),
      lastMessage.as('lastMessage'),
      unreadCount.as('unreadCount'),
      buildPeerReceipt('last_delivered_seq').as('peerDeliveredSeq'),
      buildPeerReceipt('last_read_seq').as('peerReadSeq'),
    ]);
}

export async function getChat(database: Database, viewerId: string, chatId: string): Promise<Chat> {
  const chat = await selectChats(database, viewerId)
    .where('memberships.chatId', '=', chatId)
    .executeTakeFirst();
  if (!chat) throw createNotAMemberError(chatId, viewerId);
  return chat;
}

/** Pages by id rather than by activity, so that a new message cannot move a chat across a page boundary. */
export async function listChats(
  database: Database,
  viewerId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<{ chats: Chat[]; nextCursor: string | null }> {
  let query = selectChats(database, viewerId).orderBy('memberships.chatId').limit(limit);
  if (cursor) query = query.where('memberships.chatId', '>', cursor);
  const chats = await query.execute();
  return { chats, nextCursor: chats[limit - 1]?.id ?? null };
}
