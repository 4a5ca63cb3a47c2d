import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { TextButton } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { darkTheme, palette } from '../../../ui/theme';
import { getTextColor } from './drawing-colors';
import type { LabelContent } from './edits';
import { LABEL_METRICS, MAX_LINE_WIDTH } from './labels';
import { ColorOptions, OptionRow } from './ToolOptions';

const MAX_LABEL_LENGTH = 200;

interface LabelInputProps {
  content: LabelContent;
  onChange: (content: LabelContent) => void;
  /** Blank text removes the label. */
  onSubmit: (content: LabelContent) => void;
}

/** Covers the editor while the user types the text of a label. */
export function LabelInput({ content, onChange, onSubmit }: LabelInputProps): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.bar, styles.header]}>
        <IconButton
          icon={Trash}
          label={t('mediaEditor.removeText')}
          color={palette.white}
          onPress={() => onSubmit({ ...content, text: '' })}
        />
        <TextButton label={t('mediaEditor.done')} onPress={() => onSubmit(content)} />
      </View>
      <View style={styles.inputArea}>
        <TextInput
          autoFocus
          multiline
          // The label is drawn on the media at a fixed font size.
          allowFontScaling={false}
          aria-label={t('mediaEditor.labelText')}
          value={content.text}
          maxLength={MAX_LABEL_LENGTH}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          onChangeText={(text) => onChange({ ...content, text })}
          onSubmitEditing={() => onSubmit(content)}
          style={[styles.input, { backgroundColor: content.color, color: getTextColor(content.color) }]}
        />
      </View>
      <View style={[styles.bar, styles.footer]}>
        <OptionRow>
          <ColorOptions value={content.color} onChange={(color) => onChange({ ...content, color })} />
        </OptionRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, backgroundColor: darkTheme.colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
  },
  footer: { paddingBottom: 4 },
  inputArea: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.scrim },
  input: {
    minWidth: 120,
    maxWidth: MAX_LINE_WIDTH + 2 * LABEL_METRICS.paddingX,
    maxHeight: '90%',
    paddingHorizontal: LABEL_METRICS.paddingX,
    paddingVertical: LABEL_METRICS.paddingY,
    borderRadius: LABEL_METRICS.radius,
    fontSize: LABEL_METRICS.fontSize,
    fontWeight: '700',
    textAlign: 'center',
  },
});
