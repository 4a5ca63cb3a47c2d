import { buildQuote, type Message, type ReactionCount, sortReactions } from '@messenger/protocol';
import type { OutboxActionOfType } from '../../outbox/outbox-action';
import type { OutboxItem } from '../../outbox/outbox-table';
import type { LocalChat } from '../chats/chats-table';
import type { UserById } from '../users/user-queries';

export type MessageStatus = 'pending' | 'failed' | 'sent' | 'delivered' | 'read';

/** A message as screens show it. */
export interface MessageView extends Omit<Message, 'seq' | 'version'> {
  /** null until the server has stored the message. */
  seq: number | null;
  /** null for another user's message. */
  status: MessageStatus | null;
  failureCode: string | null;
  /** The cached profiles of the users that this message refers to. */
  userById: UserById;
}

/** The chat's receipts only increase, so the status of a stored message never moves backward. */
function getDeliveryStatus(
  seq: number,
  chat: Pick<LocalChat, 'peerDeliveredSeq' | 'peerReadSeq'>,
): MessageStatus {
  if (seq <= chat.peerReadSeq) return 'read';
  return seq <= chat.peerDeliveredSeq ? 'delivered' : 'sent';
}

/** A subscriber receives the channel's id as senderId, which is not a user. */
export function listReferencedUserIds({ chatId, senderId, replyTo, event }: Message | MessageView): string[] {
  return [senderId, replyTo?.senderId ?? [], event?.userIds ?? []].flat().filter((id) => id !== chatId);
}

/** Copies only the referenced profiles, so that a change of another profile leaves the view equal. */
export function attachUsers(view: MessageView, userById: UserById): MessageView {
  return {
    ...view,
    userById: Object.fromEntries(listReferencedUserIds(view).map((userId) => [userId, userById[userId]])),
  };
}

export function replaceReaction(
  reactions: ReactionCount[],
  previousEmoji?: string,
  nextEmoji?: string,
): ReactionCount[] {
  const countByEmoji = new Map(reactions.map(({ emoji, count }) => [emoji, count]));
  if (previousEmoji) countByEmoji.set(previousEmoji, (countByEmoji.get(previousEmoji) ?? 1) - 1);
  if (nextEmoji) countByEmoji.set(nextEmoji, (countByEmoji.get(nextEmoji) ?? 0) + 1);
  return sortReactions(
    [...countByEmoji].map(([emoji, count]) => ({ emoji, count })).filter(({ count }) => count > 0),
  );
}

function buildUnsentView(
  { id, createdAt, failureCode }: OutboxItem,
  { request, preview }: OutboxActionOfType<'sendMessage'>,
  senderId: string,
): MessageView {
  const { chatId, clientId, kind, text = null } = request;
  const status = failureCode ? 'failed' : 'pending';
  return {
    id,
    chatId,
    clientId,
    senderId,
    kind,
    text,
    createdAt,
    ...preview,
    seq: null,
    status,
    failureCode,
    userById: {},
  };
}

function applyToMessage(view: MessageView, { action, createdAt }: OutboxItem): MessageView {
  if (!('messageId' in action) || action.messageId !== view.id) return view;
  switch (action.type) {
    case 'deleteMessage':
      return { ...view, isDeleted: true };
    case 'editMessage':
      return { ...view, text: action.text, editedAt: createdAt };
    case 'setReaction': {
      const ownReaction = action.emoji ?? undefined;
      return {
        ...view,
        ownReaction,
        reactions: replaceReaction(view.reactions ?? [], view.ownReaction, ownReaction),
      };
    }
  }
}

function applyToQuote(view: MessageView, { action }: OutboxItem): MessageView {
  const { replyTo } = view;
  if (!('messageId' in action) || action.messageId !== replyTo?.id || replyTo.isDeleted) return view;
  if (action.type === 'deleteMessage') {
    return { ...view, replyTo: { ...replyTo, text: null, isDeleted: true } };
  }
  return action.type === 'editMessage'
    ? { ...view, replyTo: buildQuote({ ...replyTo, text: action.text }) }
    : view;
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
  const storedViews = messages
    .filter((message) => message.seq > chat.settings.clearedSeq)
    .map((message): MessageView => {
      const status = message.senderId === userId ? getDeliveryStatus(message.seq, chat) : null;
      return { ...message, status, failureCode: null, userById: {} };
    });
  const unsentViews = outboxItems.flatMap((item) =>
    item.action.type === 'sendMessage' ? buildUnsentView(item, item.action, userId) : [],
  );
  const changeItems = outboxItems.filter((item) => 'messageId' in item.action);
  return [...storedViews, ...unsentViews]
    .map((view) => changeItems.reduce(applyToMessage, view))
    .map((view) => changeItems.reduce(applyToQuote, view))
    .filter((view) => !view.isDeleted);
}
