import type { MessageView } from '@messenger/client';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useRunAction } from '../../../shell/use-run-action';
import { Text } from '../../../ui/Text';
import { formatMessageTime } from './MessageMetadata';
import { isRightToLeft, splitLinks } from './text-format';
import { useBubbleColors } from './use-bubble-colors';

// A figure space is as wide as a digit and never breaks. Text layout trims trailing spaces, so a word joiner ends the run.
function buildMetadataSpacer(message: MessageView): string {
  const digitCount = formatMessageTime(message).length + (message.status ? 3 : 0);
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
  if (!message.text) return null;

  const segments = splitLinks(message.text).map(({ text, url }, index) =>
    url ? (
      <Text
        key={index}
        role="link"
        onPress={() => runAction(Linking.openURL(url))}
        style={[styles.link, { color: colors.accent }]}
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
  return (
    <Text style={[styles.text, isRightToLeft(message.text) && styles.rightToLeft]}>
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
