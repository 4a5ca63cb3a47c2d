import { ApiError, getForwardedContent, type Message } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { queryOutboxItems } from '../../outbox/outbox-items';
import { enqueueMessages, type OutgoingMessage } from './send-message';
import { findUnsentEditText } from './unsent-edits';

async function getAuthorName({ database }: ClientContext, { chatId, senderId }: Message): Promise<string> {
  const chat = await database.chats.findById(chatId);
  const name = chat?.type === 'channel' ? chat.title : (await database.users.findById(senderId))?.displayName;
  return name ?? '';
}

export async function forwardMessage(
  context: ClientContext,
  messageId: string,
  targetChatIds: string[],
): Promise<void> {
  const source = await context.database.messages.findById(messageId);
  if (!source || source.isDeleted) {
    throw new ApiError('message_not_found', `cannot forward: message ${messageId} is deleted`);
  }
  const forwardedFromName = source.forwardedFromName ?? (await getAuthorName(context, source));
  const outboxItems = await queryOutboxItems(context.database, source.chatId);
  const text = findUnsentEditText(outboxItems, messageId) ?? source.text;
  const message: OutgoingMessage = {
    request: { kind: 'text', forwardedFromId: messageId },
    preview: { ...getForwardedContent(source), text, forwardedFromName },
  };
  for (const chatId of targetChatIds) await enqueueMessages(context, chatId, [message]);
}
