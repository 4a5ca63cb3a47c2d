import type { MessageView } from '@messenger/client';
import type { Attachment } from '@messenger/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { formatDuration } from '../../../i18n/format-media';
import { t } from '../../../i18n/translate';
import { ProgressRing } from '../../../ui/ProgressRing';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { createThemedStyles, palette } from '../../../ui/theme';
import { useRunOutsideCall } from '../../calls/use-run-outside-call';
import { BubbleButton } from '../../messages/bubble/BubbleButton';
import { MediaThumbnail } from '../bubbles/MediaThumbnail';
import { useMediaUri } from '../use-media';
import { PlayIcon } from '../voice/PlayIcon';
import { getPlayAction, usePlayState } from '../voice/use-play-state';
import { CircleVideo } from './CircleVideo';

const CIRCLE_SIZE = 208;

function CirclePlayer({ attachment }: { attachment: Attachment }): ReactNode {
  const { durationMs = 0 } = attachment;
  const styles = useStyles();
  const { uri, error, startDownload } = useMediaUri(attachment, 'original', { autoDownload: false });
  const { isPlaying, setIsPlaying, handleError } = usePlayState();
  // The guard in setIsPlaying is not sufficient, because hasStarted creates the native player.
  const runOutsideCall = useRunOutsideCall();
  const [hasStarted, setHasStarted] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const action = getPlayAction(isPlaying, error);

  function handlePress(): void {
    if (!uri && action !== 'pause') startDownload();
    if (!hasStarted) setPositionMs(0);
    setHasStarted(true);
    setIsPlaying(action !== 'pause');
  }

  function stopPlayback(): void {
    setIsPlaying(false);
    setHasStarted(false);
  }

  function handlePlaybackError(playbackError: unknown): void {
    stopPlayback();
    handleError(playbackError);
  }

  return (
    <BubbleButton
      aria-label={t(`recording.${action}.circle`)}
      onPress={() => runOutsideCall(handlePress)}
      style={styles.message}
    >
      <View style={styles.circle}>
        <MediaThumbnail attachment={attachment} />
        {uri && hasStarted && (
          <>
            <CircleVideo
              uri={uri}
              isPlaying={isPlaying}
              onProgress={setPositionMs}
              onFinish={stopPlayback}
              onError={handlePlaybackError}
            />
            <View style={styles.ring}>
              <ProgressRing
                progress={positionMs / Math.max(durationMs, 1)}
                size={CIRCLE_SIZE - 8}
                color={palette.white}
                strokeWidth={3.5}
              />
            </View>
          </>
        )}
        {!(uri && isPlaying) && (
          <View style={styles.disc}>
            <PlayIcon action={action} attachmentKey={attachment.key} color={palette.white} />
          </View>
        )}
      </View>
      <Text variant="footnote" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.remainingTime}>
        {formatDuration(hasStarted ? durationMs - positionMs : durationMs)}
      </Text>
    </BubbleButton>
  );
}

export function CircleMessage({ message }: { message: MessageView }): ReactNode {
  const attachment = message.attachments?.[0];
  return attachment && <CirclePlayer key={message.id} attachment={attachment} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: { width: CIRCLE_SIZE, height: CIRCLE_SIZE },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
    overflow: 'hidden',
    backgroundColor: colors.chip,
  },
  ring: { position: 'absolute' },
  disc: { borderRadius: CIRCLE_SIZE, backgroundColor: palette.scrim },
  remainingTime: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 11,
    overflow: 'hidden',
    color: palette.white,
    backgroundColor: colors.chip,
    fontVariant: ['tabular-nums'],
  },
}));
