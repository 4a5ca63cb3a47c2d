import type { MessageView } from '@messenger/client';
import type { ReactNode } from 'react';
import { PixelRatio, type StyleProp, View, type ViewStyle } from 'react-native';
import { Gradient } from '../../../ui/Gradient';
import { createThemedStyles, palette, useTheme } from '../../../ui/theme';
import { useMosaicWidth } from '../../media/bubbles/MediaMosaic';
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
const HORIZONTAL_PADDING = 12;
const VERTICAL_PADDING = 7;
const MEDIA_INSET = 3;
// A larger time does not fit into the corner that the content leaves free.
const MAX_INLINE_FONT_SCALE = 1.2;

interface BubbleProps {
  row: TimelineRow;
}

function getCornerStyle({ message, joinsPrevious, joinsNext }: TimelineRow, inset = 0): ViewStyle {
  const radius = RADIUS - inset;
  const top = joinsPrevious ? JOINED_RADIUS - inset : radius;
  const bottom = joinsNext ? JOINED_RADIUS - inset : radius;
  return {
    borderTopLeftRadius: isOutgoing(message) ? radius : top,
    borderBottomLeftRadius: isOutgoing(message) ? radius : bottom,
    borderTopRightRadius: isOutgoing(message) ? top : radius,
    borderBottomRightRadius: isOutgoing(message) ? bottom : radius,
  };
}

function isReplyOrForward({ replyTo, forwardedFromName }: MessageView): boolean {
  return replyTo !== undefined || forwardedFromName !== undefined;
}

function canInlineMetadata(message: MessageView): boolean {
  if (hasChips(message) || PixelRatio.getFontScale() > MAX_INLINE_FONT_SCALE) return false;
  // Each paragraph has its own direction, and a right-to-left one would end at the wrong side.
  if (message.text !== null) return !message.text.split('\n').some(isRightToLeft);
  return message.kind === 'file' || message.kind === 'voice';
}

function BubbleBackground({
  row,
  style,
  children,
}: BubbleProps & { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const Background = isOutgoing(row.message) ? Gradient : View;
  return (
    <Background
      style={[styles.bubble, !isOutgoing(row.message) && styles.incoming, getCornerStyle(row), style]}
    >
      {children}
    </Background>
  );
}

function TextWithFooter({ message }: { message: MessageView }): ReactNode {
  const styles = useStyles();
  const colors = useBubbleColors(message);
  const hasInlineMetadata = canInlineMetadata(message);
  return (
    <>
      <MessageText message={message} hasInlineMetadata={hasInlineMetadata} />
      <View style={hasInlineMetadata ? styles.inlineFooter : styles.footer}>
        <BubbleChips message={message} colors={colors} />
        <MessageMetadata message={message} color={colors.secondaryText} style={styles.metadata} />
      </View>
    </>
  );
}

/** The media extends into the bubble's padding, and sets the width at which the caption wraps. */
function MediaBubble({ row }: BubbleProps): ReactNode {
  const { message, showsSender, joinsPrevious } = row;
  const styles = useStyles();
  const width = useMosaicWidth() + 2 * MEDIA_INSET;
  const hasHeading = (showsSender && !joinsPrevious) || isReplyOrForward(message);
  const hasFooter = message.text !== null || hasChips(message);
  return (
    <BubbleBackground row={row} style={{ width }}>
      <BubbleHeading row={row} />
      <View
        style={[
          styles.media,
          getCornerStyle(row, MEDIA_INSET),
          hasHeading && styles.mediaBelowHeading,
          hasFooter && styles.mediaAboveFooter,
        ]}
      >
        <MessageContent message={message} />
      </View>
      {hasFooter ? (
        <TextWithFooter message={message} />
      ) : (
        <MessageMetadata
          message={message}
          color={palette.white}
          style={[styles.metadataChip, styles.overMedia]}
        />
      )}
    </BubbleBackground>
  );
}

/** The content stands directly on the wallpaper. Only a quote or a forward label gets a background. */
function TransparentBubble({ row }: BubbleProps): ReactNode {
  const { message } = row;
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={isOutgoing(message) ? styles.alignEnd : styles.alignStart}>
      {isReplyOrForward(message) && (
        <BubbleBackground row={row} style={styles.separateHeading}>
          <BubbleHeading row={row} />
        </BubbleBackground>
      )}
      <View>
        <MessageContent message={message} />
        <View style={hasChips(message) ? styles.footer : styles.cornerFooter}>
          <BubbleChips message={message} colors={{ ...colors, accentTint: colors.incomingBubble }} />
          <MessageMetadata
            message={message}
            color={palette.white}
            style={[styles.metadata, styles.metadataChip]}
          />
        </View>
      </View>
    </View>
  );
}

export function MessageBubble({ row }: BubbleProps): ReactNode {
  switch (row.message.kind) {
    case 'photo':
    case 'video':
    case 'album':
      return <MediaBubble row={row} />;
    case 'sticker':
    case 'circle':
      return <TransparentBubble row={row} />;
    default:
      return (
        <BubbleBackground row={row}>
          <BubbleHeading row={row} />
          <MessageContent message={row.message} />
          <TextWithFooter message={row.message} />
        </BubbleBackground>
      );
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { paddingHorizontal: HORIZONTAL_PADDING, paddingVertical: VERTICAL_PADDING },
  incoming: { backgroundColor: colors.incomingBubble },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, marginTop: 4 },
  metadata: { marginLeft: 'auto' },
  inlineFooter: { position: 'absolute', right: 11, bottom: VERTICAL_PADDING, pointerEvents: 'none' },
  cornerFooter: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
  media: {
    marginHorizontal: MEDIA_INSET - HORIZONTAL_PADDING,
    marginVertical: MEDIA_INSET - VERTICAL_PADDING,
    overflow: 'hidden',
  },
  mediaBelowHeading: { marginTop: 5, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  mediaAboveFooter: { marginBottom: 5, borderBottomLeftRadius: 4, borderBottomRightRadius: 4 },
  metadataChip: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: 12, backgroundColor: colors.chip },
  overMedia: { position: 'absolute', right: 9, bottom: 9, pointerEvents: 'none' },
  alignStart: { alignItems: 'flex-start' },
  alignEnd: { alignItems: 'flex-end' },
  separateHeading: { maxWidth: '100%', marginBottom: 4 },
}));
