import type { ChatView, MessageView } from '@messenger/client';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useServices } from '../../../shell/app-services';
import { IconButton } from '../../../ui/IconButton';
import { KeepAwake } from '../../../ui/KeepAwake';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, palette } from '../../../ui/theme';
import { TOP_BAR_HEIGHT, TopBar } from '../../../ui/TopBar';
import { Touchable } from '../../../ui/Touchable';
import { useChat } from '../../chats/use-chat';
import { getUserName } from '../../users/user-display';
import { useVoiceState } from './use-voice-state';

function getBarTitle({ senderId, userById }: MessageView, chat: ChatView): string | null {
  // Hidden chats stay unlocked while another screen, such as the chat of a notification, is open above them.
  if (chat.settings.isHidden) return t('messages.kind.voice');
  // A subscriber receives the channel's id as senderId.
  return senderId === chat.id ? chat.title : getUserName(userById[senderId]);
}

function VoiceBar({ message }: { message: MessageView }): ReactNode {
  const { voicePlayer } = useServices();
  const isPlaying = useVoiceState((state) => state?.isPlaying);
  const rate = useVoiceState((state) => state?.rate ?? 1);
  const chat = useChat(message.chatId);
  return (
    <TopBar>
      {isPlaying && <KeepAwake />}
      <View style={styles.bar}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'recording.pausePlayback' : 'recording.resumePlayback')}
          color={palette.white}
          onPress={() => voicePlayer.togglePlayback()}
        />
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.sender}
        >
          {chat && getBarTitle(message, chat)}
        </Text>
        <Touchable
          aria-label={t('recording.changeRate', { rate })}
          onPress={() => voicePlayer.selectNextRate()}
          style={styles.rateButton}
        >
          <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.rate}>
            {t('recording.rate', { rate })}
          </Text>
        </Touchable>
        <IconButton
          icon={X}
          label={t('recording.stopPlayback')}
          color={palette.white}
          onPress={() => voicePlayer.stopPlayback()}
        />
      </View>
    </TopBar>
  );
}

/** Shows a bar above children while a voice message is playing or paused. It belongs inside the PIN lock. */
export function VoiceBarHost({ children }: { children: ReactNode }): ReactNode {
  const message = useVoiceState((state) => state?.message);
  return (
    <View style={styles.host}>
      <View style={styles.content}>{children}</View>
      {message && <VoiceBar key={message.chatId} message={message} />}
    </View>
  );
}

/** Keeps the frame of children unchanged while the bar moves their screen down. The parent must clip them. */
export function VoiceBarOffset({ children }: { children: ReactNode }): ReactNode {
  const hasBar = useVoiceState((state) => state !== null);
  return <View style={[styles.content, hasBar && styles.offset]}>{children}</View>;
}

const styles = StyleSheet.create({
  // The last child is drawn in front, and the reversed direction puts the bar at the top.
  host: { flex: 1, flexDirection: 'column-reverse' },
  content: { flex: 1 },
  offset: { marginTop: -TOP_BAR_HEIGHT },
  bar: { height: TOP_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  sender: { flex: 1, textAlign: 'left', color: palette.white },
  rateButton: {
    minWidth: MIN_TOUCH_SIZE,
    height: TOP_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rate: { color: palette.white },
});
