import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useServices } from '../../../shell/app-services';
import { useSubjectValue } from '../../../store/use-observable';
import { Checkmark } from '../../../ui/Checkmark';
import { Gradient } from '../../../ui/Gradient';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { createThemedStyles, palette, ThemeContext, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { buildTheme, type ColorScheme, type WallpaperId, wallpaperIdsSchema, WALLPAPERS } from './appearance';

function WallpaperPreview(): ReactNode {
  const styles = useStyles();
  const { wallpaper } = useTheme();
  return (
    <Gradient aria-hidden colors={wallpaper} style={styles.preview}>
      <View style={[styles.bubble, styles.incomingBubble]}>
        <Text>{t('settings.previewIncoming')}</Text>
      </View>
      <Gradient style={[styles.bubble, styles.outgoingBubble]}>
        <Text style={styles.outgoingText}>{t('settings.previewOutgoing')}</Text>
      </Gradient>
    </Gradient>
  );
}

export function WallpaperSection({ colorScheme }: { colorScheme: ColorScheme }): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const appearance = useSubjectValue(services.appearance);
  const selectedId = appearance.wallpaperIds[colorScheme];

  function selectWallpaper(id: WallpaperId): void {
    services.appearance.next({
      ...appearance,
      wallpaperIds: { ...appearance.wallpaperIds, [colorScheme]: id },
    });
  }

  return (
    <Section title={t(`settings.wallpaperTitle.${colorScheme}`)}>
      <ThemeContext value={buildTheme(appearance, colorScheme)}>
        <WallpaperPreview />
      </ThemeContext>
      <View role="radiogroup" style={styles.options}>
        {wallpaperIdsSchema.shape[colorScheme].options.map((id) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={t(`settings.wallpapers.${id}`)}
            aria-checked={id === selectedId}
            onPress={() => selectWallpaper(id)}
            style={styles.option}
          >
            <Gradient colors={WALLPAPERS[id]} style={styles.swatch}>
              {id === selectedId && <Checkmark isChecked />}
            </Gradient>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { gap: 8, padding: 14 },
  bubble: { borderRadius: 18, paddingHorizontal: 12, paddingVertical: 8 },
  incomingBubble: { alignSelf: 'flex-start', backgroundColor: colors.incomingBubble },
  outgoingBubble: { alignSelf: 'flex-end' },
  outgoingText: { color: palette.white },
  options: { flexDirection: 'row', gap: 8, padding: 12 },
  option: { flex: 1 },
  swatch: { height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
}));
