import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Checkmark } from './Checkmark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

/** One of several exclusive choices, in a Section or a Sheet. */
export function RadioRow({ label, isChecked, onPress }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <Text style={styles.label}>{label}</Text>
      <Checkmark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: 6,
  },
  label: { flex: 1 },
});
