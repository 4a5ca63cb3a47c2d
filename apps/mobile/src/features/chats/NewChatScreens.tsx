import { createChat, updateChatInfo } from '@messenger/client';
import type { User } from '@messenger/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { FormScreen } from '../../ui/form/FormScreen';
import { UserPicker } from '../contacts/UserPicker';
import { AvatarPicker } from '../media/picker/AvatarPicker';
import { navigateToChat } from './chat-navigation';
import { type ChatInfo, ChatInfoForm } from './ChatInfoForm';

function NewChatForm({ type, memberIds }: { type: 'group' | 'channel'; memberIds: string[] }): ReactNode {
  const client = useClient();
  // The same clientId for each attempt means that a retry after a lost response creates no second chat.
  const [clientId] = useState(client.createUuid);
  const [avatarKey, setAvatarKey] = useState<string | null>(null);
  const creationRef = useRef<Promise<string>>(null);

  async function submitChat(info: ChatInfo): Promise<void> {
    creationRef.current = createChat(client, { ...info, type, memberIds, avatarKey, clientId });
    navigateToChat(await creationRef.current);
  }

  async function saveAvatar(newKey: string | null): Promise<void> {
    setAvatarKey(newKey);
    // The upload can finish after the form was submitted. The form itself reports a failed creation.
    const chatId = await creationRef.current?.catch(() => null);
    if (chatId) await updateChatInfo(client, chatId, { avatarKey: newKey });
  }

  return (
    <>
      <AvatarPicker subject={{ id: clientId, name: '', avatarKey }} onChange={saveAvatar} />
      <ChatInfoForm chat={{ type }} submitLabel={t('chats.create')} onSubmit={submitChat} />
    </>
  );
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
