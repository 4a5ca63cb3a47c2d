import type { ServerContext } from '../../context';
import { getChatRoom, getUserRoom, selectUserSockets } from '../../gateway/rooms';

/** Subscribes the devices of userIds to the chat's events. Call it after the memberships commit. */
export function joinChatRoom(context: ServerContext, chatId: string, userIds: string[]): void {
  const sockets = selectUserSockets(context.gateway, userIds);
  sockets.socketsJoin(getChatRoom(chatId));
  sockets.emit('chatChanged', { chatId });
}

export function leaveChatRoom(context: ServerContext, chatId: string, userId: string): void {
  const sockets = context.gateway.to(getUserRoom(userId));
  sockets.socketsLeave(getChatRoom(chatId));
  sockets.emit('chatChanged', { chatId });
}

/** Invalidates the copies of userId's profile that other users hold in Chat.peer. */
export async function notifyDirectChatPeers(context: ServerContext, userId: string): Promise<void> {
  const chats = await context.database
    .selectFrom('memberships')
    .innerJoin('chats', 'chats.id', 'memberships.chatId')
    .select('chats.id')
    .where('memberships.userId', '=', userId)
    .where('chats.type', '=', 'direct')
    .execute();
  for (const chat of chats) {
    context.gateway
      .to(getChatRoom(chat.id))
      .except(getUserRoom(userId))
      .emit('chatChanged', { chatId: chat.id });
  }
}
