import { ApiError, canEditMessage, EDIT_PERIOD_MS } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { changeChatAsMember } from '../chats/chat-change';
import { assertNotBlocked, assertPermission } from '../chats/memberships';
import { getVisibleMessage, type MessageLocation } from './message-queries';
import { mergeDetails, updateCopies, updateMessage } from './update-message';

export function editMessage(
  context: ServerContext,
  userId: string,
  location: MessageLocation,
  text: string,
): Promise<void> {
  return changeChatAsMember(context, location.chatId, userId, async (change, membership) => {
    const message = await getVisibleMessage(change.transaction, userId, location);
    assertPermission(canEditMessage(membership, message, userId), membership, `edit message ${message.id}`);
    if (message.text === text) return;
    await assertNotBlocked(change.transaction, location.chatId);

    const editedAt = change.now.getTime();
    if (editedAt - message.createdAt > EDIT_PERIOD_MS) {
      throw new ApiError('edit_period_expired', `message ${message.id} is older than ${EDIT_PERIOD_MS} ms`);
    }
    const editedMessage = await updateMessage(change, message.id, {
      text,
      details: mergeDetails({ editedAt }),
    });
    await updateCopies(change, editedMessage, membership.pinnedMessageId);
  });
}
