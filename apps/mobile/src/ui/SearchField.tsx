import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { t } from '../i18n/translate';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text, typography } from './Text';
import { createThemedStyles, MIN_TOUCH_SIZE, useTheme } from './theme';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Search size={18} color={colors.secondaryText} />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={t('general.search')}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={128}
        enterKeyHint="search"
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label={t('general.clearSearch')}
          color={colors.secondaryText}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like a SearchField, and opens a search screen. */
export function SearchButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.field}>
      <Search size={18} color={colors.secondaryText} />
      <Text color="secondaryText">{t('general.search')}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 12,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
  input: { ...typography.body, flex: 1, minWidth: 0, alignSelf: 'stretch', color: colors.text },
}));
