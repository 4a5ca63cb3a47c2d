import { dequal } from 'dequal';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { Text } from '../../../ui/Text';
import { darkTheme, MIN_TOUCH_SIZE, palette } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { getAspectRatioCrop } from './crop';
import { DRAWING_COLORS } from './drawing-colors';
import type { Brush } from './DrawingSurface';
import type { Edits } from './edits';
import { getBounds, type Rect, rotateSize, type Size } from './geometry';

export const THIN_BRUSH_WIDTH = 6;
const THICK_BRUSH_WIDTH = 22;
const ASPECT_RATIOS: Size[] = [
  { width: 1, height: 1 },
  { width: 4, height: 3 },
  { width: 16, height: 9 },
  { width: 9, height: 16 },
];

/** A centered row that scrolls when its children do not fit. */
export function OptionRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

export function ColorOptions({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactNode {
  return DRAWING_COLORS.map(({ name, color, textColor }) => (
    <Touchable
      key={name}
      role="radio"
      aria-label={t(`mediaEditor.colors.${name}`)}
      aria-checked={color === value}
      onPress={() => onChange(color)}
      style={styles.option}
    >
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {color === value && <Check size={16} strokeWidth={3} color={textColor} />}
      </View>
    </Touchable>
  ));
}

export function BrushOptions({
  brush,
  onChange,
}: {
  brush: Brush;
  onChange: (brush: Brush) => void;
}): ReactNode {
  const isThick = brush.width === THICK_BRUSH_WIDTH;
  return (
    <OptionRow>
      <Touchable
        role="switch"
        aria-label={t('mediaEditor.thickBrush')}
        aria-checked={isThick}
        onPress={() => onChange({ ...brush, width: isThick ? THIN_BRUSH_WIDTH : THICK_BRUSH_WIDTH })}
        style={[styles.option, styles.brushToggle]}
      >
        <View style={[styles.brushTip, { width: brush.width, height: brush.width }]} />
      </Touchable>
      <ColorOptions value={brush.color} onChange={(color) => onChange({ ...brush, color })} />
    </OptionRow>
  );
}

interface CropOptionsProps {
  source: Size;
  edits: Edits;
  onChange: (crop: Rect) => void;
}

export function CropOptions({ source, edits, onChange }: CropOptionsProps): ReactNode {
  const presets = ASPECT_RATIOS.map((ratio) => ({
    label: `${ratio.width}:${ratio.height}`,
    crop: getAspectRatioCrop(rotateSize(ratio, edits.rotation), source),
  }));
  const options = [{ label: t('mediaEditor.original'), crop: getBounds(source) }, ...presets];
  const selectedIndex = options.findIndex(({ crop }) => dequal(crop, edits.crop));
  return (
    <OptionRow>
      {options.map(({ label, crop }, index) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(crop)}
          style={styles.option}
        >
          <View style={[styles.chip, index === selectedIndex && styles.selectedChip]}>
            <Text variant="label" color={index === selectedIndex ? 'onAccent' : 'text'}>
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 8, paddingBottom: 4 },
  option: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    borderWidth: 2,
    borderColor: palette.white,
  },
  brushToggle: { marginRight: 6, borderRadius: 22, backgroundColor: darkTheme.colors.surface },
  brushTip: { borderRadius: THICK_BRUSH_WIDTH / 2, backgroundColor: palette.white },
  chip: {
    marginHorizontal: 3,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 20,
    backgroundColor: darkTheme.colors.surface,
  },
  selectedChip: { backgroundColor: darkTheme.colors.accent },
});
