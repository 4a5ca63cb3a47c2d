import { type ChatView, sendText } from '@messenger/client';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { IconButton } from '../../../ui/IconButton';
import { typography } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, useTheme } from '../../../ui/theme';
import { useDraft } from './use-draft';

export function Composer({ chat, onSent }: { chat: ChatView; onSent: () => void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const client = useClient();
  const runAction = useRunAction();
  const [text, setText] = useDraft(chat);

  function handleChangeText(newText: string): void {
    setText(newText);
    if (newText !== '') client.typing.reportTyping(chat.id);
  }

  async function submitText(): Promise<void> {
    setText('');
    try {
      await sendText(client, chat.id, text);
    } catch (error) {
      setText(text);
      throw error;
    }
    onSent();
  }

  return (
    <View style={styles.bar}>
      <TextInput
        multiline
        aria-label={t('messages.placeholder')}
        placeholder={t('messages.placeholder')}
        placeholderTextColor={colors.secondaryText}
        value={text}
        onChangeText={handleChangeText}
        style={styles.input}
      />
      <IconButton
        isPrimary
        icon={ArrowUp}
        label={t('messages.send')}
        disabled={text.trim() === ''}
        onPress={() => runAction(submitText())}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 6,
    paddingVertical: 6,
  },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 140,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: 22,
    color: colors.text,
    backgroundColor: colors.surface,
  },
}));
