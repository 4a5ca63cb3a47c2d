import { markChatRead } from '@messenger/client';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../../shell/app-services';
import { ConnectionBanner } from '../../shell/ConnectionBanner';
import { useIsScreenVisible } from '../../shell/use-is-screen-visible';
import { Gradient } from '../../ui/Gradient';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';
import { TOP_BAR_HEIGHT } from '../../ui/TopBar';
import type { ChatProps } from '../chats/ChatRoute';
import { FloatingGameButton, useGameButtonInset } from '../games/chat/FloatingGameButton';
import { GameCapsule } from '../games/chat/GameCapsule';
import { VoiceBarOffset } from '../media/voice/VoiceBar';
import { type ChatControls, ChatControlsContext, type ComposerMode } from './chat-controls';
import { ChatHeader } from './ChatHeader';
import { ChatFooter } from './composer/ChatFooter';
import { EffectLayer } from './EffectLayer';
import { PinnedCapsule } from './PinnedCapsule';
import { MessageList, type MessageListHandle } from './timeline/MessageList';
import { useEffectQueue } from './use-effect-queue';

export function ChatScreen({ chat }: ChatProps): ReactNode {
  const { seq } = useLocalSearchParams<{ seq?: string }>();
  const client = useClient();
  const { wallpaper } = useTheme();
  const isVisible = useIsScreenVisible();
  const listRef = useRef<MessageListHandle>(null);
  const { activeEffect, enqueueEffect, dequeueEffect } = useEffectQueue();
  const [composerMode, setComposerMode] = useState<ComposerMode | null>(null);
  const [capsulesHeight, setCapsulesHeight] = useState(0);
  const gameButtonInset = useGameButtonInset(chat.id);
  const controls = useMemo(
    (): ChatControls => ({
      setComposerMode,
      jumpToMessage: (targetSeq) => listRef.current?.jumpToMessage(targetSeq),
      playEffect: enqueueEffect,
    }),
    [enqueueEffect],
  );

  useEffect(() => {
    if (isVisible && chat.unreadCount > 0) markChatRead(client, chat.id).catch(client.reportError);
  }, [client, chat, isVisible]);

  function handleSent(): void {
    setComposerMode(null);
    listRef.current?.scrollToEnd();
  }

  return (
    <ChatControlsContext value={controls}>
      <Screen>
        <ChatHeader chat={chat} />
        <ConnectionBanner />
        <Gradient colors={wallpaper} style={styles.wallpaper}>
          <VoiceBarOffset>
            <MessageList
              ref={listRef}
              chat={chat}
              initialSeq={Math.trunc(Number(seq)) || undefined}
              // The voice bar's height is always reserved, because a change of the inset would move the rows.
              topInset={capsulesHeight + TOP_BAR_HEIGHT}
              bottomInset={gameButtonInset}
            />
          </VoiceBarOffset>
          <View
            onLayout={(event) => setCapsulesHeight(event.nativeEvent.layout.height)}
            style={styles.capsules}
          >
            <PinnedCapsule chat={chat} />
            {chat.type === 'group' && <GameCapsule chatId={chat.id} />}
          </View>
          {chat.type === 'group' && <FloatingGameButton chatId={chat.id} />}
          {isVisible && activeEffect && (
            <EffectLayer key={activeEffect.messageId} {...activeEffect} onFinished={dequeueEffect} />
          )}
        </Gradient>
        <ChatFooter chat={chat} mode={composerMode} onSent={handleSent} />
      </Screen>
    </ChatControlsContext>
  );
}

const styles = StyleSheet.create({
  wallpaper: { flex: 1, overflow: 'hidden' },
  capsules: { position: 'absolute', top: 0, left: 0, right: 0 },
});
