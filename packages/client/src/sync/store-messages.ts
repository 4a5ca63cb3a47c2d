import type { Message } from '@messenger/protocol';
import type { ClientContext } from '../client';
import type { Transaction } from '../database/local-database';
import type { LocalChat } from '../features/chats/chats-table';
import { findLastCachedMessage } from '../features/messages/message-queries';
import { listReferencedUserIds } from '../features/messages/message-view';
import { advanceChat } from './chat-state';

function findNewestMessage(messages: Message[]): Message | null {
  const existingMessages = messages.filter((message) => !message.isDeleted);
  return existingMessages.sort((first, second) => second.seq - first.seq)[0] ?? null;
}

async function findLastMessage(
  context: ClientContext,
  chat: LocalChat,
  changedMessages: Message[],
): Promise<Message | null> {
  const changedIds = changedMessages.map((message) => message.id);
  const previous = chat.lastMessage;
  const isPreviousUnchanged = previous !== null && !changedIds.includes(previous.id);
  const newest = findNewestMessage(isPreviousUnchanged ? [previous, ...changedMessages] : changedMessages);
  if ((newest?.seq ?? 0) >= (previous?.seq ?? 0)) return newest;

  // The last message was deleted. The cache supplies a replacement now, and the server confirms it.
  context.chatInvalidated.next(chat.id);
  const cachedMessage = await findLastCachedMessage(context.database, chat.id, changedIds);
  return findNewestMessage(cachedMessage ? [cachedMessage, ...changedMessages] : changedMessages);
}

/**
 * Stages messages unless the cache has a newer version of them, and returns chat with its new lastMessage.
 * sourceVersion is the version of the chat at which the server read them.
 */
export async function stageMessages(
  context: ClientContext,
  transaction: Transaction,
  chat: LocalChat,
  { messages, version: sourceVersion }: { messages: Message[]; version: number },
): Promise<LocalChat> {
  const { database, userId } = context;
  // The server has stored these messages, even if their acknowledgements were lost.
  for (const message of messages) {
    if (message.senderId === userId) transaction.deleteValue(database.outbox, message.id);
  }
  // Changes between sourceVersion and cacheStartVersion were never applied, so these messages can be stale.
  if (sourceVersion < chat.cacheStartVersion) return chat;

  const cachedMessages = await database.messages.findByIds(messages.map((message) => message.id));
  const cachedVersionById = new Map(cachedMessages.map((message) => [message.id, message.version]));
  const changedMessages = messages.filter(
    (message) =>
      message.seq > chat.settings.clearedSeq && message.version > (cachedVersionById.get(message.id) ?? 0),
  );
  const deletedIds = changedMessages.filter((message) => message.isDeleted).map((message) => message.id);
  context.media.messagesDeleted.next(cachedMessages.filter((message) => deletedIds.includes(message.id)));
  context.usersReferenced.next(changedMessages.flatMap(listReferencedUserIds));
  for (const message of changedMessages) transaction.saveValue(database.messages, message);
  return {
    ...chat,
    lastMessage: await findLastMessage(context, chat, changedMessages),
    maxMessageVersion: Math.max(chat.maxMessageVersion, ...changedMessages.map((message) => message.version)),
  };
}

/** All changes of one chat whose version is above afterVersion and at most version. */
export interface ChangeRange {
  chatId: string;
  messages: Message[];
  afterVersion: number;
  version: number;
}

/** A message that the user deleted for themselves arrives as a tombstone again after each later change. */
async function omitRepeatedTombstones(
  { database }: ClientContext,
  chat: LocalChat,
  messages: Message[],
): Promise<Message[]> {
  const tombstoneIds = messages.filter((message) => message.isDeleted).map((message) => message.id);
  if (tombstoneIds.length === 0) return messages;
  const appliedIds = (await database.messages.findByIds(tombstoneIds))
    .filter((message) => message.isDeleted && message.version <= chat.version)
    .map((message) => message.id);
  return messages.filter((message) => !appliedIds.includes(message.id));
}

async function stageChangeRange(
  context: ClientContext,
  transaction: Transaction,
  range: ChangeRange,
): Promise<void> {
  const { database, chatInvalidated, userId } = context;
  const cachedChat = await database.chats.findById(range.chatId);
  if (!cachedChat?.existsOnServer) {
    chatInvalidated.next(range.chatId);
    return;
  }
  const chat = await stageMessages(context, transaction, cachedChat, range);
  const hasGap = range.afterVersion > chat.version;
  const hasChangedCall = range.messages.some(({ kind, seq }) => kind === 'call' && seq <= chat.lastSeq);
  if (hasGap || hasChangedCall) chatInvalidated.next(chat.id);
  const changes = await omitRepeatedTombstones(context, chat, range.messages);
  transaction.saveValue(database.chats, hasGap ? chat : advanceChat(chat, changes, range.version, userId));
}

/** Stores the messages and the new cursors in one batch. Each range is for a different chat. */
export function storeChangeRanges(context: ClientContext, ranges: ChangeRange[]): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    for (const range of ranges) await stageChangeRange(context, transaction, range);
  });
}

/** Stores the message of a live event or of a response to the user's own action. */
export function storeMessage(context: ClientContext, message: Message): Promise<void> {
  const { chatId, version } = message;
  return storeChangeRanges(context, [{ chatId, messages: [message], afterVersion: version - 1, version }]);
}
