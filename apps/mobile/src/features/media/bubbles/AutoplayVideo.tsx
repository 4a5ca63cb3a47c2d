import type { Attachment } from '@messenger/protocol';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsScreenVisible } from '../../../shell/use-is-screen-visible';
import { palette } from '../../../ui/theme';
import { useIsMessageInViewport } from '../../messages/timeline/MessageVisibility';
import { mutePlayer } from '../mute-player';
import { useIsAutoplaySuspended } from '../recording/autoplay-suspension';
import { type PlayerSource, useVideoSource } from '../viewer/use-video-source';
import { DurationBadge } from './DurationBadge';

const AUTOPLAY_COUNT = 2;

interface VideoProps {
  attachment: Attachment;
}

interface PlayingVideoProps extends VideoProps {
  completedPlayCount: number;
  onPlayedToEnd: () => void;
}

function PausedVideo({ attachment }: VideoProps): ReactNode {
  return (
    <>
      <View style={styles.playIcon}>
        <Play size={22} color={palette.white} fill={palette.white} />
      </View>
      <DurationBadge icon={Video} durationMs={attachment.durationMs} />
    </>
  );
}

function MutedPlayer({
  attachment,
  source,
  completedPlayCount,
  onPlayedToEnd,
}: PlayingVideoProps & { source: PlayerSource }): ReactNode {
  const player = useVideoPlayer(source, (newPlayer) => {
    mutePlayer(newPlayer);
    newPlayer.keepScreenOnWhilePlaying = false;
    newPlayer.timeUpdateEventInterval = 0.5;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const positionMs = (useEvent(player, 'timeUpdate')?.currentTime ?? 0) * 1000;
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === 'readyToPlay' && !hasLoaded) setHasLoaded(true);
  useEventListener(player, 'playToEnd', onPlayedToEnd);

  useEffect(() => {
    if (!hasLoaded) return;
    if (completedPlayCount > 0) player.replay();
    player.play();
  }, [player, hasLoaded, completedPlayCount]);

  const isPlaying = hasLoaded && status !== 'error';
  return (
    <>
      <View style={[styles.videoContainer, !isPlaying && styles.hidden]}>
        {/* Android does not clip a SurfaceView to the bubble's corners. */}
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="cover"
          surfaceType="textureView"
          allowsVideoFrameAnalysis={false}
          style={styles.video}
        />
      </View>
      {isPlaying ? (
        <DurationBadge icon={VolumeX} durationMs={(attachment.durationMs ?? 0) - positionMs} />
      ) : (
        <PausedVideo attachment={attachment} />
      )}
    </>
  );
}

function PlayingVideo(props: PlayingVideoProps): ReactNode {
  const { source } = useVideoSource(props.attachment.key);
  return source ? <MutedPlayer {...props} source={source} /> : <PausedVideo attachment={props.attachment} />;
}

/** Plays a video AUTOPLAY_COUNT times over its thumbnail. It holds a decoder only while the user can see it. */
export function AutoplayVideo({ attachment }: VideoProps): ReactNode {
  const isScreenVisible = useIsScreenVisible();
  const isInViewport = useIsMessageInViewport();
  const isMotionReduced = useReducedMotion();
  const isSuspended = useIsAutoplaySuspended();
  const [completedPlayCount, setCompletedPlayCount] = useState(0);
  if (
    !isScreenVisible ||
    !isInViewport ||
    isMotionReduced ||
    isSuspended ||
    completedPlayCount >= AUTOPLAY_COUNT
  ) {
    return <PausedVideo attachment={attachment} />;
  }
  return (
    <PlayingVideo
      attachment={attachment}
      completedPlayCount={completedPlayCount}
      onPlayedToEnd={() => setCompletedPlayCount(completedPlayCount + 1)}
    />
  );
}

const styles = StyleSheet.create({
  playIcon: { padding: 13, borderRadius: 24, backgroundColor: palette.scrim },
  videoContainer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  video: { width: '100%', height: '100%' },
});
