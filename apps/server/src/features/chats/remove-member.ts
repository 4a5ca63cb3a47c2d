import { ApiError } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { leaveChatRoom } from './chat-events';
import { assertAdmin, findMembership, withChatLock } from './memberships';

export async function removeMember(
  context: ServerContext,
  actorId: string,
  chatId: string,
  userId: string,
): Promise<void> {
  const isRemoved = await withChatLock(context.database, chatId, actorId, async (transaction, actor) => {
    assertAdmin(actor);
    const member = await findMembership(transaction, chatId, userId);
    if (!member) return false;
    if (member.role === 'owner')
      throw new ApiError('permission_denied', `user ${userId} owns chat ${chatId}`);
    await transaction
      .deleteFrom('memberships')
      .where((builder) => builder.and({ chatId, userId }))
      .execute();
    return true;
  });
  if (isRemoved) leaveChatRoom(context, chatId, userId);
}
