import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { ButtonProps } from '../../../ui/Button';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { SCREEN_PADDING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

export const MAX_PAGE_WIDTH = 480;

/** Scrolls its children above a fixed row of buttons. */
export function NotebookPage({ children, buttons }: { children: ReactNode; buttons?: ReactNode }): ReactNode {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, styles.content]}>
        {children}
      </ScrollView>
      {buttons && <View style={[styles.column, styles.buttons]}>{buttons}</View>}
    </>
  );
}

export function NotebookButton({
  label,
  onPress,
  isDisabled,
  isSecondary,
}: ButtonProps & { isSecondary?: boolean }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isSecondary ? colors.background : colors.accent;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { borderColor: colors.accent, backgroundColor }]}
    >
      <Text
        variant="headline"
        color={isSecondary ? 'accent' : 'onAccent'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center', paddingHorizontal: SCREEN_PADDING },
  content: { gap: 10, paddingBottom: 12 },
  buttons: { flexDirection: 'row', gap: 10, paddingVertical: 10 },
  button: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 52,
    padding: 8,
    borderRadius: 14,
    borderWidth: 1.5,
  },
  label: { textAlign: 'center' },
});
