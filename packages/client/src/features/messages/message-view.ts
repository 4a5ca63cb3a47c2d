import type { Message } from '@messenger/protocol';
import type { OutboxItem } from '../../outbox/outbox-table';
import type { LocalChat } from '../chats/chats-table';

export type MessageStatus = 'pending' | 'failed' | 'sent' | 'delivered' | 'read';

/** A message as screens show it. */
export interface MessageView extends Omit<Message, 'seq' | 'version'> {
  /** null until the server has stored the message. */
  seq: number | null;
  /** null for another user's message. */
  status: MessageStatus | null;
  failureCode: string | null;
}

/** The chat's receipts only increase, so the status of a stored message never moves backward. */
export function getDeliveryStatus(
  seq: number,
  chat: Pick<LocalChat, 'peerDeliveredSeq' | 'peerReadSeq'>,
): MessageStatus {
  if (seq <= chat.peerReadSeq) return 'read';
  return seq <= chat.peerDeliveredSeq ? 'delivered' : 'sent';
}

function applyOutboxItem(viewById: Map<string, MessageView>, item: OutboxItem, userId: string): void {
  const { id, action, createdAt, failureCode } = item;
  switch (action.type) {
    case 'sendMessage': {
      const status = failureCode ? 'failed' : 'pending';
      viewById.set(id, {
        ...action.request,
        id,
        senderId: userId,
        createdAt,
        seq: null,
        status,
        failureCode,
      });
      break;
    }
    case 'deleteMessage':
      viewById.delete(action.messageId);
      break;
  }
}

/**
 * Applies the chat's outbox items to its stored messages, and leaves out deleted ones. The stored
 * messages are never modified locally, so removing a rejected item from the outbox undoes its effect.
 */
export function buildMessageViews(
  chat: LocalChat,
  messages: Message[],
  outboxItems: OutboxItem[],
  userId: string,
): MessageView[] {
  const viewById = new Map<string, MessageView>();
  for (const message of messages) {
    const status = message.senderId === userId ? getDeliveryStatus(message.seq, chat) : null;
    viewById.set(message.id, { ...message, status, failureCode: null });
  }
  for (const item of outboxItems) applyOutboxItem(viewById, item, userId);
  return [...viewById.values()].filter((view) => !view.isDeleted);
}
