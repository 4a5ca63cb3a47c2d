import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n/translate';
import type { MenuAction } from '../../../ui/ActionSheet';
import { IconButton } from '../../../ui/IconButton';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const KEY_SIZE = 72;
const COLUMN_GAP = 26;

interface PinKeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** The key to the left of zero. */
  extraKey?: MenuAction & { isPrimary?: boolean };
}

export function PinKeypad({ onDigit, onDelete, extraKey }: PinKeypadProps): ReactNode {
  const styles = useStyles();

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable key={digit} onPress={() => onDigit(digit)} style={[styles.key, styles.digitKey]}>
        <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {Array.from('123456789', renderDigitKey)}
      {extraKey ? <IconButton {...extraKey} style={styles.key} /> : <View style={styles.key} />}
      {renderDigitKey('0')}
      <IconButton icon={Delete} label={t('lock.deleteDigit')} onPress={onDelete} style={styles.key} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 14,
    width: 3 * KEY_SIZE + 2 * COLUMN_GAP,
  },
  key: { width: KEY_SIZE, height: KEY_SIZE, alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: KEY_SIZE / 2, backgroundColor: colors.surface },
  digit: { fontSize: 28 },
}));
