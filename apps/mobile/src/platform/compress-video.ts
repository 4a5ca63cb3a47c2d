import type { VideoQuality } from '@messenger/client';
import { Video } from 'react-native-compressor';

/** maxSize is the longer side in pixels, and bitrate is in bits per second. */
const SETTINGS_BY_QUALITY: Record<VideoQuality, { maxSize: number; bitrate: number }> = {
  standard: { maxSize: 1920, bitrate: 4_000_000 },
  high: { maxSize: 1920, bitrate: 10_000_000 },
};

export function compressVideo(uri: string, quality: VideoQuality): Promise<string> {
  return Video.compress(uri, { compressionMethod: 'manual', ...SETTINGS_BY_QUALITY[quality] });
}
