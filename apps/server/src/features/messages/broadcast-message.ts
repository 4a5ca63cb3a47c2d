import type { Message } from '@messenger/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getChatRoom, getUserRoom, selectUserSockets } from '../../gateway/rooms';
import type { ChatChange } from '../chats/chat-change';
import { applyMemberState, type MemberState } from './message-view';

interface MemberGroup extends MemberState {
  userIds: string[];
}

/** Groups the members by their state of the message. Members with the default state are omitted. */
async function listMemberGroups(
  database: Database,
  { id, chatId, seq, replyTo }: Message,
  isChannel: boolean,
): Promise<MemberGroup[]> {
  const { rows } = await sql<MemberGroup>`
    select array_agg(user_id) as user_ids, reaction as own_reaction, is_quote_deleted,
      (is_deleted or is_cleared) is not true as is_visible,
      ${isChannel} and is_channel_admin is null as is_subscriber
    from (select user_id, reaction, is_deleted from message_user_states where message_id = ${id}) own_states
    full join (
      select user_id, true as is_quote_deleted from message_user_states
      where message_id = ${replyTo?.id ?? null} and is_deleted
    ) quote_states using (user_id)
    full join (
      select user_id, true as is_cleared from memberships
      where chat_id = ${chatId} and cleared_seq > 0 and cleared_seq >= ${seq}
    ) history_states using (user_id)
    full join (
      select user_id, true as is_channel_admin from memberships
      where ${isChannel} and chat_id = ${chatId} and role in ('owner', 'admin')
    ) admin_states using (user_id) as states
    -- The subquery is one index lookup per row. A join can read all of a channel's memberships.
    where (select true from memberships where chat_id = ${chatId} and user_id = states.user_id)
    group by own_reaction, is_quote_deleted, is_visible, is_subscriber
  `.execute(database);
  return rows;
}

/** After the commit, sends each member the same value that a fetch would return to that member. */
export async function broadcastMessage(
  change: ChatChange,
  eventName: 'messageAdded' | 'messageUpdated',
  message: Message,
): Promise<void> {
  const chat = await change.transaction
    .selectFrom('chats')
    .select('type')
    .where('id', '=', message.chatId)
    .executeTakeFirstOrThrow();
  const isChannel = chat.type === 'channel';
  const defaultState = { isVisible: true, isQuoteDeleted: false, isSubscriber: isChannel, ownReaction: null };
  const groups = await listMemberGroups(change.transaction, message, isChannel);
  change.afterCommit((gateway) => {
    gateway
      .to(getChatRoom(message.chatId))
      .except(groups.flatMap((group) => group.userIds).map(getUserRoom))
      .emit(eventName, { message: applyMemberState(message, defaultState) });
    for (const group of groups) {
      selectUserSockets(gateway, group.userIds).emit(eventName, {
        message: applyMemberState(message, group),
      });
    }
  });
}
