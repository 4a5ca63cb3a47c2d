import type { MessageView } from '@messenger/client';
import { isCallMissed } from '@messenger/protocol';
import { getStartOfDay } from '../../../i18n/format-time';

const MAX_JOINED_INTERVAL_MS = 5 * 60_000;

export interface TimelineRow {
  message: MessageView;
  startsDay: boolean;
  startsUnread: boolean;
  joinsPrevious: boolean;
  joinsNext: boolean;
  showsSender: boolean;
  canReply: boolean;
}

/** The messages that were unread when the chat was opened: afterSeq < seq <= lastSeq. */
export interface UnreadRange {
  afterSeq: number;
  lastSeq: number;
}

function isSameDay(first: MessageView, second: MessageView): boolean {
  return getStartOfDay(first.createdAt) === getStartOfDay(second.createdAt);
}

/** Like the unread count, it leaves out own messages, system messages and calls that were not missed. */
function isUnread({ seq, status, event, call }: MessageView, { afterSeq, lastSeq }: UnreadRange): boolean {
  const isCounted = status === null && !event && (!call || isCallMissed(call));
  return isCounted && seq !== null && seq > afterSeq && seq <= lastSeq;
}

export function countIncomingMessages(rows: TimelineRow[], afterSeq: number): number {
  return rows.filter(({ message }) => isUnread(message, { afterSeq, lastSeq: Infinity })).length;
}

export function buildTimelineRows(
  { isGroup, hasComposer }: { isGroup: boolean; hasComposer: boolean },
  messages: MessageView[],
  unreadRange: UnreadRange,
): TimelineRow[] {
  const firstUnread = messages.find((message) => isUnread(message, unreadRange));

  function areJoined(earlier?: MessageView, later?: MessageView): boolean {
    if (!earlier || !later || later === firstUnread || earlier.event || later.event) return false;
    return (
      earlier.senderId === later.senderId &&
      isSameDay(earlier, later) &&
      later.createdAt - earlier.createdAt < MAX_JOINED_INTERVAL_MS
    );
  }

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      message,
      startsDay: !previous || !isSameDay(previous, message),
      startsUnread: message === firstUnread,
      joinsPrevious: areJoined(previous, message),
      joinsNext: areJoined(message, messages[index + 1]),
      showsSender: isGroup && message.status === null,
      canReply: hasComposer && message.seq !== null,
    };
  });
}
