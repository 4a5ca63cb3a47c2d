import type { MessageView } from '@messenger/client';
import { router } from 'expo-router';
import { type ReactNode, use } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { Text } from '../../../ui/Text';
import { getAccessibilityActionProps } from '../../../ui/Touchable';
import { MessageMenuActionContext } from './BubbleButton';
import { formatMessageTime } from './MessageMetadata';
import { isRightToLeft, splitLinks } from './text-format';
import { useBubbleColors } from './use-bubble-colors';

// Widths in digits of the caption font.
const GAP_DIGIT_COUNT = 1;
const STATUS_ICON_DIGIT_COUNT = 3;

// A figure space is as wide as a digit and never breaks. Text layout trims trailing spaces, so a word joiner ends the run.
function buildMetadataSpacer(message: MessageView): string {
  const digitCount =
    GAP_DIGIT_COUNT + formatMessageTime(message).length + (message.status ? STATUS_ICON_DIGIT_COUNT : 0);
  return ` ${'\u2007'.repeat(digitCount)}\u2060`;
}

interface MessageTextProps {
  message: MessageView;
  /** Reserves room for MessageMetadata at the end of the last line. */
  hasInlineMetadata: boolean;
}

export function MessageText({ message, hasInlineMetadata }: MessageTextProps): ReactNode {
  const colors = useBubbleColors(message);
  const runAction = useRunAction();
  const { serverUrl } = useServices();
  const menuAction = use(MessageMenuActionContext);
  if (!message.text) return null;

  function openLink(url: string): void {
    if (url.startsWith(`${serverUrl}/join/`)) router.push(url.slice(serverUrl.length));
    else runAction(Linking.openURL(url));
  }

  const segments = splitLinks(message.text).map(({ text, url }, index) =>
    url ? (
      <Text
        key={index}
        role="link"
        onPress={() => openLink(url)}
        onLongPress={menuAction?.onPress}
        style={[styles.link, { color: colors.accent }]}
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
  return (
    <Text
      {...(menuAction && getAccessibilityActionProps(menuAction))}
      style={[styles.text, isRightToLeft(message.text) && styles.rightToLeft]}
    >
      <Text style={{ color: colors.text }}>{segments}</Text>
      {hasInlineMetadata && <Text variant="caption">{buildMetadataSpacer(message)}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: 22 },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  link: { textDecorationLine: 'underline' },
});
