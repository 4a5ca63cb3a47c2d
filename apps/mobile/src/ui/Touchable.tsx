import { type ReactNode, use } from 'react';
import {
  type AccessibilityProps,
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { IsCoveredContext } from './covered-context';
import { playHapticImpact } from './haptics';
import { createThemedStyles } from './theme';

const LONG_PRESS_DELAY_MS = 300;

export interface LongPressAction {
  label: string;
  /** event is undefined when a screen reader triggers the action. */
  onPress: (event?: GestureResponderEvent) => void;
}

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Buttons fade while pressed, and list rows are highlighted. */
  feedback?: 'fade' | 'highlight' | 'dim';
  longPressAction?: LongPressAction;
  style?: StyleProp<ViewStyle>;
}

/** Offers action in the screen reader's menu of actions. */
export function getAccessibilityActionProps({ label, onPress }: LongPressAction): AccessibilityProps {
  return { accessibilityActions: [{ name: 'longpress', label }], onAccessibilityAction: () => onPress() };
}

function getLongPressProps(action: LongPressAction): PressableProps {
  return {
    ...getAccessibilityActionProps(action),
    delayLongPress: LONG_PRESS_DELAY_MS,
    onLongPress(event) {
      playHapticImpact();
      action.onPress(event);
    },
  };
}

export function Touchable({
  feedback = 'fade',
  longPressAction,
  style,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      tabIndex={use(IsCoveredContext) ? -1 : undefined}
      {...(longPressAction && getLongPressProps(longPressAction))}
      {...props}
      style={({ pressed }) => [style, pressed && styles[feedback], props.disabled && styles.fade]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fade: { opacity: 0.6 },
  dim: { opacity: 0.88 },
  highlight: { backgroundColor: colors.pressed },
}));
