import { type DeletionScope, messageEndpoints, normalizeEmoji, sanitizeText } from '@messenger/protocol';
import { hasErrorCode } from '../../api/errors';
import type { ClientContext } from '../../client';
import { stageSendCancellation } from '../../outbox/cancelled-sends';
import type { OutboxActionOfType } from '../../outbox/outbox-action';
import { appendOutboxItems, enqueueAction } from '../../outbox/outbox-items';
import { storeMessage } from '../../sync/store-messages';

/** Cancels the message if it is unsent. The server is asked in either case, because an acknowledgement can be lost. */
export function deleteMessage(
  context: ClientContext,
  chatId: string,
  messageId: string,
  scope: DeletionScope = 'everyone',
): Promise<void> {
  const { database, createUuid } = context;
  return database.runTransaction(async (transaction) => {
    // A recorded cancellation ends in a deletion for everyone.
    if (scope === 'everyone') await stageSendCancellation(database, transaction, messageId);
    else transaction.deleteValue(database.outbox, messageId);
    await appendOutboxItems(context, transaction, [
      { id: createUuid(), queueId: chatId, action: { type: 'deleteMessage', chatId, messageId, scope } },
    ]);
  });
}

export async function executeDeleteMessage(
  context: ClientContext,
  { chatId, messageId, scope }: OutboxActionOfType<'deleteMessage'>,
): Promise<void> {
  try {
    const { message } = await context.api.sendRequest(messageEndpoints.deleteMessage, {
      params: { chatId, messageId },
      querystring: { scope },
    });
    await storeMessage(context, message);
  } catch (error) {
    // A cancelled message, and the direct chat that it would have created, may never have reached the server.
    if (!hasErrorCode(error, 'message_not_found', 'not_a_member')) throw error;
  }
}

export function editMessage(
  context: ClientContext,
  chatId: string,
  messageId: string,
  text: string,
): Promise<void> {
  return enqueueAction(context, chatId, {
    type: 'editMessage',
    chatId,
    messageId,
    text: sanitizeText(text).trim(),
  });
}

export async function executeEditMessage(
  context: ClientContext,
  { chatId, messageId, text }: OutboxActionOfType<'editMessage'>,
): Promise<void> {
  const { message } = await context.api.sendRequest(messageEndpoints.editMessage, {
    params: { chatId, messageId },
    body: { text },
  });
  await storeMessage(context, message);
}

/** A null emoji removes the own reaction. */
export function setReaction(
  context: ClientContext,
  chatId: string,
  messageId: string,
  emoji: string | null,
): Promise<void> {
  return enqueueAction(context, chatId, {
    type: 'setReaction',
    chatId,
    messageId,
    emoji: emoji && normalizeEmoji(emoji),
  });
}

export async function executeSetReaction(
  context: ClientContext,
  { chatId, messageId, emoji }: OutboxActionOfType<'setReaction'>,
): Promise<void> {
  const { message } = await context.api.sendRequest(messageEndpoints.setReaction, {
    params: { chatId, messageId },
    body: { emoji },
  });
  await storeMessage(context, message);
}
