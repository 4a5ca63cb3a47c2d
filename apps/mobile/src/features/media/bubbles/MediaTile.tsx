import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { palette } from '../../../ui/theme';
import { BubbleButton } from '../../messages/bubble/BubbleButton';
import { getMediaItemLabel, type MediaItem, openViewer } from '../viewer/media-items';
import { AutoplayVideo } from './AutoplayVideo';
import { DurationBadge } from './DurationBadge';
import { MediaThumbnail } from './MediaThumbnail';

interface MediaTileProps {
  item: MediaItem;
  autoplays?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the viewer. */
export function MediaTile({ item, autoplays = false, style }: MediaTileProps): ReactNode {
  const { attachment, message } = item;
  // The cancel button of an album would cover the badge of a small tile.
  const showsDuration = attachment.type === 'video' && !autoplays && message.status !== 'pending';
  return (
    <BubbleButton
      aria-label={getMediaItemLabel(item)}
      onPress={() => openViewer(item)}
      style={[styles.tile, style]}
    >
      <MediaThumbnail attachment={attachment} />
      {autoplays && <AutoplayVideo attachment={attachment} />}
      {showsDuration && <DurationBadge icon={Video} durationMs={attachment.durationMs} />}
    </BubbleButton>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: palette.gray },
});
