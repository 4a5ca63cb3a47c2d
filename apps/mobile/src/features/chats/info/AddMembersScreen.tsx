import { addMembers } from '@messenger/client';
import { memberEndpoints, type User } from '@messenger/protocol';
import { type ReactNode, useCallback } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRemoteQuery } from '../../../store/use-remote-query';
import { navigateBack } from '../../../ui/Header';
import { UserPicker } from '../../contacts/UserPicker';
import type { ChatProps } from '../ChatRoute';

export function AddMembersScreen({ chat }: ChatProps): ReactNode {
  const client = useClient();
  // Only the first page of members is excluded. The server ignores a user who is already a member.
  const { data } = useRemoteQuery(
    useCallback(
      () =>
        client.api.sendRequest(memberEndpoints.listMembers, { params: { chatId: chat.id }, querystring: {} }),
      [client, chat.id],
    ),
  );
  async function submitUsers(users: User[]): Promise<void> {
    await addMembers(
      client,
      chat.id,
      users.map((user) => user.id),
    );
    navigateBack();
  }
  return (
    <UserPicker
      title={t('chats.addMembers')}
      excludedUserIds={data?.members.map(({ user }) => user.id)}
      submitLabel={t('chats.add')}
      onSubmit={submitUsers}
    />
  );
}
