import type { Observable } from 'rxjs';
import { z } from 'zod';
import type { ClientContext } from '../../client';
import type { LocalDatabase, Transaction } from '../../database/local-database';
import type { OutboxItem } from '../../outbox/outbox-table';
import { applyOutboxToChat } from '../chats/chat-view';
import type { LocalChat } from '../chats/chats-table';

const DISCARDED_MESSAGES_KEY = 'discardedMessages';

const discardedMessageSchema = z.object({ chatTitle: z.string().nullable(), text: z.string().nullable() });
/** An unsent message whose chat the user no longer belongs to. Both fields are null for a hidden chat. */
export type DiscardedMessage = z.infer<typeof discardedMessageSchema>;

async function queryDiscardedMessages(database: LocalDatabase): Promise<DiscardedMessage[]> {
  const entry = await database.metadata.findById(DISCARDED_MESSAGES_KEY);
  return entry ? z.array(discardedMessageSchema).parse(JSON.parse(entry.value)) : [];
}

/** Records the messages among outboxItems, which transaction deletes with chat. */
export async function stageDiscardedMessages(
  database: LocalDatabase,
  transaction: Transaction,
  chat: LocalChat,
  outboxItems: OutboxItem[],
): Promise<void> {
  const { isHidden } = applyOutboxToChat(chat, outboxItems).settings;
  const messages = outboxItems
    .flatMap(({ action }) => (action.type === 'sendMessage' ? action.request : []))
    .map(({ text = null }) => (isHidden ? { chatTitle: null, text: null } : { chatTitle: chat.title, text }));
  const value = JSON.stringify([...(await queryDiscardedMessages(database)), ...messages]);
  transaction.saveValue(database.metadata, { id: DISCARDED_MESSAGES_KEY, value });
}

export function observeDiscardedMessages({ database }: ClientContext): Observable<DiscardedMessage[]> {
  return database.observeQuery([database.metadata], () => queryDiscardedMessages(database));
}

export function clearDiscardedMessages({ database }: ClientContext): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.deleteValue(database.metadata, DISCARDED_MESSAGES_KEY),
  );
}
