import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { darkTheme, palette } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { EditorItem } from './editor-session';
import { OptionRow } from './ToolOptions';

interface MediaStripProps {
  items: EditorItem[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function MediaStrip({ items, selectedIndex, onSelect }: MediaStripProps): ReactNode {
  return (
    <OptionRow>
      {items.map(({ source }, index) => (
        <Touchable
          key={index}
          role="tab"
          aria-label={t(source.type === 'video' ? 'mediaEditor.videoItem' : 'mediaEditor.photoItem', {
            position: index + 1,
            total: items.length,
          })}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.item, index === selectedIndex && styles.selectedItem]}
        >
          <Image source={source.posterUri ?? source.uri} cachePolicy="memory" style={styles.thumbnail} />
          {source.type === 'video' && (
            <View style={styles.videoMarker}>
              <Play size={14} color={palette.white} fill={palette.white} />
            </View>
          )}
        </Touchable>
      ))}
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  item: { padding: 2, borderRadius: 12, borderWidth: 2, borderColor: 'transparent' },
  selectedItem: { borderColor: darkTheme.colors.accent },
  thumbnail: { width: 48, height: 48, borderRadius: 8 },
  videoMarker: { position: 'absolute', left: 6, bottom: 6 },
});
