import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTheme } from './theme';

export function Checkmark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  return isChecked ? (
    <CircleCheck size={28} color={colors.onAccent} fill={colors.accent} />
  ) : (
    <Circle size={28} color={colors.secondaryText} strokeWidth={1.25} />
  );
}
