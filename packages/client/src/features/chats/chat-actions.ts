import { chatEndpoints, type ChatSettings } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import type { OutboxActionOfType } from '../../outbox/outbox-action';
import { enqueueAction, queryOutboxItems } from '../../outbox/outbox-items';
import { storeChat } from '../../sync/store-snapshots';
import { deleteMessage } from '../messages/message-actions';
import { markChatRead } from '../messages/receipt-sync';
import type { LocalChat } from './chats-table';
import { saveDraft } from './local-chats';

export async function ensureChatExistsOnServer(context: ClientContext, chatId: string): Promise<void> {
  const localChat = await context.database.chats.findById(chatId);
  if (!localChat?.peerId || localChat.existsOnServer) return;
  const { chat } = await context.api.sendRequest(chatEndpoints.createChat, {
    body: { type: 'direct', memberIds: [localChat.peerId] },
  });
  await storeChat(context, chat);
}

export function updateChatSettings(
  context: ClientContext,
  chatId: string,
  changes: Partial<ChatSettings>,
): Promise<void> {
  return enqueueAction(context, chatId, { type: 'updateChatSettings', chatId, changes });
}

export async function executeUpdateChatSettings(
  context: ClientContext,
  { chatId, changes }: OutboxActionOfType<'updateChatSettings'>,
): Promise<void> {
  await ensureChatExistsOnServer(context, chatId);
  const { chat } = await context.api.sendRequest(chatEndpoints.updateChatSettings, {
    params: { chatId },
    body: changes,
  });
  await storeChat(context, chat);
}

/** Deletes a direct chat for this account only. It returns to the list with the next message. */
export async function clearChat(context: ClientContext, { id: chatId, lastSeq }: LocalChat): Promise<void> {
  for (const item of await queryOutboxItems(context.database, chatId)) {
    if (item.action.type === 'sendMessage') await deleteMessage(context, chatId, item.id, 'self');
  }
  await saveDraft(context, chatId, '');
  await markChatRead(context, chatId);
  await updateChatSettings(context, chatId, { clearedSeq: lastSeq, isPinned: false });
}

/** A null messageId unpins. */
export async function setPinnedMessage(
  context: ClientContext,
  chatId: string,
  messageId: string | null,
): Promise<void> {
  const message = messageId === null ? null : await context.database.messages.findById(messageId);
  if (message === undefined) {
    throw new Error(`cannot pin: message ${String(messageId)} is not in the local database`);
  }
  await enqueueAction(context, chatId, { type: 'setPinnedMessage', chatId, message });
}

export async function executeSetPinnedMessage(
  context: ClientContext,
  { chatId, message }: OutboxActionOfType<'setPinnedMessage'>,
): Promise<void> {
  const { chat } = await context.api.sendRequest(chatEndpoints.setPinnedMessage, {
    params: { chatId },
    body: { messageId: message?.id ?? null },
  });
  await storeChat(context, chat);
}
