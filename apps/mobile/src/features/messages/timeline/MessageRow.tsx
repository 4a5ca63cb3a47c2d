import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MessageBubble } from '../bubble/MessageBubble';
import { SendAgainButton } from '../bubble/SendAgainButton';
import { isOutgoing } from '../bubble/use-bubble-colors';
import type { TimelineRow } from './timeline-rows';
import { DateSeparator, UnreadDivider } from './TimelineLabels';

export const MessageRow = memo(function MessageRow({ row }: { row: TimelineRow }): ReactNode {
  const { message } = row;
  return (
    <View>
      {row.startsDay && <DateSeparator timestamp={message.createdAt} />}
      {row.startsUnread && <UnreadDivider />}
      <View
        style={[styles.bubble, isOutgoing(message) && styles.outgoing, row.joinsPrevious && styles.joined]}
      >
        <MessageBubble row={row} />
      </View>
      {message.failureCode && <SendAgainButton itemId={message.id} failureCode={message.failureCode} />}
    </View>
  );
}, dequal);

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-start', maxWidth: '80%', marginTop: 6, marginHorizontal: 10 },
  outgoing: { alignSelf: 'flex-end' },
  joined: { marginTop: 2 },
});
