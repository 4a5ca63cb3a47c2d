import type { ChatView, MessageView } from '@messenger/client';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MenuRows } from '../../../ui/ActionSheet';
import { createThemedStyles } from '../../../ui/theme';
import { useChat } from '../../chats/use-chat';
import { MessageBubble } from '../bubble/MessageBubble';
import { isOutgoing } from '../bubble/use-bubble-colors';
import { isStored } from '../chat-controls';
import type { TimelineRow } from '../timeline/timeline-rows';
import { ReactionBar } from './ReactionBar';
import { useMessageActions } from './use-message-actions';

// The distance from the top of the reaction bar to the middle of a one-line bubble below it.
const BUBBLE_OFFSET = 96;

function MessageActionRows({ chat, message }: { chat: ChatView; message: MessageView }): ReactNode {
  return <MenuRows actions={useMessageActions(chat, message)} />;
}

/** The reaction bar, the message and its actions. They start at pressY, and move up as far as they need to fit. */
export function MessageMenu({ row, pressY }: { row: TimelineRow; pressY: number }): ReactNode {
  const { message } = row;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const chat = useChat(message.chatId);
  if (!chat) return null;
  return (
    <View
      style={[
        styles.column,
        { marginTop: top, marginBottom: bottom },
        isOutgoing(message) && styles.outgoing,
      ]}
    >
      <View style={[styles.spacer, { maxHeight: Math.max(0, pressY - top - BUBBLE_OFFSET) }]} />
      {isStored(message) && <ReactionBar message={message} />}
      <View aria-hidden style={styles.bubble}>
        <MessageBubble row={row} />
      </View>
      <ScrollView bounces={false} style={styles.menu}>
        <MessageActionRows chat={chat} message={message} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, alignItems: 'flex-start', gap: 8, padding: 10, pointerEvents: 'box-none' },
  outgoing: { alignItems: 'flex-end' },
  spacer: { flex: 1 },
  bubble: { maxWidth: '84%', maxHeight: '32%', borderRadius: 18, overflow: 'hidden', pointerEvents: 'none' },
  menu: { flexGrow: 0, width: 240, borderRadius: 16, backgroundColor: colors.card },
}));
