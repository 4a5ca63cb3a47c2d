import type { ChatView, MessageView } from '@messenger/client';
import { hasUserContent, isCallMissed } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../../i18n/translate';
import { Text } from '../../../ui/Text';
import { isolateDirection } from '../../messages/bubble/text-format';
import { isOutgoing } from '../../messages/bubble/use-bubble-colors';
import { summarizeMessage, toSingleLine } from '../../messages/message-summary';
import { getFirstName } from '../../users/user-display';
import type { ChatProps } from '../ChatRoute';
import { useTypingText } from '../use-typing-text';

function getSenderPrefix(chat: ChatView, message: MessageView): string {
  if (chat.type !== 'group' || !hasUserContent(message)) return '';
  const name = isOutgoing(message) ? t('users.you') : getFirstName(message.userById[message.senderId]);
  return t('chats.senderPrefix', { name: isolateDirection(name) });
}

function PreviewContent({ chat }: ChatProps): ReactNode {
  const { draft, previewMessage } = chat;
  if (draft !== '') {
    return (
      <>
        <Text variant="subhead" color="danger">
          {t('chats.draft')}
        </Text>
        {toSingleLine(draft)}
      </>
    );
  }
  if (!previewMessage) return null;
  if (isCallMissed(previewMessage.call) && !isOutgoing(previewMessage)) {
    return (
      <Text variant="subhead" color="danger">
        {summarizeMessage(previewMessage)}
      </Text>
    );
  }
  return (
    <>
      <Text variant="subhead">{getSenderPrefix(chat, previewMessage)}</Text>
      {summarizeMessage(previewMessage)}
    </>
  );
}

/** The second line of a chat row: who is typing, else the draft, else the last message. */
export function ChatPreview({ chat }: ChatProps): ReactNode {
  const typingText = useTypingText(chat);
  return (
    <Text
      variant="subhead"
      color={typingText ? 'accent' : 'secondaryText'}
      numberOfLines={1}
      style={styles.preview}
    >
      {typingText ?? <PreviewContent chat={chat} />}
    </Text>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, textAlign: 'left' } });
