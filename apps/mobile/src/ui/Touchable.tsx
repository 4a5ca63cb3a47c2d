import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Buttons fade while pressed, and list rows are highlighted. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'fade', style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles[feedback], props.disabled && styles.fade]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.pressed },
}));
