import { Q } from '@nozbe/watermelondb';
import { Observable } from 'rxjs';
import { hasErrorCode } from '../../api/errors';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';
import { queryOutboxItems } from '../../outbox/outbox-items';
import { fetchHistoryPage } from './fetch-history';
import { buildMessageViews, type MessageView } from './message-view';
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

async function queryTimeline(
  { database, userId }: ClientContext,
  chatId: string,
  window: TimelineWindow,
): Promise<Timeline> {
  const chat = await database.chats.findById(chatId);
  if (!chat) return { window, messages: [], hasOlder: false, hasNewer: false, missingBeforeSeq: null };

  const cachedMessages = await database.messages.queryValues(
    Q.where('chat_id', chatId),
    Q.where('seq', Q.between(window.fromSeq, Math.min(window.toSeq, Number.MAX_SAFE_INTEGER))),
    Q.sortBy('seq'),
  );
  const { messages, firstSeq, lastSeq, missingBeforeSeq } = findCachedRange(
    window,
    cachedMessages,
    chat.lastSeq,
  );
  const hasNewer = lastSeq < chat.lastSeq;
  const views = buildMessageViews(chat, messages, await queryOutboxItems(database, chatId), userId);
  const isAtEnd = window.toSeq === Infinity;
  return {
    window,
    messages: views.filter((view) => isAtEnd || view.seq !== null),
    hasOlder: firstSeq > 1,
    hasNewer,
    missingBeforeSeq,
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
    const timelines = database.observeQuery([database.chats, database.messages, database.outbox], () =>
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
