import {
  buildQuote,
  getMessageId,
  MAX_MESSAGE_LENGTH,
  messageResponseSchema,
  type Quote,
  sanitizeText,
  type SendMessageRequest,
} from '@messenger/protocol';
import type { ClientContext } from '../../client';
import type { OutboxActionOfType } from '../../outbox/outbox-action';
import { appendOutboxItems } from '../../outbox/outbox-items';
import { storeMessage } from '../../sync/store-messages';
import { ensureChatExistsOnServer } from '../chats/chat-actions';
import { uploadStagedMedia } from '../media/upload-media';
import { splitText } from './split-text';
import { waitForEarlierEdits } from './unsent-edits';

type SendMessageAction = OutboxActionOfType<'sendMessage'>;

export interface OutgoingMessage extends Omit<SendMessageAction, 'type' | 'request'> {
  request: Omit<SendMessageRequest, 'chatId' | 'clientId'>;
}

/** Queues messages in one batch. clearsDraft is for content that comes from the composer's text. */
export function enqueueMessages(
  context: ClientContext,
  chatId: string,
  messages: OutgoingMessage[],
  { clearsDraft = false } = {},
): Promise<void> {
  const { database, userId, clock, createUuid } = context;
  const items = messages.map((message) => {
    const clientId = createUuid();
    const action: SendMessageAction = {
      ...message,
      type: 'sendMessage',
      request: { ...message.request, chatId, clientId },
    };
    return { id: getMessageId(userId, clientId), queueId: chatId, action };
  });
  return database.runTransaction(async (transaction) => {
    const chat = await database.chats.findById(chatId);
    if (!chat) throw new Error(`cannot send: chat ${chatId} is not in the local database`);
    await appendOutboxItems(context, transaction, items);
    transaction.saveValue(database.chats, {
      ...chat,
      draft: clearsDraft ? '' : chat.draft,
      lastLocalActivityAt: clock.now(),
    });
  });
}

export interface SendOptions {
  replyTo?: Quote;
  effect?: number;
}

/** Applies options to the first of messages. */
export function applySendOptions(
  messages: OutgoingMessage[],
  { replyTo, effect }: SendOptions,
): OutgoingMessage[] {
  const [first, ...remainingMessages] = messages;
  if (!first) return [];
  const request = { ...first.request, replyToId: replyTo?.id, effect };
  const preview = { ...first.preview, replyTo: replyTo && buildQuote(replyTo), effect };
  return [{ ...first, request, preview }, ...remainingMessages];
}

export function buildTextMessages(text: string): OutgoingMessage[] {
  return splitText(sanitizeText(text), MAX_MESSAGE_LENGTH).map((part) => ({
    request: { kind: 'text', text: part },
  }));
}

/** Queues text, as several messages if it is too long for one, and clears the draft in the same batch. */
export function sendText(
  context: ClientContext,
  chatId: string,
  text: string,
  options: SendOptions = {},
): Promise<void> {
  return enqueueMessages(context, chatId, applySendOptions(buildTextMessages(text), options), {
    clearsDraft: true,
  });
}

export async function executeSendMessage(
  context: ClientContext,
  { request, media = [] }: SendMessageAction,
): Promise<void> {
  if (request.forwardedFromId) {
    // The server copies the text that it has stored, and an edit of the source can be in another queue.
    const itemId = getMessageId(context.userId, request.clientId);
    await waitForEarlierEdits(context.database, itemId, request.forwardedFromId);
    const isCancelled = !(await context.database.outbox.findById(itemId));
    if (isCancelled) return;
  }
  for (const staged of media) await uploadStagedMedia(context, staged);
  await ensureChatExistsOnServer(context, request.chatId);
  const { message } = await context.gateway.sendRequest('sendMessage', request, messageResponseSchema);
  await storeMessage(context, message);
}
