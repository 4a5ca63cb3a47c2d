import type { Message } from '@messenger/protocol';
import type { Pool } from 'pg';
import { type MessageRow, serializeMessage } from './message-view';

export interface NewMessage extends Omit<MessageRow, 'seq' | 'version' | 'createdAt'> {
  searchWords: string | null;
}

// The lateral subqueries force index lookups, so a plan that was cached while a table was small stays fast.
const INSERT_MESSAGES_SQL = `
  with requests as (
    select * from rows from (
      json_to_recordset($1) as (
        id uuid, "clientId" uuid, "chatId" uuid, "senderId" uuid, kind text, text text, details jsonb,
        "searchWords" tsvector
      )
    ) with ordinality as request (id, client_id, chat_id, sender_id, kind, text, details, search_words, position)
  ),
  -- The row lock on chats makes seq order equal commit order. Locking in id order prevents deadlocks.
  -- The lock on memberships skips a sender whose removal committed while this statement waited.
  accepted as (
    select request.*,
      chat.last_seq + row_number() over by_chat as seq, chat.version + row_number() over by_chat as version,
      row_number() over by_chat = 1 as is_first_of_chat, lead(position) over by_chat is null as is_last_of_chat
    from (
      select distinct on (chat_id, id) * from requests
      where (select true from messages where messages.id = requests.id) is null
      order by chat_id, id, position
    ) request,
    lateral (
      select chats.last_seq, chats.version
      from chats join memberships on memberships.chat_id = chats.id
      where chats.id = request.chat_id and memberships.user_id = request.sender_id
        and chats.type <> 'channel'
        and (select true from blocks where direct_chat_id = chats.id limit 1) is null
      for no key update of chats for key share of memberships
    ) chat
    window by_chat as (partition by chat_id order by position)
  ),
  inserted as (
    insert into messages
      (id, client_id, chat_id, sender_id, kind, text, details, search_words, seq, version, created_at)
    select id, client_id, chat_id, sender_id, kind, text, details, search_words, seq, version, $2 from accepted
  ),
  queued_pushes as (
    insert into unpushed_chats (chat_id, first_seq)
    select chat_id, seq from accepted where is_first_of_chat
    on conflict do nothing
  ),
  updated_chats as (
    update chats set last_seq = accepted.seq, version = accepted.version
    from accepted
    where is_last_of_chat and chats.id = accepted.chat_id and chats.id = any(array(select chat_id from accepted))
  )
  select position::integer, seq::integer, version::integer from accepted`;

/**
 * Stores newMessages with one prepared statement, and returns one result per element, in order.
 * A result is undefined if its id is already stored, or if the sender cannot post to the chat.
 * It is also undefined for a channel, whose admins and subscribers receive different events.
 */
export async function insertMessages(
  pool: Pool,
  newMessages: NewMessage[],
  createdAt: Date,
): Promise<(Message | undefined)[]> {
  // Kysely cannot name a prepared statement, and planning this one takes longer than running it.
  const { rows } = await pool.query<{ position: number; seq: number; version: number }>({
    name: 'insert_messages',
    text: INSERT_MESSAGES_SQL,
    values: [JSON.stringify(newMessages), createdAt],
  });
  const countersByPosition = new Map(rows.map((row) => [row.position, row]));
  return newMessages.map((newMessage, index) => {
    const counters = countersByPosition.get(index + 1);
    return counters && serializeMessage({ createdAt: createdAt.getTime(), ...counters, ...newMessage });
  });
}
