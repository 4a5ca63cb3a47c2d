import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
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

/** Memoized, because an icon is a dozen SVG components and the composer renders its buttons for every keystroke. */
const ButtonIcon = memo(function ButtonIcon({
  icon: Icon,
  ...props
}: LucideProps & { icon: LucideIcon }): ReactNode {
  return <Icon {...props} />;
});

export function IconButton({ icon, label, color, isPrimary, style, ...props }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      {isPrimary ? (
        <Gradient style={styles.disc}>
          <ButtonIcon icon={icon} size={20} color={palette.white} strokeWidth={2.4} />
        </Gradient>
      ) : (
        <ButtonIcon icon={icon} size={24} color={color ?? colors.accent} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
});
