import { requeueOutboxItem } from '@messenger/client';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorCodeText } from '../../../i18n/error-text';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { Text } from '../../../ui/Text';
import { createThemedStyles, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

/** Says why an outbox item failed, and queues it again. */
export function SendAgainButton({ itemId, failureCode }: { itemId: string; failureCode: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const client = useClient();
  const runAction = useRunAction();
  return (
    <View style={styles.container}>
      <Text variant="footnote" style={styles.reason}>
        {getErrorCodeText(failureCode)}
      </Text>
      <Touchable
        hitSlop={6}
        onPress={() => runAction(requeueOutboxItem(client, itemId))}
        style={styles.button}
      >
        <RotateCw size={14} color={colors.danger} />
        <Text variant="label" color="danger">
          {t('messages.sendAgain')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  reason: { flexShrink: 1, textAlign: 'right' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: 12,
    borderRadius: 16,
    backgroundColor: colors.incomingBubble,
  },
}));
