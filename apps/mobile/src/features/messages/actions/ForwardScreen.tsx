import { forwardMessage } from '@messenger/client';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { navigateBack } from '../../../ui/Header';
import { ChatPicker } from '../../chats/ChatPicker';

export function ForwardScreen(): ReactNode {
  const { messageId } = useLocalSearchParams<{ messageId: string }>();
  const client = useClient();
  const { showToast } = useServices();

  async function submitChats(chatIds: string[]): Promise<void> {
    await forwardMessage(client, messageId, chatIds);
    showToast(t('messages.forwarded'), 'success');
    navigateBack();
  }

  return (
    <ChatPicker
      title={t('messages.forwardTitle')}
      submitLabel={t('messages.forward')}
      onSubmit={submitChats}
    />
  );
}
