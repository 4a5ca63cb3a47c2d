import type { ChatView } from '@messenger/client';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/translate';
import { Text } from '../../ui/Text';
import { useTypingText } from './use-typing-text';

/** The second line of a chat row: who is typing, else the draft, else the last message. */
export function ChatPreview({ chat }: { chat: ChatView }): ReactNode {
  const typingText = useTypingText(chat.id);
  const isDraft = !typingText && chat.draft !== '';
  return (
    <Text
      variant="subhead"
      color={typingText ? 'accent' : 'secondaryText'}
      numberOfLines={1}
      style={styles.preview}
    >
      {isDraft && (
        <Text variant="subhead" color="danger">
          {t('chats.draft')}
        </Text>
      )}
      {typingText ?? (isDraft ? chat.draft : chat.previewMessage?.text)?.replace(/\s+/g, ' ')}
    </Text>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, textAlign: 'left' } });
