import type { Message } from '@messenger/protocol';
import type { Pool } from 'pg';
import { MESSAGE_JSON_SQL } from './message-json';
import type { MessageDetails } from './tables';

export interface NewMessage extends Pick<
  Message,
  'id' | 'clientId' | 'chatId' | 'senderId' | 'kind' | 'text'
> {
  details: MessageDetails;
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
  authorized as (
    select request.*, chat.last_seq, chat.version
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
  ),
  inserted as (
    insert into messages
      (id, client_id, chat_id, sender_id, kind, text, details, search_words, created_at, seq, version)
    select id, client_id, chat_id, sender_id, kind, text, details, search_words, $2,
      last_seq + row_number() over by_chat, version + row_number() over by_chat
    from authorized
    window by_chat as (partition by chat_id order by position)
    returning *
  ),
  queued_pushes as (
    insert into unpushed_chats (chat_id, first_seq)
    select chat_id, min(seq) from inserted group by chat_id
    on conflict do nothing
  ),
  updated_chats as (
    update chats set last_seq = counters.seq, version = counters.version
    from (select chat_id, max(seq) as seq, max(version) as version from inserted group by chat_id) counters
    where chats.id = counters.chat_id and chats.id = any(array(select chat_id from inserted))
  )
  select authorized.position::integer, ${MESSAGE_JSON_SQL} as message
  from inserted messages join authorized using (id)`;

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
  const { rows } = await pool.query<{ position: number; message: Message }>({
    name: 'insert_messages',
    text: INSERT_MESSAGES_SQL,
    values: [JSON.stringify(newMessages), createdAt],
  });
  const messageByPosition = new Map(rows.map((row) => [row.position, row.message]));
  return newMessages.map((_newMessage, index) => messageByPosition.get(index + 1));
}
