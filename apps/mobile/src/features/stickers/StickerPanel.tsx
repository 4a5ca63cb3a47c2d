import { observeRecentStickerIds } from '@messenger/client';
import { Image } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { useObservable } from '../../store/use-observable';
import { Sheet } from '../../ui/Sheet';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { createThemedStyles, SCREEN_PADDING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsShortWindow } from '../../ui/use-is-short-window';
import { PremiumStar } from './PremiumStar';
import { getStickerLabel, type Sticker, type StickerPack } from './sticker-store';

interface StickerPanelProps {
  onSelect: (sticker: Sticker) => void;
}

interface StickerOptionProps extends StickerPanelProps {
  sticker: Sticker;
  style: ViewStyle;
}

function StickerOption({ sticker, onSelect, style }: StickerOptionProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable aria-label={getStickerLabel(sticker)} onPress={() => onSelect(sticker)} style={style}>
      <Image source={sticker.image} autoplay={!isMotionReduced} style={styles.image} />
      {sticker.effectKey && <PremiumStar />}
    </Touchable>
  );
}

function RecentStickers({ onSelect }: StickerPanelProps): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const { stickerStore } = useServices();
  const stickerIds = useObservable(useMemo(() => observeRecentStickerIds(client), [client]));
  const stickers = stickerIds?.flatMap((stickerId) => stickerStore.findSticker(stickerId) ?? []);
  if (!stickers?.length) return null;
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('stickers.recent')}
        </Text>
      </View>
      <ScrollView
        horizontal
        aria-label={t('stickers.recent')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {stickers.map((sticker) => (
          <StickerOption key={sticker.id} sticker={sticker} onSelect={onSelect} style={styles.recentOption} />
        ))}
      </ScrollView>
    </>
  );
}

interface PackTabProps {
  pack: StickerPack;
  isSelected: boolean;
  onPress: () => void;
}

function PackTab({ pack: { title, isPremium, stickers }, isSelected, onPress }: PackTabProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-label={isPremium ? t('stickers.premiumPack', { title }) : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Image source={stickers[0].image} autoplay={false} style={styles.image} />
      {isPremium && <PremiumStar />}
    </Touchable>
  );
}

/** A sheet, for showOverlay. */
export function StickerPanel({ onSelect }: StickerPanelProps): ReactNode {
  const styles = useStyles();
  const { packs } = useServices().stickerStore;
  const [selectedPack, setSelectedPack] = useState(packs[0]);
  const isShortWindow = useIsShortWindow();
  return (
    <Sheet>
      <RecentStickers onSelect={onSelect} />
      <View style={styles.heading}>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {selectedPack.title}
        </Text>
        {selectedPack.isPremium && (
          <Text variant="footnote" color="secondaryText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('stickers.premiumDescription')}
          </Text>
        )}
      </View>
      <ScrollView
        key={selectedPack.id}
        nestedScrollEnabled
        style={[styles.gridViewport, isShortWindow && styles.shortGridViewport]}
        contentContainerStyle={styles.grid}
      >
        {selectedPack.stickers.map((sticker) => (
          <StickerOption key={sticker.id} sticker={sticker} onSelect={onSelect} style={styles.gridOption} />
        ))}
      </ScrollView>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        style={styles.tabs}
        contentContainerStyle={styles.row}
      >
        {packs.map((pack) => (
          <PackTab
            key={pack.id}
            pack={pack}
            isSelected={pack === selectedPack}
            onPress={() => setSelectedPack(pack)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 4,
  },
  row: { gap: 4, paddingHorizontal: 10, paddingVertical: 6 },
  // A constant height keeps the sheet still when a pack of another size is selected.
  gridViewport: { flexGrow: 0, aspectRatio: 4 / 3 },
  shortGridViewport: { aspectRatio: 16 / 9 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8 },
  gridOption: { width: '25%', padding: 8 },
  recentOption: { width: 68, padding: 6 },
  image: { width: '100%', aspectRatio: 1 },
  tabs: { borderTopWidth: 1, borderTopColor: colors.separator },
  tab: { width: 56, padding: 9, borderRadius: 16 },
  selectedTab: { backgroundColor: colors.accentTint },
}));
