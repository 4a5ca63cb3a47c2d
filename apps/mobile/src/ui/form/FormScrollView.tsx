import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Leaves room for the error of the focused field, and for the button below it.
const CARET_TO_KEYBOARD_DISTANCE = 110;

/** Scrolls the focused field above the keyboard. Its Screen sets avoidsKeyboard to false. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_TO_KEYBOARD_DISTANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
