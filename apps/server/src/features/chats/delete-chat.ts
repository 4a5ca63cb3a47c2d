import type { ServerContext } from '../../context';
import { getChatRoom } from '../../gateway/rooms';
import { changeChatAsMember, type ChatChange, invalidateChat } from './chat-change';
import { assertPermission } from './memberships';

/** Ends all access at once. A job deletes the messages, so that the chat's row lock is held only briefly. */
export async function markChatDeleted(change: ChatChange): Promise<void> {
  const { transaction, chatId } = change;
  await transaction
    .updateTable('chats')
    .set({ isDeleted: true, username: null, inviteCode: null })
    .where('id', '=', chatId)
    .execute();
  await transaction.deleteFrom('memberships').where('chatId', '=', chatId).execute();
  invalidateChat(change);
  change.afterCommit((gateway) => gateway.to(getChatRoom(chatId)).socketsLeave(getChatRoom(chatId)));
}

export function deleteChat(context: ServerContext, actorId: string, chatId: string): Promise<void> {
  return changeChatAsMember(context, chatId, actorId, async (change, actor) => {
    assertPermission(actor.role === 'owner', actor, 'delete the chat');
    await markChatDeleted(change);
  });
}
