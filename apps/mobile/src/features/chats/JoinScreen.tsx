import { joinChat } from '@messenger/client';
import { type ChatPreview, memberEndpoints } from '@messenger/protocol';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { useRemoteQuery } from '../../store/use-remote-query';
import { Button } from '../../ui/Button';
import { RequestState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { ProfileHeading } from '../../ui/ProfileHeading';
import { Screen } from '../../ui/Screen';
import { SectionScrollView } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { formatMemberCount, getChatAvatar } from './chat-display';
import { navigateToChat } from './chat-navigation';
import { useChat } from './use-chat';

function Invitation({ chat, inviteCode }: { chat: ChatPreview; inviteCode: string }): ReactNode {
  const client = useClient();
  const runAction = useRunAction();
  const isMember = Boolean(useChat(chat.id));
  const [isJoining, setIsJoining] = useState(false);

  function handleJoin(): void {
    setIsJoining(true);
    runAction(
      joinChat(client, inviteCode)
        .then(navigateToChat)
        .finally(() => setIsJoining(false)),
    );
  }
  return (
    <SectionScrollView>
      <ProfileHeading subject={getChatAvatar(chat)} subtitle={formatMemberCount(chat)} />
      <Text style={styles.description}>{chat.description}</Text>
      {isMember ? (
        <Button label={t('chats.open')} onPress={() => navigateToChat(chat.id)} />
      ) : (
        <Button label={t('chats.join')} isLoading={isJoining} onPress={handleJoin} />
      )}
    </SectionScrollView>
  );
}

export function JoinScreen(): ReactNode {
  const { inviteCode } = useLocalSearchParams<{ inviteCode: string }>();
  const { api } = useClient();
  const { data, ...request } = useRemoteQuery(
    useCallback(
      () => api.sendRequest(memberEndpoints.previewInvite, { params: { inviteCode } }),
      [api, inviteCode],
    ),
  );
  return (
    <Screen>
      <Header />
      {data ? <Invitation chat={data.chat} inviteCode={inviteCode} /> : <RequestState {...request} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { textAlign: 'center' } });
