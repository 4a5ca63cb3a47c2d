import type { Message } from '@messenger/protocol';
import { type RawBuilder, sql } from 'kysely';

const REQUIRED_FIELDS_SQL = `
  jsonb_build_object(
    'id', messages.id, 'clientId', messages.client_id, 'chatId', messages.chat_id,
    'senderId', messages.sender_id, 'seq', messages.seq, 'version', messages.version,
    'kind', messages.kind, 'text', messages.text, 'createdAt', to_epoch_ms(messages.created_at)
  )`;

/** Converts a row of `messages` to a Message, without any member's own state. */
export const MESSAGE_JSON_SQL = `${REQUIRED_FIELDS_SQL} || messages.details`;
export const messageJson = sql.raw<Message>(MESSAGE_JSON_SQL);

const tombstoneFields = sql`'{"text": null, "isDeleted": true}'`;

// The expressions below also need the reader's row of `memberships` in scope.

const fromMemberState = sql`
  from message_user_states states where states.message_id = messages.id and states.user_id = memberships.user_id`;

export const isVisibleToMember = sql<boolean>`(
  not messages.is_deleted and messages.seq > memberships.cleared_seq
  and (select states.is_deleted ${fromMemberState}) is not true
)`;

/** Returns fields for a subscriber, and an empty object for any other role. */
function buildSubscriberFields(fields: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(case when memberships.role = 'subscriber' then jsonb_build_object(${fields}) else '{}' end)`;
}

const memberQuoteJson = sql`(
  case when (
    select states.is_deleted from message_user_states states
    where states.message_id = (messages.details #>> '{replyTo,id}')::uuid and states.user_id = memberships.user_id
  )
    then (messages.details -> 'replyTo') || ${tombstoneFields}
    else messages.details -> 'replyTo'
  end || ${buildSubscriberFields(sql`'senderId', messages.chat_id`)}
)`;

const memberDetails = sql`(
  case when messages.details ? 'replyTo'
    then jsonb_set(messages.details, '{replyTo}', ${memberQuoteJson})
    else messages.details
  end || jsonb_strip_nulls(jsonb_build_object('ownReaction', (select reaction ${fromMemberState})))
)`;

/**
 * A message as one member sees it. Every message in a response is built by this expression.
 * Each || copies its operands, so the small objects are joined first.
 */
export const memberMessageJson = sql<Message>`(${sql.raw(REQUIRED_FIELDS_SQL)} || (
  case when ${isVisibleToMember} then ${memberDetails} else ${tombstoneFields} end
  || ${buildSubscriberFields(sql`'senderId', messages.chat_id, 'clientId', messages.id`)}
))`;

/**
 * Returns a channel's message as memberMessageJson builds it for a subscriber: the sender is the channel.
 * clientId is replaced too, because id and clientId together would confirm a guessed senderId.
 */
export function hideSender(message: Message): Message {
  const { id, chatId, replyTo } = message;
  return {
    ...message,
    senderId: chatId,
    clientId: id,
    ...(replyTo && { replyTo: { ...replyTo, senderId: chatId } }),
  };
}
