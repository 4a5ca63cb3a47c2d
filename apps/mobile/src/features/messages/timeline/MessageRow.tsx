import { dequal } from 'dequal';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n/translate';
import { Avatar } from '../../../ui/Avatar';
import { useOverlay } from '../../../ui/OverlayProvider';
import { createThemedStyles } from '../../../ui/theme';
import { type LongPressAction, Touchable } from '../../../ui/Touchable';
import { getUserAvatar, getUserName } from '../../users/user-display';
import { MessageMenu } from '../actions/MessageMenu';
import { SwipeToReply } from '../actions/SwipeToReply';
import { BubbleButton, MessageMenuActionContext } from '../bubble/BubbleButton';
import { MessageBubble } from '../bubble/MessageBubble';
import { SendAgainButton } from '../bubble/SendAgainButton';
import { isOutgoing } from '../bubble/use-bubble-colors';
import { ChatControlsContext, isStored, useChatControls } from '../chat-controls';
import { summarizeMessage } from '../message-summary';
import { MessageVisibility } from './MessageVisibility';
import type { TimelineRow } from './timeline-rows';
import { DateSeparator, TimelineChip, UnreadDivider } from './TimelineLabels';

const AVATAR_SIZE = 32;

function SenderAvatar({ row: { message, joinsNext } }: { row: TimelineRow }): ReactNode {
  const styles = useStyles();
  const sender = message.userById[message.senderId];
  if (!sender || joinsNext) return <View style={styles.avatar} />;
  return (
    <Touchable
      aria-label={getUserName(sender)}
      hitSlop={6}
      onPress={() => router.push(`/users/${sender.id}`)}
    >
      <Avatar subject={getUserAvatar(sender)} size={AVATAR_SIZE} />
    </Touchable>
  );
}

function UserMessage({ row }: { row: TimelineRow }): ReactNode {
  const { message } = row;
  const styles = useStyles();
  const controls = useChatControls();
  const { showOverlay } = useOverlay();
  const menuAction: LongPressAction = {
    label: t('messages.options'),
    onPress: (event) =>
      showOverlay(
        <ChatControlsContext value={controls}>
          <MessageMenu row={row} pressY={event?.nativeEvent.pageY ?? 0} />
        </ChatControlsContext>,
      ),
  };

  function startReply(): void {
    if (isStored(message)) controls.setComposerMode({ type: 'reply', message });
  }

  return (
    <SwipeToReply isEnabled={row.canReply} onReply={startReply}>
      <View style={[styles.line, isOutgoing(message) && styles.outgoing, row.joinsPrevious && styles.joined]}>
        {row.showsSender && <SenderAvatar row={row} />}
        <MessageMenuActionContext value={menuAction}>
          {/* A screen reader visits the parts of the bubble, each of which offers the menu. */}
          <BubbleButton
            role="none"
            accessible={false}
            onPress={() => controls.playEffect(message)}
            style={styles.bubble}
          >
            <MessageVisibility>
              <MessageBubble row={row} />
            </MessageVisibility>
          </BubbleButton>
        </MessageMenuActionContext>
      </View>
    </SwipeToReply>
  );
}

export const MessageRow = memo(function MessageRow({
  row,
  isHighlighted,
}: {
  row: TimelineRow;
  isHighlighted: boolean;
}): ReactNode {
  const { message } = row;
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {row.startsDay && <DateSeparator timestamp={message.createdAt} />}
      {row.startsUnread && <UnreadDivider />}
      <View style={isHighlighted && styles.highlighted}>
        {message.event ? <TimelineChip text={summarizeMessage(message)} /> : <UserMessage row={row} />}
      </View>
      {message.failureCode && <SendAgainButton itemId={message.id} failureCode={message.failureCode} />}
    </View>
  );
}, dequal);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { overflow: 'hidden' },
  highlighted: { backgroundColor: colors.highlight },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingTop: 5,
    paddingBottom: 1,
    paddingHorizontal: 10,
  },
  outgoing: { justifyContent: 'flex-end' },
  joined: { paddingTop: 1 },
  avatar: { width: AVATAR_SIZE },
  bubble: { flexShrink: 1, maxWidth: '84%' },
}));
