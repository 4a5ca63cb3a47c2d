import { canListMembers, isAdminRole } from '@messenger/protocol';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useCopyText } from '../../../shell/use-copy-text';
import { TextButton } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { ProfileHeading } from '../../../ui/ProfileHeading';
import { Screen } from '../../../ui/Screen';
import { Section, SectionScrollView } from '../../../ui/Section';
import { SectionRow, ValueRow } from '../../../ui/SectionRow';
import { palette } from '../../../ui/theme';
import { GameSection } from '../../games/chat/GameSection';
import { formatUsername } from '../../users/user-display';
import { formatMemberCount, getChatAvatar } from '../chat-display';
import { navigateToChatList } from '../chat-navigation';
import type { ChatProps } from '../ChatRoute';
import { useChatRemovalActions } from '../use-chat-removal-actions';
import { ChatSettingsSection } from './ChatSettingsSection';
import { InviteLinkRow } from './InviteLinkRow';
import { MemberSection } from './MemberSection';

export function ChatInfoScreen({ chat }: ChatProps): ReactNode {
  const copyText = useCopyText();
  const removalActions = useChatRemovalActions(chat, navigateToChatList);
  const isAdmin = isAdminRole(chat.role);
  const username = formatUsername(chat.username);
  return (
    <Screen isGrouped>
      <Header
        actions={
          isAdmin && (
            <TextButton label={t('chats.edit')} onPress={() => router.push(`/chats/${chat.id}/edit`)} />
          )
        }
      />
      <SectionScrollView>
        <ProfileHeading subject={getChatAvatar(chat)} subtitle={formatMemberCount(chat)} />
        <Section>
          {chat.description !== '' && (
            <ValueRow
              label={t('chats.about')}
              value={chat.description}
              onPress={() => copyText(chat.description)}
            />
          )}
          {username && (
            <ValueRow label={t('users.usernameLabel')} value={username} onPress={() => copyText(username)} />
          )}
        </Section>
        <ChatSettingsSection chat={chat} />
        <GameSection chat={chat} />
        {isAdmin && (
          <Section>
            <SectionRow
              icon={UserPlus}
              iconColor={palette.teal}
              label={t('chats.addMembers')}
              onPress={() => router.push(`/chats/${chat.id}/add-members`)}
            />
            <InviteLinkRow chatId={chat.id} />
          </Section>
        )}
        {canListMembers(chat) && <MemberSection chat={chat} />}
        <Section>
          {removalActions.map((action) => (
            <SectionRow key={action.label} {...action} />
          ))}
        </Section>
      </SectionScrollView>
    </Screen>
  );
}
