import { ApiError } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { leaveChatRoom } from './chat-events';
import { assertAdmin, requireMembership, withChatLock } from './memberships';

export async function removeMember(
  context: ServerContext,
  actorId: string,
  chatId: string,
  userId: string,
): Promise<void> {
  await withChatLock(context.database, chatId, actorId, async (transaction, actor) => {
    assertAdmin(actor);
    const member = await requireMembership(transaction, chatId, userId);
    if (member.role === 'owner')
      throw new ApiError('permission_denied', `user ${userId} owns chat ${chatId}`);
    await transaction
      .deleteFrom('memberships')
      .where((builder) => builder.and({ chatId, userId }))
      .execute();
  });
  leaveChatRoom(context, chatId, userId);
}
