import {
  type ChatView,
  createWindow,
  extendWindowBackward,
  extendWindowForward,
  observeTimeline,
  type Timeline,
  type TimelineWindow,
} from '@messenger/client';
import { useMemo, useState } from 'react';
import { map } from 'rxjs';
import { useClient } from '../../../shell/app-services';
import { useObservable } from '../../../store/use-observable';

const MIN_MESSAGE_COUNT = 20;
const MAX_UNREAD_WINDOW_SIZE = 500;

/** Where the list is scrolled to when a window opens. */
export type ScrollTarget =
  { type: 'end' } | { type: 'unread'; seq: number } | { type: 'message'; seq: number };

interface Placement {
  /** Changes when the window is replaced, and not when it is extended. */
  placementId: number;
  target: ScrollTarget;
  window: TimelineWindow;
  cacheStartVersion: number;
}

export interface TimelineControls {
  timeline?: Timeline & Placement;
  loadOlder: () => void;
  loadNewer: () => void;
  openWindowAt: (target: ScrollTarget) => void;
}

function createUnreadWindow(
  { lastSeq }: ChatView,
  firstUnreadSeq: number,
  hasNetwork: boolean,
): TimelineWindow {
  const minSeq = lastSeq - MAX_UNREAD_WINDOW_SIZE;
  if (firstUnreadSeq < minSeq && hasNetwork) return createWindow(firstUnreadSeq, lastSeq);

  // The newest message is always cached, so a window that is anchored there opens without the network.
  const window = createWindow(lastSeq, lastSeq);
  const fromSeq = Math.max(1, Math.max(firstUnreadSeq, minSeq) - MIN_MESSAGE_COUNT);
  return { ...window, fromSeq: Math.min(window.fromSeq, fromSeq) };
}

function createPlacement(
  chat: ChatView,
  target: ScrollTarget,
  placementId: number,
  hasNetwork: boolean,
): Placement {
  const anchorSeq = target.type === 'message' ? Math.min(target.seq, chat.lastSeq) : chat.lastSeq;
  const window =
    target.type === 'unread'
      ? createUnreadWindow(chat, target.seq, hasNetwork)
      : createWindow(anchorSeq, chat.lastSeq);
  return { placementId, target, window, cacheStartVersion: chat.cacheStartVersion };
}

/** Changes when the list must scroll to the target: for a new window, and once the first unread message is fetched. */
export function getScrollKey({
  placementId,
  target,
  hasNewer,
  missingBeforeSeq,
}: Timeline & Placement): string {
  const isTargetMissing = target.type === 'unread' && !hasNewer && (missingBeforeSeq ?? 0) > target.seq;
  return `${placementId}:${isTargetMissing ? 'missing' : 'cached'}`;
}

/** Observes a bounded window of the chat's messages, which grows as the user scrolls. */
export function useTimeline(chat: ChatView, initialTarget: ScrollTarget): TimelineControls {
  const client = useClient();
  const [placement, setPlacement] = useState(() =>
    createPlacement(chat, initialTarget, 0, client.hasNetwork.value),
  );
  const timeline = useObservable(
    useMemo(
      () =>
        observeTimeline(client, chat.id, placement.window).pipe(map((value) => ({ ...value, ...placement }))),
      [client, chat.id, placement],
    ),
  );
  const isComplete = timeline?.window === placement.window && timeline.missingBeforeSeq === null;

  function loadOlder(): void {
    if (isComplete && timeline.hasOlder) {
      setPlacement({ ...placement, window: extendWindowBackward(placement.window) });
    }
  }

  function loadNewer(): void {
    if (isComplete && timeline.hasNewer) {
      setPlacement({ ...placement, window: extendWindowForward(placement.window, chat.lastSeq) });
    }
  }

  function openWindowAt(target: ScrollTarget): void {
    setPlacement(createPlacement(chat, target, placement.placementId + 1, client.hasNetwork.value));
  }

  if (placement.cacheStartVersion !== chat.cacheStartVersion) {
    // The cache was dropped after a very large gap. Keeping the window would fetch the whole gap.
    openWindowAt({ type: 'end' });
  } else if (timeline && timeline.messages.length < MIN_MESSAGE_COUNT) {
    // Deleted messages can leave a window too short to scroll.
    loadOlder();
  }

  return { timeline, loadOlder, loadNewer, openWindowAt };
}
