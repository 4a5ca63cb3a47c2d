import type { Message } from '@messenger/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getChatRoom, getUserRoom, selectUserSockets } from '../../gateway/rooms';
import type { ChatChange } from '../chats/chat-change';
import { hideSender, memberMessageJson } from './message-json';

/** A message as the members userIds see it. */
interface MemberView {
  message: Message;
  userIds: string[];
}

/** Groups the members by the own state that memberMessageJson reads. Members without such state are omitted. */
async function listMemberViews(
  database: Database,
  { id, chatId, seq, replyTo }: Message,
  isChannel: boolean,
): Promise<MemberView[]> {
  const { rows } = await sql<MemberView>`
    with member_states as (
      select *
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
      ) admin_states using (user_id)
    ),
    state_groups as (
      select array_agg(user_id) as user_ids from member_states
      -- The subquery is one index lookup per row. A join can read all of a channel's memberships.
      where (select true from memberships where chat_id = ${chatId} and user_id = member_states.user_id)
      group by reaction, is_deleted, is_quote_deleted, is_cleared, is_channel_admin
    )
    select user_ids, ${memberMessageJson} as message
    from state_groups
    join memberships on memberships.chat_id = ${chatId} and memberships.user_id = user_ids[1]
    join messages on messages.id = ${id}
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
  const defaultView = isChannel ? hideSender(message) : message;
  const views = await listMemberViews(change.transaction, message, isChannel);
  const roomsWithView = views.flatMap((view) => view.userIds).map(getUserRoom);
  change.afterCommit((gateway) => {
    gateway.to(getChatRoom(message.chatId)).except(roomsWithView).emit(eventName, { message: defaultView });
    for (const view of views) {
      selectUserSockets(gateway, view.userIds).emit(eventName, { message: view.message });
    }
  });
}
