import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { TextButton } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { palette } from '../../../ui/theme';

interface EditorHeaderProps {
  onClose: () => void;
  /** Without it, the Undo button is disabled. */
  onUndo?: () => void;
  /** Without it, there is no Done button. */
  onDone?: () => void;
}

export function EditorHeader({ onClose, onUndo, onDone }: EditorHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        label={t('mediaEditor.close')}
        color={palette.white}
        onPress={onClose}
        style={styles.closeButton}
      />
      <IconButton
        icon={Undo2}
        label={t('mediaEditor.undo')}
        color={onUndo ? palette.white : palette.gray}
        disabled={!onUndo}
        onPress={onUndo}
      />
      {onDone && <TextButton label={t('mediaEditor.done')} onPress={onDone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 56, paddingHorizontal: 6 },
  closeButton: { marginRight: 'auto' },
});
