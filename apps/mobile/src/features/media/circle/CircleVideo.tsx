import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

interface CircleVideoProps {
  uri: string;
  isPlaying: boolean;
  onProgress: (positionMs: number) => void;
  onFinish: () => void;
  onError: (error: unknown) => void;
}

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = 0.1;
}

/** Holds a native player while it is mounted. */
export function CircleVideo({ uri, isPlaying, onProgress, onFinish, onError }: CircleVideoProps): ReactNode {
  const player = useVideoPlayer({ uri }, configurePlayer);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onProgress(currentTime * 1000));
  useEventListener(player, 'playToEnd', onFinish);
  useEventListener(player, 'statusChange', ({ error }) => {
    if (error) onError(new Error(`video playback failed: ${error.message}`));
  });

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  return (
    <View style={styles.container}>
      {/* Android does not clip a SurfaceView to the circle. */}
      <VideoView
        player={player}
        surfaceType="textureView"
        contentFit="cover"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
