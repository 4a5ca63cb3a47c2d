import { ApiError, getMessageId, type Message, type SendMessageRequest } from '@messenger/protocol';
import { Batcher } from '../../batcher';
import type { ServerContext, ServerDependencies } from '../../context';
import { getChatRoom } from '../../gateway/rooms';
import { changeChatAsMember } from '../chats/chat-change';
import { assertCanPost } from '../chats/memberships';
import { resolveReplyStoryId } from '../stories/story-replies';
import { addMessage, buildNewMessage } from './add-message';
import { insertMessages, type NewMessage } from './insert-messages';
import { getOwnContent, hasReferences, resolveContent } from './message-content';
import { getMessage } from './message-queries';

// With larger batches, Node and PostgreSQL wait for each other instead of working at the same time.
const MAX_BATCH_SIZE = 64;

export type MessageBatcher = Batcher<NewMessage, Message | undefined>;

export function createMessageBatcher({ databasePool, clock }: ServerDependencies): MessageBatcher {
  return new Batcher(MAX_BATCH_SIZE, (newMessages) => insertMessages(databasePool, newMessages, clock.now()));
}

/** The fast path. Returns undefined if the message is repeated, not permitted or a channel post. */
async function sendInBatch(
  context: ServerContext,
  senderId: string,
  request: SendMessageRequest,
): Promise<Message | undefined> {
  const { chatId, clientId } = request;
  const message = await context.messageBatcher.processInput(
    buildNewMessage(chatId, senderId, clientId, getOwnContent(request)),
  );
  if (message) context.gateway.to(getChatRoom(chatId)).emit('messageAdded', { message });
  return message;
}

function sendInTransaction(
  context: ServerContext,
  senderId: string,
  request: SendMessageRequest,
): Promise<Message> {
  const { chatId, clientId } = request;
  const messageId = getMessageId(senderId, clientId);
  return changeChatAsMember(context, chatId, senderId, async (change, membership) => {
    const { transaction } = change;
    const storedRow = await transaction
      .selectFrom('messages')
      .select('chatId')
      .where('id', '=', messageId)
      .executeTakeFirst();
    if (storedRow?.chatId === chatId) return getMessage(transaction, senderId, { chatId, messageId });
    if (storedRow) {
      throw new ApiError(
        'client_id_reused',
        `clientId ${clientId} belongs to a message in chat ${storedRow.chatId}`,
      );
    }

    await assertCanPost(transaction, membership);
    const storyId =
      request.storyId &&
      (await resolveReplyStoryId(transaction, membership, request.storyId, context.clock.now()));
    const content = await resolveContent(transaction, senderId, { ...request, storyId });
    await addMessage(change, senderId, content, clientId);
    return getMessage(transaction, senderId, { chatId, messageId });
  });
}

/** Stores and broadcasts a message. A repeated clientId returns the stored message and broadcasts nothing. */
export async function sendMessage(
  context: ServerContext,
  senderId: string,
  request: SendMessageRequest,
): Promise<Message> {
  const message = hasReferences(request) ? undefined : await sendInBatch(context, senderId, request);
  return message ?? sendInTransaction(context, senderId, request);
}
