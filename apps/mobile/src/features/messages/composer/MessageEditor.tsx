import { editMessage, type MessageView } from '@messenger/client';
import { messageTextSchema } from '@messenger/protocol';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { IconButton } from '../../../ui/IconButton';
import { useChatControls } from '../chat-controls';
import { InputBar } from './InputBar';

/** Replaces the composer while a message is edited, so the draft is left untouched. */
export function MessageEditor({ message }: { message: MessageView }): ReactNode {
  const client = useClient();
  const { showToast } = useServices();
  const runAction = useRunAction();
  const { setComposerMode } = useChatControls();
  const [text, setText] = useState(message.text ?? '');
  const newText = text.trim();

  async function saveText(): Promise<void> {
    if (!messageTextSchema.safeParse(newText).success) {
      showToast(t('messages.tooLong'), 'error');
      return;
    }
    if (newText !== message.text) await editMessage(client, message.chatId, message.id, newText);
    setComposerMode(null);
  }

  const saveButton = (
    <IconButton
      isPrimary
      icon={Check}
      label={t('general.save')}
      disabled={newText === ''}
      onPress={() => runAction(saveText())}
    />
  );
  return <InputBar autoFocus value={text} onChangeText={setText} trailingButton={saveButton} />;
}
