import { HISTORY_PAGE_SIZE, type Message } from '@messenger/protocol';

/** The range of seq that a chat screen observes. toSeq is Infinity while the window follows new messages. */
export interface TimelineWindow {
  fromSeq: number;
  toSeq: number;
  /** The seq at which the window was opened. Only messages connected to it without a gap are shown. */
  anchorSeq: number;
}

export interface CachedRange {
  messages: Message[];
  /** The lowest and highest seq that are cached around anchorSeq. firstSeq is above lastSeq if none is. */
  firstSeq: number;
  lastSeq: number;
  /** The beforeSeq of the history page that the window needs next, or null if it is complete. */
  missingBeforeSeq: number | null;
}

export function createWindow(anchorSeq: number, chatLastSeq: number): TimelineWindow {
  return extendWindowForward(
    { anchorSeq, fromSeq: Math.max(1, anchorSeq - HISTORY_PAGE_SIZE + 1), toSeq: anchorSeq },
    chatLastSeq,
  );
}

export function extendWindowBackward(window: TimelineWindow): TimelineWindow {
  return { ...window, fromSeq: Math.max(1, window.fromSeq - HISTORY_PAGE_SIZE) };
}

export function extendWindowForward(window: TimelineWindow, chatLastSeq: number): TimelineWindow {
  const toSeq = window.toSeq + HISTORY_PAGE_SIZE;
  return { ...window, toSeq: toSeq >= chatLastSeq ? Infinity : toSeq };
}

/** cachedMessages are the cached messages of window, in ascending order of seq. */
export function findCachedRange(
  window: TimelineWindow,
  cachedMessages: Message[],
  chatLastSeq: number,
): CachedRange {
  const cachedSeqs = new Set(cachedMessages.map((message) => message.seq));
  // chatLastSeq decreases when the server is restored from a backup.
  const anchorSeq = Math.min(window.anchorSeq, chatLastSeq);
  let firstSeq = anchorSeq + 1;
  while (cachedSeqs.has(firstSeq - 1)) firstSeq -= 1;
  let lastSeq = anchorSeq;
  while (cachedSeqs.has(lastSeq + 1)) lastSeq += 1;

  // A message above chatLastSeq arrived ahead of the catch-up that fills the gap below it.
  const maxShownSeq = lastSeq >= chatLastSeq ? Infinity : lastSeq;
  const messages = cachedMessages.filter(({ seq }) => seq >= firstSeq && seq <= maxShownSeq);

  let missingBeforeSeq = null;
  if (firstSeq > window.fromSeq) missingBeforeSeq = firstSeq;
  else if (lastSeq < Math.min(window.toSeq, chatLastSeq)) missingBeforeSeq = lastSeq + HISTORY_PAGE_SIZE + 1;
  return { messages, firstSeq, lastSeq, missingBeforeSeq };
}
