import type { Message, Quote } from '@messenger/protocol';
import type { MessageDetails } from './tables';

export interface MessageRow extends Omit<Message, keyof MessageDetails | 'ownReaction'> {
  details: MessageDetails;
}

/** What makes one member's view of a message differ from the stored row. */
export interface MemberState {
  isVisible: boolean;
  isQuoteDeleted: boolean | null;
  isSubscriber: boolean;
  ownReaction: string | null;
}

export type MemberMessageRow = MessageRow & MemberState;

/** Returns the message without any member's own state. */
export function serializeMessage(row: MessageRow): Message {
  const { id, clientId, chatId, senderId, seq, version, kind, text, createdAt } = row;
  return { id, clientId, chatId, senderId, seq, version, kind, text, createdAt, ...row.details };
}

function buildTombstone(message: Message): Message {
  return serializeMessage({ ...message, text: null, details: { isDeleted: true } });
}

function buildQuoteTombstone(quote: Quote): Quote {
  return { ...quote, text: null, isDeleted: true };
}

/** clientId is replaced too, because id and clientId together would confirm a guessed senderId. */
function attributeToChannel(message: Message): Message {
  const { id, chatId, replyTo } = message;
  return { ...message, senderId: chatId, clientId: id, replyTo: replyTo && { ...replyTo, senderId: chatId } };
}

/** Returns message as one member sees it. */
export function applyMemberState(message: Message, state: MemberState): Message {
  let view = message;
  if (state.ownReaction) view = { ...view, ownReaction: state.ownReaction };
  if (state.isQuoteDeleted && view.replyTo) view = { ...view, replyTo: buildQuoteTombstone(view.replyTo) };
  if (!state.isVisible) view = buildTombstone(view);
  return state.isSubscriber ? attributeToChannel(view) : view;
}

export function serializeMemberMessage(row: MemberMessageRow): Message {
  return applyMemberState(serializeMessage(row), row);
}
