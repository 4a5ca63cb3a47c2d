import { createChat } from '@messenger/client';
import type { User } from '@messenger/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { FormScreen } from '../../ui/form/FormScreen';
import { UserPicker } from '../contacts/UserPicker';
import { navigateToChat } from './chat-navigation';
import { type ChatInfo, ChatInfoForm } from './ChatInfoForm';

function NewChatForm({ type, memberIds }: { type: 'group' | 'channel'; memberIds: string[] }): ReactNode {
  const client = useClient();
  // The same clientId for each attempt means that a retry after a lost response creates no second chat.
  const [clientId] = useState(client.createUuid);
  async function submitChat(info: ChatInfo): Promise<void> {
    navigateToChat(await createChat(client, { ...info, type, memberIds, clientId }));
  }
  return <ChatInfoForm chat={{ type }} submitLabel={t('chats.create')} onSubmit={submitChat} />;
}

export function NewGroupMembersScreen(): ReactNode {
  function openDetails(members: User[]): void {
    router.push({
      pathname: '/new-group/details',
      params: { memberIds: members.map((user) => user.id).join() },
    });
  }
  return (
    <UserPicker
      title={t('chats.newGroup')}
      submitLabel={t('chats.next')}
      allowsEmpty
      onSubmit={openDetails}
    />
  );
}

export function NewGroupDetailsScreen(): ReactNode {
  const { memberIds = '' } = useLocalSearchParams<{ memberIds?: string }>();
  return (
    <FormScreen title={t('chats.newGroup')}>
      <NewChatForm type="group" memberIds={memberIds.split(',').filter(Boolean)} />
    </FormScreen>
  );
}

export function NewChannelScreen(): ReactNode {
  return (
    <FormScreen title={t('chats.newChannel')} description={t('chats.channelHint')}>
      <NewChatForm type="channel" memberIds={[]} />
    </FormScreen>
  );
}
