import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { t } from '../../i18n/translate';
import { IconButton } from '../IconButton';
import { MAX_FONT_SCALE, Text, typography } from '../Text';
import { createThemedStyles, useTheme } from '../theme';
import { ErrorText } from './ErrorText';
import { type AppForm, SERVER_ERROR_TYPE } from './use-app-form';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const INPUT_PROPS_BY_KIND = {
  text: {},
  paragraph: { multiline: true, submitBehavior: 'newline', enterKeyHint: 'enter' },
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  username: VERBATIM,
  login: { ...VERBATIM, inputMode: 'email', autoComplete: 'username' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps<Input extends FieldValues, Output> {
  form: AppForm<Input, Output>;
  name: Path<Input>;
  kind: keyof typeof INPUT_PROPS_BY_KIND;
  label: string;
  /** Shown when the form's schema rejects the value. */
  invalidText: string;
  /** The return key submits the form instead of moving to the next field. */
  isLast?: boolean;
  autoFocus?: boolean;
}

export function TextField<Input extends FieldValues, Output>({
  form,
  name,
  kind,
  label,
  invalidText,
  isLast,
  autoFocus,
}: TextFieldProps<Input, Output>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';

  return (
    <View style={styles.container}>
      <Text aria-hidden variant="label" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          secureTextEntry={isPassword && !isRevealed}
          enterKeyHint={isLast ? 'done' : 'next'}
          submitBehavior="submit"
          onSubmitEditing={isLast ? form.submitForm : () => KeyboardController.setFocusTo('next')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
          {...INPUT_PROPS_BY_KIND[kind]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'general.hidePassword' : 'general.showPassword')}
            color={colors.secondaryText}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error && <ErrorText text={error.type === SERVER_ERROR_TYPE ? error.message : invalidText} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 6 },
  label: { paddingHorizontal: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { ...typography.body, flex: 1, minWidth: 0, minHeight: 50, padding: 14, color: colors.text },
}));
