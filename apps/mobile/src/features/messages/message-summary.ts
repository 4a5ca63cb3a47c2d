import type { MessageView } from '@messenger/client';
import { type SystemEvent, truncateText } from '@messenger/protocol';
import { t } from '../../i18n/translate';
import { describeCall } from '../calls/call-summary';
import { getUserName } from '../users/user-display';
import { isolateDirection } from './bubble/text-format';

const MAX_LISTED_USER_COUNT = 4;
const MAX_SUMMARY_LENGTH = 200;

export function toSingleLine(text: string): string {
  return truncateText(text.replace(/\s+/g, ' '), MAX_SUMMARY_LENGTH);
}

function describeEvent(
  { type, title = '', userIds = [] }: SystemEvent,
  { chatId, senderId, userById = {} }: SummarizedMessage,
): string {
  const names = userIds
    .slice(0, MAX_LISTED_USER_COUNT)
    .map((userId) => isolateDirection(getUserName(userById[userId])))
    .join(', ');
  const count = userIds.length - MAX_LISTED_USER_COUNT;
  const users = count > 0 ? t('messages.moreUsers', { names, count }) : names;
  const actor = senderId === chatId ? t('messages.channelAdmin') : getUserName(userById[senderId]);
  return t(`messages.event.${type}`, { actor: isolateDirection(actor), title, users });
}

/** A whole message, or the quote of one. */
export type SummarizedMessage = Pick<MessageView, 'kind' | 'text' | 'senderId'> & Partial<MessageView>;

function getFileName({ kind, attachments }: SummarizedMessage): string | undefined {
  return kind === 'file' ? attachments?.[0]?.fileName : undefined;
}

/** Returns the single line that stands for message in the chat list, a quote or the pinned capsule. */
export function summarizeMessage(message: SummarizedMessage): string {
  if (message.isDeleted) return t('messages.deleted');
  if (message.call) return describeCall(message.call, Boolean(message.status));
  if (message.event) return describeEvent(message.event, message);
  return toSingleLine(message.text ?? getFileName(message) ?? t(`messages.kind.${message.kind}`));
}
