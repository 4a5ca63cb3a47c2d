import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../../i18n/translate';
import { Header } from '../../../ui/Header';
import { IconButton } from '../../../ui/IconButton';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { palette } from '../../../ui/theme';
import { useMediaExport } from '../use-media-export';
import type { MediaItem } from './media-items';

interface ViewerHeaderProps {
  title: string;
  item: MediaItem;
  index: number;
  itemCount: number;
  onSelectIndex: (index: number) => void;
}

export function ViewerHeader({
  title,
  item: { attachment },
  index,
  itemCount,
  onSelectIndex,
}: ViewerHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { shareMedia, saveMedia } = useMediaExport();
  const positionText = t('media.position', { position: index + 1, total: itemCount });
  const actions = (
    <>
      <IconButton icon={Download} label={t('media.save')} onPress={() => saveMedia(attachment)} />
      <IconButton icon={Share} label={t('media.share')} onPress={() => shareMedia(attachment)} />
    </>
  );
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Header actions={actions}>
        {/* The screen reader's alternative to swiping between items. */}
        <View
          accessible
          role="slider"
          aria-label={title}
          aria-valuetext={positionText}
          accessibilityActions={[
            { name: 'increment', label: t('media.next') },
            { name: 'decrement', label: t('media.previous') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onSelectIndex(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
        >
          <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </Text>
          <Text variant="footnote" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {positionText}
          </Text>
        </View>
      </Header>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: palette.scrim },
});
