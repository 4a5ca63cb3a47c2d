import { Q } from '@nozbe/watermelondb';
import { Observable } from 'rxjs';
import { hasErrorCode } from '../../api/errors';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';
import { queryOutboxItems } from '../../outbox/outbox-items';
import { applyOutboxToChat, getChatViewStores } from '../chats/chat-view';
import { queryUsers } from '../users/user-queries';
import { fetchHistoryPage } from './fetch-history';
import { attachUsers, buildMessageViews, listReferencedUserIds, type MessageView } from './message-view';
import { findCachedRange, type TimelineWindow } from './timeline-window';

export interface Timeline {
  window: TimelineWindow;
  /** Oldest first. Unsent messages follow the newest stored one. */
  messages: MessageView[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** Not null while part of the window is still to be fetched. */
  missingBeforeSeq: number | null;
}

/**
 * The server clears quotes too, but not in an unsent reply and not of a cleared history. It also sends
 * a tombstone before the updated replies, which would show the deleted text again in between.
 */
async function clearDeletedQuotes(
  { database }: ClientContext,
  messages: MessageView[],
  clearedSeq: number,
): Promise<MessageView[]> {
  const quotedMessages = await database.messages.findByIds(
    messages.flatMap((message) => message.replyTo?.id ?? []),
  );
  const deletedIds = new Set(
    quotedMessages.filter((message) => message.isDeleted).map((message) => message.id),
  );
  return messages.map((message) => {
    const { replyTo } = message;
    const isQuoteDeleted = replyTo && (deletedIds.has(replyTo.id) || replyTo.seq <= clearedSeq);
    return isQuoteDeleted ? { ...message, replyTo: { ...replyTo, text: null, isDeleted: true } } : message;
  });
}

async function queryTimeline(
  context: ClientContext,
  chatId: string,
  window: TimelineWindow,
): Promise<Timeline> {
  const { database, userId } = context;
  const storedChat = await database.chats.findById(chatId);
  if (!storedChat) return { window, messages: [], hasOlder: false, hasNewer: false, missingBeforeSeq: null };
  const outboxItems = await queryOutboxItems(database, chatId);
  const chat = applyOutboxToChat(storedChat, outboxItems);

  const { clearedSeq } = chat.settings;
  const fromSeq = Math.max(window.fromSeq, clearedSeq + 1);
  const cachedMessages = await database.messages.queryValues(
    Q.where('chat_id', chatId),
    Q.where('seq', Q.between(fromSeq, Math.min(window.toSeq, Number.MAX_SAFE_INTEGER))),
    Q.sortBy('seq'),
  );
  const range = findCachedRange(
    { ...window, fromSeq, anchorSeq: Math.max(window.anchorSeq, clearedSeq) },
    cachedMessages,
    chat.lastSeq,
  );

  const windowViews = buildMessageViews(chat, range.messages, outboxItems, userId).filter(
    (view) => window.toSeq === Infinity || view.seq !== null,
  );
  const views = await clearDeletedQuotes(context, windowViews, clearedSeq);
  const userById = await queryUsers(context, views.flatMap(listReferencedUserIds));
  return {
    window,
    messages: views.map((view) => attachUsers(view, userById)),
    hasOlder: range.firstSeq > clearedSeq + 1,
    hasNewer: range.lastSeq < chat.lastSeq,
    missingBeforeSeq: range.missingBeforeSeq,
  };
}

/** Emits the cached messages of window at once, and fetches the missing ones while it is subscribed. */
export function observeTimeline(
  context: ClientContext,
  chatId: string,
  window: TimelineWindow,
): Observable<Timeline> {
  const { database, gateway } = context;
  return new Observable((subscriber) => {
    const fetchTask = new BackgroundTask(context, subscriber, async () => {
      if (!gateway.isConnected()) return;
      const { missingBeforeSeq } = await queryTimeline(context, chatId, window);
      try {
        if (missingBeforeSeq !== null) await fetchHistoryPage(context, chatId, missingBeforeSeq);
      } catch (error) {
        if (!hasErrorCode(error, 'not_a_member') && !context.lifetime.closed) throw error;
      }
    });
    const timelines = database.observeQuery([database.messages, ...getChatViewStores(context)], () =>
      queryTimeline(context, chatId, window),
    );

    subscriber.add(gateway.connected.subscribe(() => fetchTask.requestRun()));
    return timelines.subscribe({
      next(timeline) {
        subscriber.next(timeline);
        if (timeline.missingBeforeSeq !== null) fetchTask.requestRun();
      },
      error: (error) => subscriber.error(error),
    });
  });
}
