import { type MessageClientEvents, sendMessageRequestSchema, typingRequestSchema } from '@messenger/protocol';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { type EventHandlers, parseEventPayload } from '../../gateway/event-dispatch';
import { getChatRoom, getUserRoom } from '../../gateway/rooms';
import { assertCanPost, requireMembership } from '../chats/memberships';
import { sendMessage } from './send-message';

const compiledSendSchema = z.compile(sendMessageRequestSchema);

export function createMessageEventHandlers(context: ServerContext): EventHandlers<MessageClientEvents> {
  return {
    async sendMessage(socket, payload) {
      const request = parseEventPayload(compiledSendSchema, payload);
      return { message: await sendMessage(context, socket.data.userId, request) };
    },

    async typing(socket, payload) {
      const { chatId } = parseEventPayload(typingRequestSchema, payload);
      const { userId } = socket.data;
      const membership = await requireMembership(context.database, chatId, userId);
      await assertCanPost(context.database, membership);
      if (membership.type === 'channel') return {};
      context.gateway.to(getChatRoom(chatId)).except(getUserRoom(userId)).emit('typing', { chatId, userId });
      return {};
    },
  };
}
