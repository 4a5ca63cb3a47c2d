import {
  type Chat,
  type ChatSettings,
  MAX_UNREAD_COUNT,
  MISSED_CALL_STATES,
  type User,
} from '@messenger/protocol';
import { type RawBuilder, sql } from 'kysely';
import { NIL as NIL_UUID } from 'uuid';
import type { ServerContext } from '../../context';
import { isVisibleToMember, memberMessageRowJson } from '../messages/message-columns';
import { type MemberMessageRow, serializeMemberMessage } from '../messages/message-view';
import { buildUserJson } from '../users/profiles';
import { createNotAMemberError } from './memberships';

interface ChatRow extends Omit<Chat, 'lastMessage' | 'pinnedMessage'> {
  lastMessage: MemberMessageRow | null;
  pinnedMessage: MemberMessageRow | null;
}

const lastMessage = sql<MemberMessageRow | null>`(
  select ${memberMessageRowJson} from messages
  where messages.chat_id = chats.id and ${isVisibleToMember}
  order by messages.seq desc limit 1
)`;

const pinnedMessage = sql<MemberMessageRow | null>`(
  select ${memberMessageRowJson} from messages where messages.id = chats.pinned_message_id and ${isVisibleToMember}
)`;

/** Selects one empty row per unread message of the current row of `memberships`, up to maxCount. */
export function selectUnreadMessages(maxCount: number): RawBuilder<unknown> {
  return sql`(
    select from messages
    where messages.chat_id = memberships.chat_id and messages.seq > memberships.last_read_seq
      and messages.sender_id <> memberships.user_id and messages.kind <> 'system' and ${isVisibleToMember}
      and (messages.kind <> 'call' or messages.details #>> '{call,state}' = any(${MISSED_CALL_STATES}))
    order by messages.seq limit ${maxCount}
  )`;
}

export function buildUnreadCount(maxCount: number): RawBuilder<number> {
  return sql`(select count(*)::integer from ${selectUnreadMessages(maxCount)} unread_messages)`;
}

export const memberCount = sql<number>`(select member_count from member_counts where chat_id = chats.id)`;

const gameVersion = sql<number | null>`(select max(games.version) from games where games.chat_id = chats.id)`;

const settings = sql<ChatSettings>`json_build_object(
  'isMuted', is_muted, 'isPinned', is_pinned, 'isHidden', is_hidden, 'clearedSeq', cleared_seq
)`;

function buildPeerJson(viewerId: string): RawBuilder<User | null> {
  return sql`(
    select ${buildUserJson(viewerId)} from users
    where users.id = (
      select user_id from memberships peers
      where chats.type = 'direct' and chat_id = chats.id and user_id <> ${viewerId}
    )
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
function selectChats(viewerId: string, minChatId: string, limit: number): RawBuilder<ChatRow> {
  return sql`
    select chats.id, chats.type, chats.title, chats.description, chats.username, chats.version, memberships.role,
      chats.avatar_key as "avatarKey",
      chats.last_seq as "lastSeq",
      to_epoch_ms(chats.created_at) as "createdAt",
      memberships.settings_version as "settingsVersion",
      memberships.last_delivered_seq as "lastDeliveredSeq",
      memberships.last_read_seq as "lastReadSeq",
      ${buildPeerJson(viewerId)} as peer,
      ${settings} as settings,
      ${memberCount} as "memberCount",
      ${gameVersion} as "gameVersion",
      ${pinnedMessage} as "pinnedMessage",
      ${lastMessage} as "lastMessage",
      ${buildUnreadCount(MAX_UNREAD_COUNT)} as "unreadCount",
      ${buildPeerReceipt('last_delivered_seq')} as "peerDeliveredSeq",
      ${buildPeerReceipt('last_read_seq')} as "peerReadSeq"
    from (
      select * from memberships where user_id = ${viewerId} and chat_id >= ${minChatId} order by chat_id limit ${limit}
    ) memberships
    -- "limit 1" keeps the subquery at one index lookup for each membership, whatever the cached plan has estimated.
    cross join lateral (select * from chats where chats.id = memberships.chat_id limit 1) chats
    order by memberships.chat_id`;
}

function serializeChat(row: ChatRow): Chat {
  return {
    ...row,
    lastMessage: row.lastMessage && serializeMemberMessage(row.lastMessage),
    pinnedMessage: row.pinnedMessage && serializeMemberMessage(row.pinnedMessage),
  };
}

/** Returns up to limit chats of viewerId in order of id, starting at minChatId. */
async function readChats(
  { database, databasePool }: ServerContext,
  viewerId: string,
  minChatId: string,
  limit: number,
): Promise<Chat[]> {
  const query = selectChats(viewerId, minChatId, limit).compile(database.withoutPlugins());
  // Kysely cannot name a prepared statement, and planning this one takes several times as long as reading a chat.
  const { rows } = await databasePool.query<ChatRow>({
    name: 'select_chats',
    text: query.sql,
    values: [...query.parameters],
  });
  return rows.map(serializeChat);
}

export async function getChat(context: ServerContext, viewerId: string, chatId: string): Promise<Chat> {
  const [chat] = await readChats(context, viewerId, chatId, 1);
  if (chat?.id !== chatId) throw createNotAMemberError(chatId, viewerId);
  return chat;
}

/** Pages by id rather than by activity, so that a new message cannot move a chat across a page boundary. */
export async function listChats(
  context: ServerContext,
  viewerId: string,
  { cursor = NIL_UUID, limit }: { cursor?: string; limit: number },
): Promise<{ chats: Chat[]; nextCursor: string | null }> {
  const chatsFromCursor = await readChats(context, viewerId, cursor, limit + 1);
  const chats = chatsFromCursor.filter((chat) => chat.id !== cursor).slice(0, limit);
  return { chats, nextCursor: chats[limit - 1]?.id ?? null };
}
