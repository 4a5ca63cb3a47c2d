import type { MessageKind } from '@messenger/protocol';
import { type AliasedRawBuilder, type RawBuilder, sql } from 'kysely';
import type { MemberMessageRow, MessageRow } from './message-view';
import type { MessageDetails } from './tables';

/** Selects a MessageRow from the current row of `messages`. */
export const messageColumns = [
  sql<string>`messages.id`.as('id'),
  sql<string>`messages.client_id`.as('clientId'),
  sql<string>`messages.chat_id`.as('chatId'),
  sql<string>`messages.sender_id`.as('senderId'),
  sql<number>`messages.seq`.as('seq'),
  sql<number>`messages.version`.as('version'),
  sql<MessageKind>`messages.kind`.as('kind'),
  sql<string | null>`messages.text`.as('text'),
  sql<MessageDetails>`messages.details`.as('details'),
  sql<number>`to_epoch_ms(messages.created_at)`.as('createdAt'),
];

// The expressions below also need the reader's row of `memberships` in scope.

const fromMemberState = sql`
  from message_user_states states where states.message_id = messages.id and states.user_id = memberships.user_id`;

export const isVisibleToMember = sql<boolean>`(
  not messages.is_deleted and messages.seq > memberships.cleared_seq
  and (select states.is_deleted ${fromMemberState}) is not true
)`;

const isQuoteDeleted = sql<boolean | null>`messages.details ? 'replyTo' and (
  select states.is_deleted from message_user_states states
  where states.message_id = (messages.details #>> '{replyTo,id}')::uuid and states.user_id = memberships.user_id
)`;

/** Selects a MemberMessageRow. */
export const memberMessageColumns = [
  ...messageColumns,
  isVisibleToMember.as('isVisible'),
  isQuoteDeleted.as('isQuoteDeleted'),
  sql<boolean>`memberships.role = 'subscriber'`.as('isSubscriber'),
  sql<string | null>`(select states.reaction ${fromMemberState})`.as('ownReaction'),
];

function buildJsonObject<Row>(columns: AliasedRawBuilder<unknown, string>[]): RawBuilder<Row> {
  const entries = columns.map(({ alias, expression }) => sql`${sql.lit(alias)}, ${expression}`);
  return sql`json_build_object(${sql.join(entries)})`;
}

// These return a row as one value, for a subquery. A list of messages is several times faster with columns.
export const messageRowJson = buildJsonObject<MessageRow>(messageColumns);
export const memberMessageRowJson = buildJsonObject<MemberMessageRow>(memberMessageColumns);
