import { type ChatView, updateChatSettings } from '@messenger/client';
import { canPost } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { TextButton } from '../../../ui/Button';
import { UnblockButton } from '../../blocks/BlockControls';
import type { ChatProps } from '../../chats/ChatRoute';
import type { ComposerMode } from '../chat-controls';
import { Composer } from './Composer';
import { ComposerModeBar } from './ComposerModeBar';
import { MessageEditor } from './MessageEditor';

function MuteButton({ chat }: ChatProps): ReactNode {
  const client = useClient();
  const runAction = useRunAction();
  const { isMuted } = chat.settings;
  return (
    <View style={styles.muteButton}>
      <TextButton
        label={t(isMuted ? 'chats.unmute' : 'chats.mute')}
        onPress={() => runAction(updateChatSettings(client, chat.id, { isMuted: !isMuted }))}
      />
    </View>
  );
}

interface ChatFooterProps {
  chat: ChatView;
  mode: ComposerMode | null;
  onSent: () => void;
}

export function ChatFooter({ chat, mode, onSent }: ChatFooterProps): ReactNode {
  if (!canPost(chat)) return <MuteButton chat={chat} />;
  if (chat.peer?.isDeleted) return null;
  if (chat.peer?.isBlocked) return <UnblockButton user={chat.peer} />;
  return (
    <>
      {mode && <ComposerModeBar mode={mode} />}
      {mode?.type === 'edit' ? (
        <MessageEditor key={mode.message.id} message={mode.message} />
      ) : (
        <Composer chat={chat} replyTo={mode?.message} onSent={onSent} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ muteButton: { paddingVertical: 6 } });
