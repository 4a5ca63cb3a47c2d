import {
  chatEndpoints,
  getMessageId,
  MAX_MESSAGE_LENGTH,
  messageResponseSchema,
  sanitizeText,
} from '@messenger/protocol';
import type { ClientContext } from '../../client';
import type { OutboxActionOfType } from '../../outbox/outbox-action';
import { appendOutboxItems } from '../../outbox/outbox-items';
import { storeMessage } from '../../sync/store-messages';
import { storeChat } from '../../sync/store-snapshots';
import { splitText } from './split-text';

type SendMessageAction = OutboxActionOfType<'sendMessage'>;

/** Queues text, as several messages if it is too long for one, and clears the draft in the same batch. */
export function sendText(context: ClientContext, chatId: string, text: string): Promise<void> {
  const { database, userId, clock, createUuid } = context;
  const items = splitText(sanitizeText(text), MAX_MESSAGE_LENGTH).map((part) => {
    const action: SendMessageAction = {
      type: 'sendMessage',
      request: { chatId, clientId: createUuid(), kind: 'text', text: part },
    };
    return { id: getMessageId(userId, action.request.clientId), queueId: chatId, action };
  });
  return database.runTransaction(async (transaction) => {
    const chat = await database.chats.findById(chatId);
    if (!chat) throw new Error(`cannot send: chat ${chatId} is not in the local database`);
    await appendOutboxItems(context, transaction, items);
    transaction.saveValue(database.chats, { ...chat, draft: '', lastLocalActivityAt: clock.now() });
  });
}

export async function ensureChatExistsOnServer(context: ClientContext, chatId: string): Promise<void> {
  const localChat = await context.database.chats.findById(chatId);
  if (!localChat?.peer || localChat.existsOnServer) return;
  const { chat } = await context.api.sendRequest(chatEndpoints.createChat, {
    body: { type: 'direct', memberIds: [localChat.peer.id] },
  });
  await storeChat(context, chat);
}

export async function executeSendMessage(
  context: ClientContext,
  { request }: SendMessageAction,
): Promise<void> {
  await ensureChatExistsOnServer(context, request.chatId);
  const { message } = await context.gateway.sendRequest('sendMessage', request, messageResponseSchema);
  await storeMessage(context, message);
}
