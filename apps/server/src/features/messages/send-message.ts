import { ApiError, getMessageId, type Message, type SendMessageRequest } from '@messenger/protocol';
import { Batcher } from '../../batcher';
import type { ServerContext, ServerDependencies } from '../../context';
import { getChatRoom } from '../../gateway/rooms';
import { createNotAMemberError } from '../chats/memberships';
import { insertMessages, type InsertResult, type NewMessage } from './insert-messages';

const MAX_BATCH_SIZE = 200;

export type MessageBatcher = Batcher<NewMessage, InsertResult | undefined>;

export function createMessageBatcher({ databasePool, clock }: ServerDependencies): MessageBatcher {
  return new Batcher(MAX_BATCH_SIZE, (newMessages) => insertMessages(databasePool, newMessages, clock.now()));
}

/** Stores and broadcasts a message. A repeated clientId returns the stored message and broadcasts nothing. */
export async function sendMessage(
  context: ServerContext,
  senderId: string,
  request: SendMessageRequest,
): Promise<Message> {
  const { chatId, clientId, kind, text } = request;
  const id = getMessageId(senderId, clientId);
  const result = await context.messageBatcher.processInput({
    id,
    clientId,
    chatId,
    senderId,
    kind,
    text,
    details: {},
  });
  if (!result) throw createNotAMemberError(chatId, senderId);

  const { message, isNew } = result;
  if (message.chatId !== chatId) {
    throw new ApiError(
      'client_id_reused',
      `clientId ${clientId} belongs to a message in chat ${message.chatId}`,
    );
  }
  if (isNew) context.gateway.to(getChatRoom(chatId)).emit('messageAdded', { message });
  return message;
}
