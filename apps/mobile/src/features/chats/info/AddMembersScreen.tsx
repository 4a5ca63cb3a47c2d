import { addMembers } from '@messenger/client';
import type { User } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { navigateBack } from '../../../ui/Header';
import { UserPicker } from '../../contacts/UserPicker';
import type { ChatProps } from '../ChatRoute';

export function AddMembersScreen({ chat }: ChatProps): ReactNode {
  const client = useClient();
  async function submitUsers(users: User[]): Promise<void> {
    await addMembers(
      client,
      chat.id,
      users.map((user) => user.id),
    );
    navigateBack();
  }
  return <UserPicker title={t('chats.addMembers')} submitLabel={t('chats.add')} onSubmit={submitUsers} />;
}
