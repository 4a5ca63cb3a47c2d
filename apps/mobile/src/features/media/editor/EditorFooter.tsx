import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { MIN_TOUCH_SIZE, palette, SCREEN_PADDING } from '../../../ui/theme';
import { InputBar } from '../../messages/composer/InputBar';

interface EditorFooterProps {
  /** Without it, there is no caption field. */
  caption?: string;
  submitLabel: string;
  isBusy: boolean;
  onChangeCaption: (caption: string) => void;
  onSubmit: () => void;
}

export function EditorFooter({
  caption,
  submitLabel,
  isBusy,
  onChangeCaption,
  onSubmit,
}: EditorFooterProps): ReactNode {
  if (caption === undefined) {
    return (
      <View style={styles.buttonBar}>
        <Button label={submitLabel} isLoading={isBusy} onPress={onSubmit} />
      </View>
    );
  }
  const submitButton = isBusy ? (
    <ActivityIndicator aria-label={t('general.loading')} color={palette.white} style={styles.spinner} />
  ) : (
    <IconButton isPrimary icon={ArrowUp} label={submitLabel} onPress={onSubmit} />
  );
  return (
    <InputBar
      aria-label={t('mediaEditor.caption')}
      placeholder={t('mediaEditor.caption')}
      value={caption}
      onChangeText={onChangeCaption}
      trailingButton={submitButton}
    />
  );
}

const styles = StyleSheet.create({
  buttonBar: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
