import type { LucideIcon, LucideProps } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

/** A small icon that conveys a state, with the text that a screen reader speaks for it. */
export function LabeledIcon({
  icon: Icon,
  label,
  ...props
}: LucideProps & { icon: LucideIcon; label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label={label}>
      <Icon size={15} color={colors.secondaryText} {...props} />
    </View>
  );
}
