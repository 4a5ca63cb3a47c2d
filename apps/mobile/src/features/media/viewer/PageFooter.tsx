import type { MessageView } from '@messenger/client';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../../i18n/translate';
import { TextButton } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { palette, SCREEN_PADDING } from '../../../ui/theme';
import { MessageText } from '../../messages/bubble/MessageText';

export function RetryNotice({ text, onRetry }: { text: string; onRetry: () => void }): ReactNode {
  return (
    <View style={styles.notice}>
      <Text variant="subhead" style={styles.noticeText}>
        {text}
      </Text>
      <TextButton label={t('general.retry')} onPress={onRetry} />
    </View>
  );
}

/** Shows the caption of message above children. */
export function PageFooter({ message, children }: { message: MessageView; children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  if (!message.text && !children) return null;
  return (
    <View style={[styles.footer, { paddingBottom: bottom + 8 }]}>
      {message.text && (
        <ScrollView style={styles.captionViewport} contentContainerStyle={styles.caption}>
          <MessageText message={message} hasInlineMetadata={false} />
        </ScrollView>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 8,
    backgroundColor: palette.scrim,
  },
  captionViewport: { maxHeight: 140 },
  caption: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 6 },
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SCREEN_PADDING,
    paddingRight: 8,
  },
  noticeText: { flexGrow: 1, flexBasis: 200 },
});
