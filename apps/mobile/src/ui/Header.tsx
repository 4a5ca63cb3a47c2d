import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n/translate';
import { IconButton } from './IconButton';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';

/** A screen that a link opened can be the only one on the stack. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title?: string;
  /** Replaces the title. */
  children?: ReactNode;
  actions?: ReactNode;
  onBack?: () => void;
}

export function Header({ title, children, actions, onBack = navigateBack }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('general.back')} onPress={onBack} />
      <View style={styles.title}>
        {title && (
          <Text
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {children}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingRight: 6 },
  title: { flex: 1 },
});
