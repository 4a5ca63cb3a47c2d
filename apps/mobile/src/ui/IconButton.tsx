import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gradient } from './Gradient';
import { MIN_TOUCH_SIZE, palette, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  color?: string;
  /** Draws the icon on a gradient disc. */
  isPrimary?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  color,
  isPrimary,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      {isPrimary ? (
        <Gradient style={styles.disc}>
          <Icon size={20} color={palette.white} strokeWidth={2.4} />
        </Gradient>
      ) : (
        <Icon size={24} color={color ?? colors.accent} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
});
