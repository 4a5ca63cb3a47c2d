import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Gradient } from './Gradient';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, palette } from './theme';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** The main action of a screen. */
export function Button({
  label,
  onPress,
  isDisabled = false,
  isLoading = false,
  isDestructive = false,
}: ButtonProps & { isLoading?: boolean; isDestructive?: boolean }): ReactNode {
  return (
    <Touchable aria-label={label} aria-busy={isLoading} disabled={isDisabled || isLoading} onPress={onPress}>
      <Gradient colors={isDestructive ? [palette.red, palette.red] : undefined} style={styles.button}>
        {isLoading ? (
          <ActivityIndicator color={palette.white} />
        ) : (
          <Text variant="headline" style={styles.label}>
            {label}
          </Text>
        )}
      </Gradient>
    </Touchable>
  );
}

export function TextButton({ label, onPress, isDisabled }: ButtonProps): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.textButton}>
      <Text color="accent" style={styles.textLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { color: palette.white, textAlign: 'center' },
  textButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    justifyContent: 'center',
  },
  textLabel: { fontWeight: '500', textAlign: 'center' },
});
