import {
  type Chat,
  isCallMissed,
  MAX_UNREAD_COUNT,
  type Message,
  type ReadHorizonEvent,
} from '@messenger/protocol';
import type { LocalChat } from '../features/chats/chats-table';

function toLocalFields({ peer, ...fields }: Chat): Omit<Chat, 'peer'> & Pick<LocalChat, 'peerId'> {
  return { ...fields, peerId: peer?.id ?? null };
}

/** Returns the state of a chat with an empty message cache, whose sync starts after startVersion. */
export function createLocalChat(snapshot: Chat, startVersion: number, previousChat?: LocalChat): LocalChat {
  return {
    ...toLocalFields(snapshot),
    version: startVersion,
    cacheStartVersion: startVersion,
    maxMessageVersion: 0,
    existsOnServer: true,
    hasPendingReceipt: false,
    draft: previousChat?.draft ?? '',
    lastLocalActivityAt: previousChat?.lastLocalActivityAt ?? 0,
  };
}

type ChatReceipts = Pick<
  LocalChat,
  'lastDeliveredSeq' | 'lastReadSeq' | 'peerDeliveredSeq' | 'peerReadSeq' | 'hasPendingReceipt'
>;

/** Receipts only increase. An own receipt that snapshot lacks is marked as unsent. */
export function mergeReceipts(chat: LocalChat, snapshot: Chat): ChatReceipts {
  const isReceiptAhead =
    chat.lastDeliveredSeq > snapshot.lastDeliveredSeq || chat.lastReadSeq > snapshot.lastReadSeq;
  return {
    lastDeliveredSeq: Math.max(chat.lastDeliveredSeq, snapshot.lastDeliveredSeq),
    lastReadSeq: Math.max(chat.lastReadSeq, snapshot.lastReadSeq),
    peerDeliveredSeq: Math.max(chat.peerDeliveredSeq, snapshot.peerDeliveredSeq),
    peerReadSeq: Math.max(chat.peerReadSeq, snapshot.peerReadSeq),
    hasPendingReceipt: chat.hasPendingReceipt || isReceiptAhead,
  };
}

/**
 * Merges a snapshot that can be older or newer than chat. lastMessage and
 * unreadCount are taken only from a snapshot of the same version, because changes maintain them otherwise.
 */
export function mergeSnapshot(chat: LocalChat, snapshot: Chat): LocalChat {
  const isSameVersion = snapshot.version === chat.version;
  const includesCachedMessages = snapshot.version >= chat.maxMessageVersion;
  return {
    ...chat,
    ...toLocalFields(snapshot),
    settings: snapshot.settingsVersion >= chat.settingsVersion ? snapshot.settings : chat.settings,
    settingsVersion: Math.max(snapshot.settingsVersion, chat.settingsVersion),
    version: chat.version,
    lastSeq: isSameVersion ? snapshot.lastSeq : chat.lastSeq,
    lastMessage: isSameVersion && includesCachedMessages ? snapshot.lastMessage : chat.lastMessage,
    unreadCount:
      isSameVersion && snapshot.lastReadSeq >= chat.lastReadSeq ? snapshot.unreadCount : chat.unreadCount,
    ...mergeReceipts(chat, snapshot),
  };
}

function getUnreadCountChange(chat: LocalChat, message: Message, userId: string): number {
  if (message.senderId === userId || message.kind === 'system' || message.seq <= chat.lastReadSeq) return 0;
  const isCounted = message.seq <= chat.lastSeq;
  // Whether a changed call was counted before is unknown here, so stageChangeRange fetches the count.
  if (message.kind === 'call') return !isCounted && isCallMissed(message.call) ? 1 : 0;
  if (message.isDeleted) return isCounted ? -1 : 0;
  return isCounted ? 0 : 1;
}

/** Advances chat to version. messages must hold every change between chat.version and version. */
export function advanceChat(
  chat: LocalChat,
  messages: Message[],
  version: number,
  userId: string,
): LocalChat {
  if (version <= chat.version) return chat;
  const changes = messages.filter((message) => message.version > chat.version);
  const unreadCount = changes.reduce(
    (count, message) => count + getUnreadCountChange(chat, message, userId),
    chat.unreadCount,
  );
  const incomingSeqs = changes.filter((message) => message.senderId !== userId).map((message) => message.seq);
  const lastDeliveredSeq = Math.max(chat.lastDeliveredSeq, ...incomingSeqs);
  return {
    ...chat,
    version,
    lastSeq: Math.max(chat.lastSeq, ...changes.map((message) => message.seq)),
    unreadCount: Math.min(Math.max(unreadCount, 0), MAX_UNREAD_COUNT),
    lastDeliveredSeq,
    hasPendingReceipt: chat.hasPendingReceipt || lastDeliveredSeq > chat.lastDeliveredSeq,
  };
}

export function applyReadHorizon(chat: LocalChat, event: ReadHorizonEvent, userId: string): LocalChat {
  if (event.userId !== userId) {
    return {
      ...chat,
      peerDeliveredSeq: Math.max(chat.peerDeliveredSeq, event.lastDeliveredSeq),
      peerReadSeq: Math.max(chat.peerReadSeq, event.lastReadSeq),
    };
  }
  return {
    ...chat,
    lastDeliveredSeq: Math.max(chat.lastDeliveredSeq, event.lastDeliveredSeq),
    lastReadSeq: Math.max(chat.lastReadSeq, event.lastReadSeq),
    unreadCount: event.lastReadSeq >= chat.lastSeq ? 0 : chat.unreadCount,
  };
}
