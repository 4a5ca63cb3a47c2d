import { canDeleteForEveryone, canPost, type DeletionScope } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { changeChatAsMember, type ChatChange, invalidateChat } from '../chats/chat-change';
import { assertPermission, type Membership } from '../chats/memberships';
import { getMessage, type MessageLocation } from './message-queries';
import { updateCopies, updateMessage, updateReplies } from './update-message';

/** Replaces a message with a tombstone. The caller holds the chat's row lock and has authorized the deletion. */
export async function deleteForEveryone(
  change: ChatChange,
  messageId: string,
  pinnedMessageId: string | null,
): Promise<void> {
  const { transaction } = change;
  const { isDeleted } = await transaction
    .selectFrom('messages')
    .select('isDeleted')
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow();
  if (isDeleted) return;
  await transaction.deleteFrom('messageUserStates').where('messageId', '=', messageId).execute();
  const tombstone = await updateMessage(change, messageId, { text: null, details: { isDeleted: true } });
  await updateCopies(change, tombstone, pinnedMessageId);
}

async function deleteForMember(
  change: ChatChange,
  messageId: string,
  { userId, pinnedMessageId }: Membership,
): Promise<void> {
  await change.transaction
    .insertInto('messageUserStates')
    .values({ messageId, userId, isDeleted: true })
    .onConflict((conflict) => conflict.columns(['messageId', 'userId']).doUpdateSet({ isDeleted: true }))
    .execute();
  // The new versions make the member's other devices fetch the tombstone, and the replies without its text.
  await updateMessage(change, messageId, {});
  await updateReplies(change, messageId, {});
  if (messageId === pinnedMessageId) invalidateChat(change, [userId]);
}

/** A repeated call changes nothing. */
export function deleteMessage(
  context: ServerContext,
  userId: string,
  location: MessageLocation,
  scope: DeletionScope,
): Promise<void> {
  return changeChatAsMember(context, location.chatId, userId, async (change, membership) => {
    const message = await getMessage(change.transaction, userId, location);
    const isAllowed =
      scope === 'self' ? canPost(membership) : canDeleteForEveryone(membership, message, userId);
    assertPermission(isAllowed, membership, `delete message ${message.id} with scope ${scope}`);
    if (scope === 'everyone') await deleteForEveryone(change, message.id, membership.pinnedMessageId);
    else if (!message.isDeleted) await deleteForMember(change, message.id, membership);
  });
}
