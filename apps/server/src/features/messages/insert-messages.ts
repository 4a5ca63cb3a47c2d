import type { Message } from '@messenger/protocol';
import type { Pool } from 'pg';
import { MESSAGE_JSON_SQL } from './message-json';
import type { MessageDetails } from './tables';

export interface NewMessage extends Pick<
  Message,
  'id' | 'clientId' | 'chatId' | 'senderId' | 'kind' | 'text'
> {
  details: MessageDetails;
}

export interface InsertResult {
  message: Message;
  /** False if a message with this id was already stored. */
  isNew: boolean;
}

// The lateral subqueries force index lookups, so a plan that was cached while a table was small stays fast.
const INSERT_MESSAGES_SQL = `
  with requests as (
    select * from rows from (
      json_to_recordset($1) as (
        id uuid, "clientId" uuid, "chatId" uuid, "senderId" uuid, kind text, text text, details jsonb
      )
    ) with ordinality as request (id, client_id, chat_id, sender_id, kind, text, details, position)
  ),
  duplicates as (
    select stored.* from requests, lateral (select * from messages where id = requests.id limit 1) stored
  ),
  -- The row lock on chats makes seq order equal commit order. Locking in id order prevents deadlocks.
  -- The lock on memberships skips a sender whose removal committed while this statement waited.
  authorized as (
    select request.*, chat.last_seq, chat.version
    from (select * from requests where id not in (select id from duplicates) order by chat_id) request,
    lateral (
      select chats.last_seq, chats.version
      from chats join memberships on memberships.chat_id = chats.id
      where chats.id = request.chat_id and memberships.user_id = request.sender_id
      for no key update of chats for key share of memberships
    ) chat
  ),
  inserted as (
    insert into messages (id, client_id, chat_id, sender_id, kind, text, details, created_at, seq, version)
    select id, client_id, chat_id, sender_id, kind, text, details, $2,
      last_seq + row_number() over by_chat, version + row_number() over by_chat
    from authorized
    window by_chat as (partition by chat_id order by position)
    returning *
  ),
  updated_chats as (
    update chats set last_seq = counters.seq, version = counters.version
    from (select chat_id, max(seq) as seq, max(version) as version from inserted group by chat_id) counters
    where chats.id = counters.chat_id and chats.id = any(array(select chat_id from inserted))
  )
  select ${MESSAGE_JSON_SQL} as message, true as "isNew" from inserted messages
  union all
  select ${MESSAGE_JSON_SQL}, false from duplicates messages`;

// The key includes chatId, so that an unauthorized message cannot replace an authorized one with the same id.
function getDeduplicationKey({ id, chatId }: NewMessage): string {
  return id + chatId;
}

/**
 * Stores newMessages with one prepared statement, and returns one result per element, in order.
 * A result is undefined if the sender is not a member of the chat.
 */
export async function insertMessages(
  pool: Pool,
  newMessages: NewMessage[],
  createdAt: Date,
): Promise<(InsertResult | undefined)[]> {
  const firstMessageByKey = new Map<string, NewMessage>();
  for (const newMessage of newMessages) {
    const key = getDeduplicationKey(newMessage);
    if (!firstMessageByKey.has(key)) firstMessageByKey.set(key, newMessage);
  }

  // Kysely cannot name a prepared statement, and planning this one takes longer than running it.
  const { rows } = await pool.query<InsertResult>({
    name: 'insert_messages',
    text: INSERT_MESSAGES_SQL,
    values: [JSON.stringify([...firstMessageByKey.values()]), createdAt],
  });

  const resultById = new Map(rows.map((row) => [row.message.id, row]));
  return newMessages.map((newMessage) => {
    const result = resultById.get(newMessage.id);
    const isRepeated = firstMessageByKey.get(getDeduplicationKey(newMessage)) !== newMessage;
    return result && isRepeated ? { ...result, isNew: false } : result;
  });
}
