import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { MAX_FONT_SCALE, typography } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, useTheme } from '../../../ui/theme';

export interface InputBarProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leadingButton?: ReactNode;
  /** A button inside the field. */
  innerButton?: ReactNode;
  trailingButton: ReactNode;
  /** Covers the bar, which stays mounted so that the keyboard stays open and a gesture on it continues. */
  overlay?: ReactNode;
}

export function InputBar({
  leadingButton,
  innerButton,
  trailingButton,
  overlay,
  ...inputProps
}: InputBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      <View aria-hidden={Boolean(overlay)} collapsable={false} style={styles.bar}>
        <View style={styles.leading}>{leadingButton}</View>
        <View style={styles.field}>
          <TextInput
            multiline
            aria-label={t('messages.placeholder')}
            placeholder={t('messages.placeholder')}
            placeholderTextColor={colors.secondaryText}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.input}
            {...inputProps}
          />
          {innerButton}
        </View>
        {trailingButton}
      </View>
      {overlay && <View style={styles.overlay}>{overlay}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, paddingHorizontal: 4, paddingVertical: 6 },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  leading: { minWidth: 6 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: 22,
    backgroundColor: colors.surface,
  },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 140,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    color: colors.text,
  },
}));
