import { observeChat, openDirectChat, updateChatSettings } from '@messenger/client';
import { getDirectChatId } from '@messenger/protocol';
import { type ReactNode, useMemo } from 'react';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { useObservable } from '../../../store/use-observable';
import { Section } from '../../../ui/Section';
import type { UserProps } from '../../users/UserRoute';
import { useChat } from '../use-chat';
import { ChatSettingsSection } from './ChatSettingsSection';
import { MuteRow } from './MuteRow';

function MuteSection({ user, chatId }: UserProps & { chatId: string }): ReactNode {
  const client = useClient();
  const runAction = useRunAction();
  const chat = useObservable(useMemo(() => observeChat(client, chatId), [client, chatId]));

  async function setMuted(isMuted: boolean): Promise<void> {
    await openDirectChat(client, user);
    await updateChatSettings(client, chatId, { isMuted });
  }

  return (
    <Section>
      <MuteRow
        isMuted={chat?.settings.isMuted ?? false}
        onChange={(isMuted) => runAction(setMuted(isMuted))}
      />
    </Section>
  );
}

/** The settings of the direct chat with user. A chat that does not exist, or is hidden and locked, offers only Mute. */
export function DirectChatSection({ user }: UserProps): ReactNode {
  const { userId } = useClient();
  const chatId = getDirectChatId(userId, user.id);
  const chat = useChat(chatId);
  if (chat) return <ChatSettingsSection chat={chat} />;
  if (chat === undefined || user.isDeleted || user.id === userId) return null;
  return <MuteSection user={user} chatId={chatId} />;
}
