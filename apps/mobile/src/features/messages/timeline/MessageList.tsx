import type { LegendListRef } from '@legendapp/list/react-native';
import type { ChatView } from '@messenger/client';
import { type ReactNode, type Ref, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { LoadingState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { canCompose } from '../../chats/can-compose';
import { MessageRow } from './MessageRow';
import { MESSAGE_VIEWABILITY } from './MessageVisibility';
import { ScrollToBottomButton } from './ScrollToBottomButton';
import { buildTimelineRows, countIncomingMessages, type TimelineRow } from './timeline-rows';
import { TimelineChip } from './TimelineLabels';
import { useFirstDisplayEffects } from './use-first-display-effects';
import { useHighlightedSeq } from './use-highlighted-seq';
import { getScrollKey, type ScrollTarget, useTimeline } from './use-timeline';

// The distance from the top of the list to a row that it scrolls to, which clears two capsules.
// A viewPosition would hide the start of a row that is taller than the list.
const TARGET_ROW_OFFSET = 112;

export interface MessageListHandle {
  scrollToEnd: () => void;
  jumpToMessage: (seq: number) => void;
}

function getInitialScrollIndex(
  rows: TimelineRow[],
  target: ScrollTarget,
): { index: number; viewOffset: number } | undefined {
  if (target.type === 'end') return undefined;
  const index = rows.findIndex((row) =>
    target.type === 'unread' ? row.startsUnread : (row.message.seq ?? 0) >= target.seq,
  );
  return index === -1 ? undefined : { index, viewOffset: TARGET_ROW_OFFSET };
}

function getInitialTarget(chat: ChatView, initialSeq?: number): ScrollTarget {
  if (initialSeq) return { type: 'message', seq: initialSeq };
  return chat.unreadCount > 0 ? { type: 'unread', seq: chat.lastReadSeq + 1 } : { type: 'end' };
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  chat: ChatView;
  initialSeq?: number;
  /** The height of the controls that cover the top of the list. */
  topInset: number;
  /** The height of the controls that cover the bottom of the list. */
  bottomInset: number;
}

export function MessageList({ ref, chat, initialSeq, topInset, bottomInset }: MessageListProps): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const [unreadRange] = useState({
    afterSeq: chat.unreadCount > 0 ? chat.lastReadSeq : chat.lastSeq,
    lastSeq: chat.lastSeq,
  });
  const { timeline, loadOlder, loadNewer, openWindowAt } = useTimeline(
    chat,
    getInitialTarget(chat, initialSeq),
  );
  const isGroup = chat.type === 'group';
  const hasComposer = canCompose(chat);
  const rows = useMemo(
    () => buildTimelineRows({ isGroup, hasComposer }, timeline?.messages ?? [], unreadRange),
    [isGroup, hasComposer, timeline?.messages, unreadRange],
  );
  const handleMessageDisplayed = useFirstDisplayEffects(unreadRange);
  const [highlightedSeq, setHighlightedSeq] = useHighlightedSeq(rows, initialSeq);
  const [isAtListEnd, setIsAtListEnd] = useState(true);
  const showsNewestMessage = isAtListEnd && !timeline?.hasNewer;
  const [lastSeenSeq, setLastSeenSeq] = useState(chat.lastSeq);
  if (showsNewestMessage && lastSeenSeq !== chat.lastSeq) setLastSeenSeq(chat.lastSeq);

  // The list is mounted only while it has rows. Its end state can change without a scroll event.
  const hasRows = rows.length > 0;
  useEffect(
    () => listRef.current?.getState().listen('isWithinMaintainScrollAtEndThreshold', setIsAtListEnd),
    [hasRows],
  );

  function handleReady(): void {
    setIsAtListEnd(listRef.current?.getState().isWithinMaintainScrollAtEndThreshold ?? true);
  }

  function scrollToEnd(): void {
    if (timeline?.hasNewer) openWindowAt({ type: 'end' });
    else void listRef.current?.scrollToEnd();
  }

  function jumpToMessage(seq: number): void {
    setHighlightedSeq(seq);
    const index = rows.findIndex((row) => row.message.seq === seq);
    if (index === -1) openWindowAt({ type: 'message', seq });
    else void listRef.current?.scrollToIndex({ index, viewOffset: TARGET_ROW_OFFSET });
  }

  useImperativeHandle(ref, () => ({ scrollToEnd, jumpToMessage }));

  if (!timeline) return null;
  const scrollButton = !showsNewestMessage && (
    <ScrollToBottomButton
      newMessageCount={countIncomingMessages(rows, lastSeenSeq)}
      bottomInset={bottomInset}
      onPress={scrollToEnd}
    />
  );
  if (!hasRows) {
    return (
      <View style={styles.empty}>
        {timeline.missingBeforeSeq === null ? <TimelineChip text={t('messages.empty')} /> : <LoadingState />}
        {timeline.hasNewer && scrollButton}
      </View>
    );
  }
  const initialScrollIndex = getInitialScrollIndex(rows, timeline.target);
  return (
    <>
      <List
        ref={listRef}
        data={rows}
        dataKey={getScrollKey(timeline)}
        keyExtractor={(row) => row.message.id}
        renderItem={({ item }) => (
          <MessageRow row={item} isHighlighted={item.message.seq === highlightedSeq} />
        )}
        extraData={highlightedSeq}
        viewabilityConfig={MESSAGE_VIEWABILITY}
        onViewableItemsChanged={({ viewableItems }) =>
          viewableItems.forEach(({ item }) => handleMessageDisplayed(item.message))
        }
        estimatedItemSize={48}
        alignItemsAtEnd
        initialScrollAtEnd={!initialScrollIndex}
        initialScrollIndex={initialScrollIndex}
        maintainScrollAtEnd={!timeline.hasNewer}
        maintainVisibleContentPosition
        onStartReached={loadOlder}
        onStartReachedThreshold={1.5}
        onEndReached={loadNewer}
        onReady={handleReady}
        ListHeaderComponent={timeline.hasOlder ? LoadingState : null}
        contentContainerStyle={{ paddingTop: topInset, paddingBottom: 8 + bottomInset }}
      />
      {scrollButton}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flex: 1, justifyContent: 'center' },
});
