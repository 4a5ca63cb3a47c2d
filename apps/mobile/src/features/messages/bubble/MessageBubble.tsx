import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gradient } from '../../../ui/Gradient';
import { createThemedStyles } from '../../../ui/theme';
import type { TimelineRow } from '../timeline/timeline-rows';
import { BubbleChips, hasChips } from './BubbleChips';
import { BubbleHeading } from './BubbleHeading';
import { MessageContent } from './MessageContent';
import { MessageMetadata } from './MessageMetadata';
import { MessageText } from './MessageText';
import { isRightToLeft } from './text-format';
import { isOutgoing, useBubbleColors } from './use-bubble-colors';

const RADIUS = 18;
const JOINED_RADIUS = 6;

function getCornerStyle({ message, joinsPrevious, joinsNext }: TimelineRow): ViewStyle {
  const top = joinsPrevious ? JOINED_RADIUS : RADIUS;
  const bottom = joinsNext ? JOINED_RADIUS : RADIUS;
  return isOutgoing(message)
    ? { borderTopRightRadius: top, borderBottomRightRadius: bottom }
    : { borderTopLeftRadius: top, borderBottomLeftRadius: bottom };
}

export function MessageBubble({ row }: { row: TimelineRow }): ReactNode {
  const { message } = row;
  const styles = useStyles();
  const colors = useBubbleColors(message);
  const hasInlineMetadata = message.text !== null && !isRightToLeft(message.text) && !hasChips(message);
  const Background = isOutgoing(message) ? Gradient : View;
  return (
    <Background style={[styles.bubble, !isOutgoing(message) && styles.incoming, getCornerStyle(row)]}>
      <BubbleHeading row={row} />
      <MessageContent message={message} />
      <MessageText message={message} hasInlineMetadata={hasInlineMetadata} />
      <View style={hasInlineMetadata ? styles.inlineFooter : styles.footer}>
        <BubbleChips message={message} colors={colors} />
        <MessageMetadata message={message} color={colors.secondaryText} style={styles.metadata} />
      </View>
    </Background>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { paddingHorizontal: 12, paddingVertical: 7, borderRadius: RADIUS },
  incoming: { backgroundColor: colors.incomingBubble },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, marginTop: 4 },
  metadata: { marginLeft: 'auto' },
  inlineFooter: { position: 'absolute', right: 11, bottom: 7 },
}));
