import {
  MAX_RECEIPT_COUNT,
  type ReadHorizonEvent,
  readHorizonEventSchema,
  type Receipt,
  receiptEndpoints,
} from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import { dequal } from 'dequal';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';
import { applyReadHorizon } from '../../sync/chat-state';
import type { LocalChat } from '../chats/chats-table';
import { updateLocalChat } from '../chats/local-chats';

function toReceipt({ id, lastDeliveredSeq, lastReadSeq }: LocalChat): Receipt {
  return { chatId: id, lastDeliveredSeq, lastReadSeq };
}

async function queryPendingReceipts({ database }: ClientContext): Promise<Receipt[]> {
  const chats = await database.chats.queryValues(
    Q.where('has_pending_receipt', true),
    Q.take(MAX_RECEIPT_COUNT),
  );
  return chats.map(toReceipt);
}

export async function sendPendingReceipts(context: ClientContext): Promise<void> {
  const { database, api, gateway } = context;
  const receipts = await queryPendingReceipts(context);
  if (receipts.length === 0 || !gateway.isConnected()) return;
  await api.sendRequest(receiptEndpoints.updateReceipts, { body: { receipts } });

  await database.runTransaction(async (transaction) => {
    for (const chat of await database.chats.findByIds(receipts.map((receipt) => receipt.chatId))) {
      const isConfirmed = receipts.some((receipt) => dequal(receipt, toReceipt(chat)));
      if (isConfirmed) transaction.saveValue(database.chats, { ...chat, hasPendingReceipt: false });
    }
  });
}

function storeReadHorizon(context: ClientContext, event: ReadHorizonEvent): Promise<void> {
  return updateLocalChat(context, event.chatId, (cachedChat) => {
    const chat = applyReadHorizon(cachedChat, event, context.userId);
    // Another device read only some of the messages. The server knows how many remain.
    if (chat.lastReadSeq > cachedChat.lastReadSeq && chat.unreadCount > 0) {
      context.chatInvalidated.next(chat.id);
    }
    return chat;
  });
}

/** Receipts only increase, so they need no outbox item: a flag on the chat marks the newest values as unsent. */
export function startReceiptSync(context: ClientContext): void {
  const { database, gateway, lifetime } = context;
  const task = new BackgroundTask(context, lifetime, () => sendPendingReceipts(context));
  // observeQuery would miss a hasPendingReceipt that is cleared and set again between two of its reads.
  lifetime.add(database.observeCommits([database.chats]).subscribe(() => task.requestRun()));
  gateway.addEventListener('readHorizonUpdated', readHorizonEventSchema, async (event) => {
    // A snapshot that is on its way for an unknown chat can be older than this event.
    if (!(await database.chats.findById(event.chatId))?.existsOnServer) {
      context.chatInvalidated.next(event.chatId);
    }
    await storeReadHorizon(context, event);
  });
}

/** Resets the chat's unread counter at once. The receipt reaches the server when it is reachable. */
export function markChatRead(context: ClientContext, chatId: string): Promise<void> {
  return updateLocalChat(context, chatId, ({ lastSeq, lastReadSeq }) =>
    lastSeq > lastReadSeq ? { lastReadSeq: lastSeq, unreadCount: 0, hasPendingReceipt: true } : {},
  );
}
