import { buildQuote, type Message } from '@messenger/protocol';
import { type Expression, sql } from 'kysely';
import type { Gateway } from '../../gateway/gateway-types';
import { getChatRoom, getUserRoom, selectUserSockets } from '../../gateway/rooms';
import { type ChatChange, invalidateChat } from '../chats/chat-change';
import { messageJson, tombstoneJson } from './message-json';
import { buildSearchVector } from './search-words';
import type { MessageDetails } from './tables';

/** The members who have the same own state for a message. */
interface StateGroup {
  reaction: string | null;
  isDeleted: boolean;
  userIds: string[];
}

export function mergeDetails(changes: MessageDetails): Expression<MessageDetails> {
  return sql`details || ${JSON.stringify(changes)}`;
}

function listStateGroups({ transaction, chatId }: ChatChange, messageId: string): Promise<StateGroup[]> {
  return transaction
    .selectFrom('messageUserStates')
    .innerJoin('memberships', 'memberships.userId', 'messageUserStates.userId')
    .select(['reaction', 'isDeleted', sql<string[]>`json_agg(memberships.user_id)`.as('userIds')])
    .where((builder) => builder.and({ chatId, messageId }))
    .groupBy(['reaction', 'isDeleted'])
    .execute();
}

/** Sends each member the same value that a fetch would return to that member. */
function emitUpdate(gateway: Gateway, message: Message, tombstone: Message, stateGroups: StateGroup[]): void {
  const roomsWithState = stateGroups.flatMap((group) => group.userIds).map(getUserRoom);
  gateway.to(getChatRoom(message.chatId)).except(roomsWithState).emit('messageUpdated', { message });
  for (const { reaction, isDeleted, userIds } of stateGroups) {
    selectUserSockets(gateway, userIds).emit('messageUpdated', {
      message: isDeleted ? tombstone : { ...message, ownReaction: reaction ?? undefined },
    });
  }
}

/** Changes a message, stamps it with the chat's next version and broadcasts it. The caller holds the chat's row lock. */
export async function updateMessage(
  change: ChatChange,
  messageId: string,
  { text, details }: { text?: string | null; details?: MessageDetails | Expression<MessageDetails> },
): Promise<Message> {
  const { transaction, chatId } = change;
  const { version } = await transaction
    .updateTable('chats')
    .set({ version: sql`version + 1` })
    .where('id', '=', chatId)
    .returning('version')
    .executeTakeFirstOrThrow();
  const { message, tombstone } = await transaction
    .updateTable('messages')
    .set({ version, details, text, searchWords: text && buildSearchVector(chatId, text) })
    .where('id', '=', messageId)
    .returning([messageJson.as('message'), tombstoneJson.as('tombstone')])
    .executeTakeFirstOrThrow();
  const stateGroups = await listStateGroups(change, messageId);
  change.afterCommit((gateway) => emitUpdate(gateway, message, tombstone, stateGroups));
  return message;
}

/** Updates the copies of a message's text: the quotes in its replies, and the chat's pinned message. */
export async function updateCopies(
  change: ChatChange,
  message: Message,
  pinnedMessageId: string | null,
): Promise<void> {
  const replies = await change.transaction
    .selectFrom('messages')
    .select('id')
    .where(sql`details #>> '{replyTo,id}'`, '=', message.id)
    .execute();
  for (const reply of replies) {
    await updateMessage(change, reply.id, { details: mergeDetails({ replyTo: buildQuote(message) }) });
  }
  if (message.id === pinnedMessageId) invalidateChat(change);
}
