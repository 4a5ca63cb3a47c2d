import {
  ApiError,
  canPinMessages,
  type ChatInfoChanges,
  type ChatSettings,
  type ChatType,
  isAdminRole,
} from '@messenger/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { getUserRoom } from '../../gateway/rooms';
import { assertOwnPhoto } from '../media/attachments';
import { addSystemMessage } from '../messages/add-message';
import { getVisibleMessage } from '../messages/message-queries';
import { changeChatAsMember, invalidateChat } from './chat-change';
import { assertNotBlocked, assertPermission } from './memberships';

export function assertUsernameAllowed(type: ChatType, username?: string | null): void {
  if (username && type !== 'channel') {
    throw new ApiError('validation_failed', `a chat of type ${type} cannot have a username`);
  }
}

export function updateChatInfo(
  context: ServerContext,
  actorId: string,
  chatId: string,
  changes: ChatInfoChanges,
): Promise<void> {
  return changeChatAsMember(context, chatId, actorId, async (change, actor) => {
    assertPermission(isAdminRole(actor.role), actor, 'change the chat');
    assertUsernameAllowed(actor.type, changes.username);
    const { transaction } = change;
    if (changes.avatarKey) await assertOwnPhoto(transaction, actorId, changes.avatarKey);
    const previous = await transaction
      .selectFrom('chats')
      .select(['title', 'description'])
      .where('id', '=', chatId)
      .executeTakeFirstOrThrow();
    const next = { ...previous, ...changes };
    await transaction.updateTable('chats').set(next).where('id', '=', chatId).execute();

    if (next.title !== previous.title) {
      await addSystemMessage(change, actorId, { type: 'titleChanged', title: changes.title });
    }
    if (next.description !== previous.description) {
      await addSystemMessage(change, actorId, { type: 'descriptionChanged' });
    }
    invalidateChat(change);
  });
}

export function setPinnedMessage(
  context: ServerContext,
  actorId: string,
  chatId: string,
  messageId: string | null,
): Promise<void> {
  return changeChatAsMember(context, chatId, actorId, async (change, actor) => {
    assertPermission(canPinMessages(actor), actor, 'pin messages');
    await assertNotBlocked(change.transaction, chatId);
    if (messageId === actor.pinnedMessageId) return;
    if (messageId) {
      await getVisibleMessage(change.transaction, actorId, { chatId, messageId });
      await addSystemMessage(change, actorId, { type: 'messagePinned' });
    }
    await change.transaction
      .updateTable('chats')
      .set({ pinnedMessageId: messageId })
      .where('id', '=', chatId)
      .execute();
    invalidateChat(change);
  });
}

/** Does nothing if userId is not a member. */
export async function updateChatSettings(
  { database, gateway }: ServerContext,
  userId: string,
  chatId: string,
  changes: Partial<ChatSettings>,
): Promise<void> {
  const { numUpdatedRows } = await database
    .updateTable('memberships')
    .from('chats')
    .set({
      ...changes,
      clearedSeq: sql`greatest(cleared_seq, least(${changes.clearedSeq ?? 0}, chats.last_seq))`,
      settingsVersion: sql`settings_version + 1`,
    })
    .where((builder) => builder.and({ chatId, userId, 'chats.id': chatId }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0n) gateway.to(getUserRoom(userId)).emit('chatChanged', { chatId });
}
