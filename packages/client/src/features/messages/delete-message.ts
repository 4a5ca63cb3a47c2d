import { messageEndpoints } from '@messenger/protocol';
import { hasErrorCode } from '../../api/errors';
import type { ClientContext } from '../../client';
import type { OutboxActionOfType } from '../../outbox/outbox-action';
import { appendOutboxItems } from '../../outbox/outbox-items';
import { storeMessage } from '../../sync/store-messages';

/** Cancels the message if it is unsent. The server is asked in either case, because an acknowledgement can be lost. */
export function deleteMessage(context: ClientContext, chatId: string, messageId: string): Promise<void> {
  const { database, createUuid } = context;
  return database.runTransaction(async (transaction) => {
    transaction.deleteValue(database.outbox, messageId);
    await appendOutboxItems(context, transaction, [
      { id: createUuid(), queueId: chatId, action: { type: 'deleteMessage', chatId, messageId } },
    ]);
  });
}

export async function executeDeleteMessage(
  context: ClientContext,
  { chatId, messageId }: OutboxActionOfType<'deleteMessage'>,
): Promise<void> {
  try {
    const { message } = await context.api.sendRequest(messageEndpoints.deleteMessage, {
      params: { chatId, messageId },
    });
    await storeMessage(context, message);
  } catch (error) {
    // A cancelled message, and the direct chat that it would have created, may never have reached the server.
    if (!hasErrorCode(error, 'message_not_found', 'not_a_member')) throw error;
  }
}
