import type { MessageView } from '@messenger/client';
import type { Attachment } from '@messenger/protocol';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../i18n/format-media';
import { t } from '../../../i18n/translate';
import { useServices } from '../../../shell/app-services';
import { Gradient } from '../../../ui/Gradient';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, palette } from '../../../ui/theme';
import { BubbleButton } from '../../messages/bubble/BubbleButton';
import { isOutgoing, useBubbleColors } from '../../messages/bubble/use-bubble-colors';
import { useMediaUri } from '../use-media';
import { PlayIcon } from './PlayIcon';
import { getPlayAction } from './use-play-state';
import { useVoiceState } from './use-voice-state';
import { WaveformSlider } from './WaveformSlider';

const MAX_AUTO_DOWNLOAD_BYTES = 2 * 1024 ** 2;

function VoiceControls({ message, attachment }: { message: MessageView; attachment: Attachment }): ReactNode {
  const { durationMs = 0, sizeBytes, waveform } = attachment;
  const colors = useBubbleColors(message);
  const { uri, error, startDownload } = useMediaUri(attachment, 'original', {
    autoDownload: sizeBytes <= MAX_AUTO_DOWNLOAD_BYTES,
  });
  const { voicePlayer } = useServices();
  const playerState = useVoiceState((state) => (state?.message.id === message.id ? state : null));
  // Seeking in this message must not interrupt another one.
  const [startPositionMs, setStartPositionMs] = useState(0);
  const { isPlaying = false, positionMs = startPositionMs } = playerState ?? {};
  const action = getPlayAction(isPlaying, error);
  const Disc = isOutgoing(message) ? View : Gradient;
  const iconColor = isOutgoing(message) ? palette.blue : palette.white;
  const hasStarted = isPlaying || positionMs > 0;

  function handlePress(): void {
    if (!uri && action !== 'pause') startDownload();
    if (playerState) voicePlayer.togglePlayback();
    else voicePlayer.playMessage(message, startPositionMs);
    setStartPositionMs(0);
  }

  return (
    <View style={styles.player}>
      <BubbleButton aria-label={t(`recording.${action}.voice`)} onPress={handlePress}>
        <Disc style={[styles.disc, isOutgoing(message) && styles.outgoingDisc]}>
          <PlayIcon action={action} attachmentKey={attachment.key} color={iconColor} />
        </Disc>
      </BubbleButton>
      <View style={styles.details}>
        <WaveformSlider
          waveform={waveform}
          positionMs={positionMs}
          durationMs={durationMs}
          color={colors.accent}
          onSeek={playerState ? (targetMs) => voicePlayer.seekTo(targetMs) : setStartPositionMs}
        />
        <Text variant="footnote" style={[styles.time, { color: colors.secondaryText }]}>
          {formatDuration(hasStarted ? positionMs : durationMs)}
        </Text>
      </View>
    </View>
  );
}

export function VoiceMessage({ message }: { message: MessageView }): ReactNode {
  const attachment = message.attachments?.[0];
  return attachment && <VoiceControls key={message.id} message={message} attachment={attachment} />;
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 1 },
  disc: { borderRadius: MIN_TOUCH_SIZE / 2 },
  outgoingDisc: { backgroundColor: palette.white },
  details: { width: 180, flexGrow: 1, flexShrink: 1, gap: 3 },
  time: { fontVariant: ['tabular-nums'] },
});
