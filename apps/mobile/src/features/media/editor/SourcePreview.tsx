import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useIsScreenVisible } from '../../../shell/use-is-screen-visible';
import { useHasCall } from '../../calls/use-has-call';
import { mutePlayer } from '../mute-player';
import { getBounds, getCenter, transformPoint, type Viewport } from './geometry';
import type { PreparedMedia } from './prepare-media';

function VideoPreview({ uri }: { uri: string }): ReactNode {
  const isVisible = useIsScreenVisible();
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    mutePlayer(newPlayer);
  });

  useEffect(() => {
    if (isVisible) player.play();
    else player.pause();
  }, [player, isVisible]);

  // Android's default SurfaceView cannot be rotated or clipped.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="fill"
      surfaceType="textureView"
      style={styles.content}
    />
  );
}

/** Positions the whole photo or video so that the parent, which has the viewport's size, shows the crop. */
export function SourcePreview({
  source,
  viewport,
}: {
  source: PreparedMedia;
  viewport: Viewport;
}): ReactNode {
  const center = transformPoint(viewport.matrix, getCenter(getBounds(source)));
  const width = source.width * viewport.scale;
  const height = source.height * viewport.scale;
  const transform = [{ rotate: `${viewport.rotation}deg` }];
  const isVideo = source.type === 'video';
  const hasCall = useHasCall();
  return (
    <View
      accessible
      role="img"
      aria-label={t(isVideo ? 'mediaEditor.videoPreview' : 'mediaEditor.photoPreview')}
      style={[
        styles.source,
        { left: center.x - width / 2, top: center.y - height / 2, width, height, transform },
      ]}
    >
      {isVideo && !hasCall ? (
        <VideoPreview uri={source.uri} />
      ) : (
        <Image
          source={isVideo ? source.posterUri : source.uri}
          contentFit="fill"
          cachePolicy="none"
          style={styles.content}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  source: { position: 'absolute', pointerEvents: 'none' },
  content: { width: '100%', height: '100%' },
});
