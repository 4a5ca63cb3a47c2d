import type { MessageView } from '@messenger/client';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { formatTime } from '../../../i18n/format-time';
import { t } from '../../../i18n/translate';
import { Text } from '../../../ui/Text';
import { palette } from '../../../ui/theme';
import { StatusIcon } from './StatusIcon';

export function formatMessageTime(message: MessageView): string {
  const time = formatTime(message.createdAt);
  return message.editedAt ? t('messages.editedTime', { time }) : time;
}

interface MessageMetadataProps {
  message: MessageView;
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** The time of a message and, for an own message, its status. */
export function MessageMetadata({ message, color, style }: MessageMetadataProps): ReactNode {
  return (
    <View style={[styles.metadata, style]}>
      <Text variant="caption" style={{ color }}>
        {formatMessageTime(message)}
      </Text>
      {message.status && <StatusIcon status={message.status} color={color} readColor={palette.readTick} />}
    </View>
  );
}

const styles = StyleSheet.create({
  metadata: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 3 },
});
