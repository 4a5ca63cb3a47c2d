import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../../i18n/translate';
import { TextButton } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { palette, SCREEN_PADDING } from '../../../ui/theme';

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

export function PageFooter({
  caption,
  children,
}: {
  caption: string | null;
  children: ReactNode;
}): ReactNode {
  const { bottom } = useSafeAreaInsets();
  if (!caption && !children) return null;
  return (
    <View style={[styles.footer, { paddingBottom: bottom + 8 }]}>
      {caption && (
        <ScrollView style={styles.captionViewport}>
          <Text style={styles.caption}>{caption}</Text>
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
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_PADDING },
  noticeText: { flex: 1 },
});
