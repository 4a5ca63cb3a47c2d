import { type Chat, MAX_UNREAD_COUNT, type Message, type User } from '@messenger/protocol';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { messageJson } from '../messages/message-json';
import { buildUserJson } from '../users/profiles';
import { createNotAMemberError } from './memberships';

const lastMessage = sql<Message | null>`(
  select ${messageJson} from messages
  where messages.chat_id = chats.id and not messages.is_deleted
  order by messages.seq desc limit 1
)`;

const unreadCount = sql<number>`(
  select count(*)::integer from (
    select from messages
    where messages.chat_id = chats.id and messages.seq > memberships.last_read_seq
      and messages.sender_id <> memberships.user_id and not messages.is_deleted
    order by messages.seq limit ${MAX_UNREAD_COUNT}
  ) unread_messages
)`;

function buildPeerJson(viewerId: string): RawBuilder<User | null> {
  return sql`(
    select ${buildUserJson(viewerId)} from memberships peers join users on users.id = peers.user_id
    where chats.type = 'direct' and peers.chat_id = chats.id and peers.user_id <> memberships.user_id
  )`;
}

function buildPeerReceipt(column: 'last_delivered_seq' | 'last_read_seq'): RawBuilder<number> {
  return sql`(
    select coalesce(max(${sql.id('peers', column)}), 0) from memberships peers
    where peers.chat_id = chats.id and peers.user_id <> memberships.user_id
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
      'chats.version',
      'chats.lastSeq',
      'memberships.role',
      'memberships.lastDeliveredSeq',
      'memberships.lastReadSeq',
      sql<number>`to_epoch_ms(chats.created_at)`.as('createdAt'),
      buildPeerJson(viewerId).as('peer'),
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
