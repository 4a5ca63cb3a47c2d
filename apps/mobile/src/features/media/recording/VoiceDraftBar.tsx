import { deleteVoiceDraft, type LocalMedia, sendVoiceDraft } from '@messenger/client';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { formatDuration } from '../../../i18n/format-media';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { IconButton } from '../../../ui/IconButton';
import { KeepAwake } from '../../../ui/KeepAwake';
import { Text } from '../../../ui/Text';
import { createThemedStyles, useTheme } from '../../../ui/theme';
import { WaveformSlider } from '../voice/WaveformSlider';
import { useDraftPlayback } from './use-draft-playback';
import type { RecordingTarget } from './use-recorder';

export function VoiceDraftBar({
  draft,
  chatId,
  replyTo,
  onSent,
}: RecordingTarget & { draft: LocalMedia }): ReactNode {
  const { uri, durationMs = 0, waveform } = draft;
  const client = useClient();
  const runAction = useRunAction();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPlaying, positionMs, setIsPlaying, seekTo } = useDraftPlayback(uri);
  const [isSending, setIsSending] = useState(false);

  async function submitDraft(): Promise<void> {
    setIsSending(true);
    try {
      await sendVoiceDraft(client, chatId, draft, { replyTo });
    } catch (error) {
      setIsSending(false);
      throw error;
    }
    onSent();
  }

  return (
    <View style={styles.bar}>
      {isPlaying && <KeepAwake />}
      <IconButton
        icon={Trash}
        label={t('recording.deleteDraft')}
        color={colors.danger}
        disabled={isSending}
        onPress={() => runAction(deleteVoiceDraft(client, chatId, draft))}
      />
      <View style={styles.player}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'recording.pauseDraft' : 'recording.playDraft')}
          onPress={() => setIsPlaying(!isPlaying)}
        />
        <View style={styles.waveform}>
          <WaveformSlider
            waveform={waveform}
            positionMs={positionMs}
            durationMs={durationMs}
            color={colors.accent}
            onSeek={seekTo}
          />
        </View>
        <Text variant="footnote" color="secondaryText" style={styles.time}>
          {formatDuration(isPlaying || positionMs > 0 ? positionMs : durationMs)}
        </Text>
      </View>
      <IconButton
        isPrimary
        icon={ArrowUp}
        label={t('recording.send')}
        disabled={isSending}
        onPress={() => runAction(submitDraft())}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 2, paddingHorizontal: 4, paddingVertical: 6 },
  player: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 22,
    backgroundColor: colors.surface,
  },
  waveform: { flex: 1 },
  time: { marginLeft: 8, marginRight: 14, fontVariant: ['tabular-nums'] },
}));
