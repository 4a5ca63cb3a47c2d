import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useRunAction } from '../../../shell/use-run-action';
import type { MenuAction } from '../../../ui/ActionSheet';
import { Gradient } from '../../../ui/Gradient';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { createThemedStyles, palette, SCREEN_PADDING } from '../../../ui/theme';
import { useIsShortWindow } from '../../../ui/use-is-short-window';
import { PinKeypad } from './PinKeypad';

interface PinEntryProps {
  title: string;
  hint?: string;
  /** Replaces the hint. */
  errorText?: string;
  /** Typing this many digits submits them. */
  maxLength: number;
  /** From this many digits on, a Continue key submits them. */
  minLength?: number;
  extraKey?: MenuAction;
  onSubmit: (pin: string) => Promise<void> | void;
}

export function PinEntry({
  title,
  hint,
  errorText,
  maxLength,
  minLength = maxLength,
  extraKey,
  onSubmit,
}: PinEntryProps): ReactNode {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const runAction = useRunAction();
  const [digits, setDigits] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);

  useEffect(() => {
    if (errorText && !isSubmitting) AccessibilityInfo.announceForAccessibility(errorText);
  }, [errorText, isSubmitting]);

  async function submitPin(pin: string): Promise<void> {
    setIsSubmitting(true);
    try {
      await onSubmit(pin);
    } finally {
      setDigits('');
      setIsSubmitting(false);
    }
  }

  function changeDigits(newDigits: string): void {
    if (isSubmitting) return;
    setDigits(newDigits);
    if (newDigits.length === maxLength) runAction(submitPin(newDigits));
  }

  const continueKey = {
    icon: ArrowRight,
    label: t('lock.continue'),
    isPrimary: true,
    onPress: () => runAction(submitPin(digits)),
  };
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {!isShortWindow && (
        <Gradient style={styles.iconTile}>
          <Lock size={26} color={palette.white} />
        </Gradient>
      )}
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <View accessible aria-label={t('lock.digitCount', { count: digits.length })} style={styles.dots}>
        {Array.from({ length: Math.max(minLength, digits.length) }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </View>
      <Text
        variant="subhead"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        color={errorText ? 'danger' : 'secondaryText'}
        style={[styles.text, styles.hint]}
      >
        {!isSubmitting && (errorText ?? hint)}
      </Text>
      <PinKeypad
        onDigit={(digit) => changeDigits(digits + digit)}
        onDelete={() => changeDigits(digits.slice(0, -1))}
        extraKey={digits.length >= minLength && !isSubmitting ? continueKey : extraKey}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: SCREEN_PADDING },
  iconTile: { padding: 15, borderRadius: 17 },
  text: { textAlign: 'center' },
  // The height of two lines at the largest font scale, so that an error does not move the keypad.
  hint: { minHeight: 52 },
  dots: { flexDirection: 'row', gap: 16 },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5, borderColor: colors.accent },
  filledDot: { backgroundColor: colors.accent },
}));
