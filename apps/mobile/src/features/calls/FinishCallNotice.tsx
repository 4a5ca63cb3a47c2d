import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/translate';
import { Text } from '../../ui/Text';
import { SCREEN_PADDING } from '../../ui/theme';

/** Explains why a video does not play. */
export function FinishCallNotice(): ReactNode {
  return (
    <Text variant="subhead" style={styles.notice}>
      {t('calls.unavailableDuringCall')}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
});
