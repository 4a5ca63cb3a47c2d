import { randomUUID } from 'node:crypto';
import { ApiError, type Chat, type CreateChatRequest, getDirectChatId, type Role } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { joinChatRoom } from './chat-events';
import { getChat } from './chat-queries';

async function assertUsersExist(database: Database, userIds: string[]): Promise<void> {
  const users = await database.selectFrom('users').select('id').where('id', 'in', userIds).execute();
  if (users.length < userIds.length)
    throw new ApiError('user_not_found', 'memberIds contains an unknown user');
}

export async function createChat(
  context: ServerContext,
  creatorId: string,
  request: CreateChatRequest,
): Promise<Chat> {
  const isDirect = request.type === 'direct';
  const userIds = [...new Set([creatorId, ...request.memberIds])];
  if (isDirect && userIds.length === 1) {
    throw new ApiError('validation_failed', 'memberIds of a direct chat must name another user');
  }
  await assertUsersExist(context.database, userIds);

  const chatId = isDirect ? getDirectChatId(creatorId, request.memberIds[0]) : randomUUID();
  const creatorRole: Role = isDirect ? 'member' : 'owner';
  const now = context.clock.now();
  const isCreated = await context.database.transaction().execute(async (transaction) => {
    const chat = await transaction
      .insertInto('chats')
      .values({
        id: chatId,
        type: request.type,
        title: isDirect ? null : request.title,
        createdBy: creatorId,
        createdAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!chat) return false;
    await transaction
      .insertInto('memberships')
      .values(
        userIds.map((userId) => ({
          chatId,
          userId,
          role: userId === creatorId ? creatorRole : 'member',
          joinedAt: now,
        })),
      )
      .execute();
    return true;
  });

  if (isCreated) joinChatRoom(context, chatId, userIds);
  return getChat(context.database, creatorId, chatId);
}
