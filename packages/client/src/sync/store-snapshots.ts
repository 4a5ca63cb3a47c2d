import { type Chat, HISTORY_PAGE_SIZE, type SyncCursor } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import type { ClientContext } from '../client';
import type { Transaction } from '../database/local-database';
import type { LocalChat } from '../features/chats/chats-table';
import { buildEmptyDirectChat } from '../features/chats/local-chats';
import { stageDiscardedMessages } from '../features/messages/discarded-messages';
import { stageUncachedUsers } from '../features/users/store-users';
import { queryOutboxItems } from '../outbox/outbox-items';
import { createLocalChat, mergeReceipts, mergeSnapshot } from './chat-state';

/** A chat that is further behind than this drops its cached messages instead of fetching every change. */
export const MAX_VERSION_GAP = 1000;
/** Half of what deploy/after-restore.sql adds. A restored server reuses seq values, so old receipts are invalid. */
const RESTORED_VERSION_GAP = 500_000;
const PREFETCH_PERIOD_MS = 14 * 24 * 3600_000;

async function stageCacheDeletion(
  { database, media }: ClientContext,
  transaction: Transaction,
  chatId: string,
  maxSeq = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  const messages = await database.messages.queryValues(
    Q.where('chat_id', chatId),
    Q.where('seq', Q.lte(maxSeq)),
  );
  for (const message of messages) transaction.deleteValue(database.messages, message.id);
  media.messagesDeleted.next(messages);
}

/** Starting the cursor one page early makes the following catch-up fetch the newest messages. */
function getStartVersion(snapshot: Chat, now: number): number {
  const isRecent = (snapshot.lastMessage?.createdAt ?? 0) > now - PREFETCH_PERIOD_MS;
  return isRecent || snapshot.unreadCount > 0
    ? Math.max(0, snapshot.version - HISTORY_PAGE_SIZE)
    : snapshot.version;
}

async function stageSnapshot(
  context: ClientContext,
  transaction: Transaction,
  snapshot: Chat,
  cachedChat?: LocalChat,
): Promise<LocalChat> {
  if (cachedChat?.existsOnServer && snapshot.version - cachedChat.version <= MAX_VERSION_GAP) {
    const { clearedSeq } = snapshot.settings;
    if (clearedSeq > cachedChat.settings.clearedSeq) {
      await stageCacheDeletion(context, transaction, snapshot.id, clearedSeq);
    }
    return mergeSnapshot(cachedChat, snapshot);
  }
  if (cachedChat) await stageCacheDeletion(context, transaction, snapshot.id);
  if (snapshot.lastMessage) transaction.saveValue(context.database.messages, snapshot.lastMessage);
  const chat = createLocalChat(snapshot, getStartVersion(snapshot, context.clock.now()), cachedChat);
  if (!cachedChat?.existsOnServer || snapshot.version - cachedChat.version > RESTORED_VERSION_GAP) {
    return chat;
  }
  return { ...chat, ...mergeReceipts(cachedChat, snapshot) };
}

/** Stores snapshots in one batch, and returns a cursor for each chat whose messages are behind its snapshot. */
export function storeSnapshots(context: ClientContext, snapshots: Chat[]): Promise<SyncCursor[]> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const cachedChats = await database.chats.findByIds(snapshots.map((snapshot) => snapshot.id));
    const cachedChatById = new Map(cachedChats.map((chat) => [chat.id, chat]));
    await stageUncachedUsers(
      context,
      transaction,
      snapshots.flatMap((snapshot) => snapshot.peer ?? []),
    );
    const cursors: SyncCursor[] = [];
    for (const snapshot of snapshots) {
      const chat = await stageSnapshot(context, transaction, snapshot, cachedChatById.get(snapshot.id));
      transaction.saveValue(database.chats, chat);
      if (chat.version < snapshot.version) cursors.push({ chatId: chat.id, afterVersion: chat.version });
    }
    return cursors;
  });
}

/** Stores the snapshot in a response to the user's own action. Its messages follow in the background. */
export async function storeChat(context: ClientContext, snapshot: Chat): Promise<void> {
  await storeSnapshots(context, [snapshot]);
  context.chatInvalidated.next(snapshot.id);
}

/** Deletes a chat of which the user is no longer a member, with its messages and outbox items. */
export function deleteLocalChat(context: ClientContext, chatId: string): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    await stageCacheDeletion(context, transaction, chatId);
    const chat = await database.chats.findById(chatId);
    if (chat?.peerId) {
      // Only a restored backup removes a direct chat. Its unsent text stays, and the next send creates it again.
      const { peerId, createdAt, draft, lastLocalActivityAt } = chat;
      transaction.saveValue(database.chats, {
        ...buildEmptyDirectChat(chatId, peerId, createdAt),
        draft,
        lastLocalActivityAt,
      });
      return;
    }
    const outboxItems = await queryOutboxItems(database, chatId);
    for (const item of outboxItems) transaction.deleteValue(database.outbox, item.id);
    if (chat) await stageDiscardedMessages(database, transaction, chat, outboxItems);
    transaction.deleteValue(database.games, chatId);
    transaction.deleteValue(database.chats, chatId);
  });
}
