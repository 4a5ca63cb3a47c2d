import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from './theme';

interface ScreenProps {
  children?: ReactNode;
  /** Uses the background that Section cards stand on. */
  isGrouped?: boolean;
  backgroundColor?: string;
  /** False when a FormScrollView inside the screen handles the keyboard. */
  avoidsKeyboard?: boolean;
}

/** Keeps its children clear of the system bars and above the keyboard. */
export function Screen({
  children,
  isGrouped = false,
  backgroundColor,
  avoidsKeyboard = true,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    // The open keyboard covers the bottom inset, so the offset removes that inset from the padding.
    // automaticOffset accounts for the call bar, which moves the screen down.
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={[
        styles.screen,
        isGrouped && styles.grouped,
        backgroundColor !== undefined && { backgroundColor },
      ]}
    >
      <View
        style={[
          styles.content,
          { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  grouped: { backgroundColor: colors.groupedBackground },
  content: { flex: 1 },
}));
