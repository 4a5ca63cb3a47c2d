import type { Attachment } from '@messenger/protocol';
import { useEvent, useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorText } from '../../../i18n/error-text';
import { t } from '../../../i18n/translate';
import { darkTheme, palette } from '../../../ui/theme';
import { FinishCallNotice } from '../../calls/FinishCallNotice';
import { useHasCall } from '../../calls/use-has-call';
import { MediaThumbnail } from '../../media/bubbles/MediaThumbnail';
import { useExclusivePlayback } from '../../media/exclusive-playback';
import { useMediaUri } from '../../media/use-media';
import { RetryNotice } from '../../media/viewer/PageFooter';
import { type PlayerSource, useVideoSource } from '../../media/viewer/use-video-source';

/** Media of about 9:16 fills the frame. Any other shape is shown whole. */
function getContentFit({ width = 1, height = 1 }: Attachment): 'cover' | 'contain' {
  return Math.abs(width / height - 9 / 16) < 0.05 ? 'cover' : 'contain';
}

interface StoryMediaProps {
  attachment: Attachment;
  isPaused: boolean;
  isLoaded: boolean;
  onLoadedChange: (isLoaded: boolean) => void;
  /** Called when a video has played to its end. */
  onEnd: () => void;
}

interface LoadAttemptProps extends StoryMediaProps {
  onErrorTextChange: (errorText?: string) => void;
}

function useReportState(
  { onLoadedChange, onErrorTextChange }: LoadAttemptProps,
  isLoaded: boolean,
  errorText?: string,
): void {
  useEffect(() => {
    onLoadedChange(isLoaded);
    return () => onLoadedChange(false);
  }, [isLoaded, onLoadedChange]);
  useEffect(() => onErrorTextChange(errorText), [errorText, onErrorTextChange]);
}

function StoryPhoto(props: LoadAttemptProps): ReactNode {
  const { uri, error } = useMediaUri(props.attachment, 'original');
  useReportState(props, uri !== undefined, error ? getErrorText(error) : undefined);
  return (
    <Image
      source={uri}
      contentFit={getContentFit(props.attachment)}
      cachePolicy="none"
      style={styles.media}
    />
  );
}

function VideoPlayback({ source, ...props }: LoadAttemptProps & { source: PlayerSource }): ReactNode {
  const { attachment, isPaused, onEnd } = props;
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useReportState(props, status === 'readyToPlay', status === 'error' ? t('media.playbackFailed') : undefined);
  // A stream is not cached, so the file is downloaded for offline replay once playback can start.
  useMediaUri(attachment, 'original', { autoDownload: status === 'readyToPlay' });
  useEventListener(player, 'playToEnd', onEnd);
  useExclusivePlayback(!isPaused, () => player.pause());
  useEffect(() => {
    if (isPaused) player.pause();
    else player.play();
  }, [player, isPaused]);
  // An Android SurfaceView is not clipped to the frame's rounded corners.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit={getContentFit(attachment)}
      surfaceType="textureView"
      style={styles.media}
    />
  );
}

function StoryVideo(props: LoadAttemptProps): ReactNode {
  const { attachment, onErrorTextChange } = props;
  const { source, error } = useVideoSource(attachment.key);
  useEffect(() => onErrorTextChange(error ? getErrorText(error) : undefined), [error, onErrorTextChange]);
  return source && <VideoPlayback {...props} source={source} />;
}

/** children is drawn above the media and below its error notice. A retry mounts a new load attempt. */
export function StoryMedia({ children, ...props }: StoryMediaProps & { children: ReactNode }): ReactNode {
  const { attachment, isLoaded } = props;
  const [attemptCount, setAttemptCount] = useState(1);
  const [errorText, setErrorText] = useState<string>();
  const isBlockedByCall = useHasCall() && attachment.type === 'video';
  const LoadAttempt = attachment.type === 'video' ? StoryVideo : StoryPhoto;
  return (
    <>
      <MediaThumbnail attachment={attachment} contentFit={getContentFit(attachment)} />
      {!isBlockedByCall && <LoadAttempt key={attemptCount} {...props} onErrorTextChange={setErrorText} />}
      {!isBlockedByCall && !isLoaded && !errorText && (
        <ActivityIndicator
          aria-label={t('general.loading')}
          size="large"
          color={palette.white}
          style={styles.media}
        />
      )}
      {children}
      {isBlockedByCall && (
        <View style={styles.notice}>
          <FinishCallNotice />
        </View>
      )}
      {!isBlockedByCall && errorText && (
        <View style={styles.notice}>
          <RetryNotice text={errorText} onRetry={() => setAttemptCount(attemptCount + 1)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  media: { position: 'absolute', width: '100%', height: '100%' },
  notice: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: 4,
    backgroundColor: darkTheme.colors.surface,
  },
});
