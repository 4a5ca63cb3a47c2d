import { VideoView } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../i18n/format-media';
import { t } from '../../../i18n/translate';
import { IconButton } from '../../../ui/IconButton';
import { ProgressRing } from '../../../ui/ProgressRing';
import { Text } from '../../../ui/Text';
import { palette, SCREEN_PADDING } from '../../../ui/theme';
import { FinishCallNotice } from '../../calls/FinishCallNotice';
import { useHasCall } from '../../calls/use-has-call';
import { MediaThumbnail } from '../bubbles/MediaThumbnail';
import { useTransferProgress } from '../use-media';
import { PageFooter, RetryNotice } from './PageFooter';
import { SeekBar } from './SeekBar';
import { useVideoPlayback, type VideoPlayback } from './use-video-playback';
import { type PlayerSource, useVideoSource } from './use-video-source';
import { type PageProps, ZoomableView } from './ZoomableView';

interface VideoPageProps extends PageProps {
  showsControls: boolean;
}

interface PlaybackAttemptProps extends VideoPageProps {
  onRetry: () => void;
}

function VideoControls({
  playback,
  attachmentKey,
}: {
  playback: VideoPlayback;
  attachmentKey: string;
}): ReactNode {
  const { isPaused, positionSeconds, durationSeconds, togglePlayback, seekTo } = playback;
  const downloadProgress = useTransferProgress(attachmentKey);
  return (
    <View style={styles.controls}>
      <IconButton
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'media.play' : 'media.pause')}
        color={palette.white}
        onPress={togglePlayback}
      />
      <SeekBar progress={playback} onSeek={seekTo} />
      <Text variant="footnote" style={styles.countdown}>
        {formatDuration((durationSeconds - positionSeconds) * 1000)}
      </Text>
      {downloadProgress !== undefined && (
        <View accessible aria-label={t('media.loadingVideo')}>
          <ProgressRing progress={downloadProgress} size={24} color={palette.white} />
        </View>
      )}
    </View>
  );
}

function PlayerView({
  source,
  showsControls,
  onRetry,
  ...props
}: PlaybackAttemptProps & { source: PlayerSource }): ReactNode {
  const { attachment, message } = props.item;
  const playback = useVideoPlayback(attachment, source);
  const { player, isBuffering, hasFailed } = playback;
  return (
    <>
      <ZoomableView {...props}>
        <MediaThumbnail attachment={attachment} contentFit="contain" />
        {/* An Android SurfaceView does not follow the opacity of its parent. */}
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="contain"
          surfaceType="textureView"
          style={styles.video}
        />
        {isBuffering && !hasFailed && (
          <ActivityIndicator size="large" color={palette.white} style={StyleSheet.absoluteFill} />
        )}
      </ZoomableView>
      {(showsControls || hasFailed) && (
        <PageFooter message={message}>
          {hasFailed ? (
            <RetryNotice text={t('media.playbackFailed')} onRetry={onRetry} />
          ) : (
            <VideoControls playback={playback} attachmentKey={attachment.key} />
          )}
        </PageFooter>
      )}
    </>
  );
}

export function VideoPoster(props: PageProps): ReactNode {
  return (
    <ZoomableView {...props}>
      <MediaThumbnail attachment={props.item.attachment} contentFit="contain" />
    </ZoomableView>
  );
}

function PlaybackAttempt(props: PlaybackAttemptProps): ReactNode {
  const { attachment, message } = props.item;
  const { source, error } = useVideoSource(attachment.key);
  if (source) return <PlayerView {...props} source={source} />;
  return (
    <>
      <VideoPoster {...props} />
      {error !== undefined && (
        <PageFooter message={message}>
          <RetryNotice text={t('media.playbackFailed')} onRetry={props.onRetry} />
        </PageFooter>
      )}
    </>
  );
}

/** A retry mounts a new attempt, which gets a new player and a current access token. */
export function VideoPage(props: VideoPageProps): ReactNode {
  const [attemptCount, setAttemptCount] = useState(1);
  const hasCall = useHasCall();
  if (hasCall) {
    return (
      <>
        <VideoPoster {...props} />
        <PageFooter message={props.item.message}>
          <FinishCallNotice />
        </PageFooter>
      </>
    );
  }
  return <PlaybackAttempt key={attemptCount} {...props} onRetry={() => setAttemptCount(attemptCount + 1)} />;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 6,
    paddingRight: SCREEN_PADDING,
  },
  countdown: { fontVariant: ['tabular-nums'] },
});
