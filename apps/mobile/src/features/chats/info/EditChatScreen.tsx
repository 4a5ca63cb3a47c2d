import { updateChatInfo } from '@messenger/client';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { FormScreen } from '../../../ui/form/FormScreen';
import { navigateBack } from '../../../ui/Header';
import { AvatarPicker } from '../../media/picker/AvatarPicker';
import { getChatAvatar } from '../chat-display';
import { ChatInfoForm } from '../ChatInfoForm';
import type { ChatProps } from '../ChatRoute';

export function EditChatScreen({ chat }: ChatProps): ReactNode {
  const client = useClient();
  return (
    <FormScreen title={t('chats.edit')}>
      <AvatarPicker
        subject={getChatAvatar(chat)}
        onChange={(avatarKey) => updateChatInfo(client, chat.id, { avatarKey })}
      />
      <ChatInfoForm
        chat={chat}
        submitLabel={t('general.save')}
        onSubmit={(info) => updateChatInfo(client, chat.id, info).then(navigateBack)}
      />
    </FormScreen>
  );
}
