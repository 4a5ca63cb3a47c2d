import { createElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { Gradient } from '../../ui/Gradient';
import { useOverlay } from '../../ui/OverlayProvider';
import { Sheet } from '../../ui/Sheet';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, palette, SCREEN_PADDING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EFFECTS, getEffectIcon, getEffectName } from './effect-catalog';
import { EffectAnimation } from './EffectAnimation';

interface EffectOptionProps {
  effect: number;
  isSelected: boolean;
  onPress: () => void;
}

function EffectOption({ effect, isSelected, onPress }: EffectOptionProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const name = getEffectName(effect);
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {createElement(getEffectIcon(effect), { size: 24, color: colors[color] })}
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {name}
      </Text>
    </Touchable>
  );
}

interface EffectPickerProps {
  text: string;
  onSend: (effect: number) => void;
}

/** A sheet, for showOverlay. Pressing the selected effect replays its preview. */
export function EffectPicker({ text, onSend }: EffectPickerProps): ReactNode {
  const styles = useStyles();
  const { wallpaper } = useTheme();
  const { hideOverlay } = useOverlay();
  const [selectedEffect, setSelectedEffect] = useState(1);
  const [playCount, setPlayCount] = useState(0);
  const [isPlaying, setIsPlaying] = useState(true);

  function selectEffect(effect: number): void {
    setSelectedEffect(effect);
    setPlayCount(playCount + 1);
    setIsPlaying(true);
  }

  function sendEffect(): void {
    hideOverlay();
    onSend(selectedEffect);
  }

  return (
    <Sheet>
      <View style={styles.content}>
        <Gradient colors={wallpaper} style={styles.preview}>
          <Gradient style={styles.bubble}>
            <Text numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.draft}>
              {text}
            </Text>
          </Gradient>
          {isPlaying && (
            <EffectAnimation key={playCount} effect={selectedEffect} onFinished={() => setIsPlaying(false)} />
          )}
        </Gradient>
        <View role="radiogroup" aria-label={t('effects.title')} style={styles.grid}>
          {EFFECTS.map((effect) => (
            <EffectOption
              key={effect}
              effect={effect}
              isSelected={effect === selectedEffect}
              onPress={() => selectEffect(effect)}
            />
          ))}
        </View>
        <Button label={t('effects.send')} onPress={sendEffect} />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 10, paddingHorizontal: SCREEN_PADDING },
  preview: {
    aspectRatio: 1.9,
    padding: 12,
    borderRadius: 18,
    overflow: 'hidden',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  // zIndex keeps the draft readable above an effect's backdrop.
  bubble: { zIndex: 1, maxWidth: '85%', paddingHorizontal: 12, paddingVertical: 8, borderRadius: 18 },
  draft: { color: palette.white },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  option: {
    minWidth: '24%',
    minHeight: MIN_TOUCH_SIZE,
    gap: 2,
    paddingVertical: 6,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: 'transparent',
    alignItems: 'center',
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
