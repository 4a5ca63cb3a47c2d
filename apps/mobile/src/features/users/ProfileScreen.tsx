import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { useCopyText } from '../../shell/use-copy-text';
import { Header } from '../../ui/Header';
import { ProfileHeading } from '../../ui/ProfileHeading';
import { Screen } from '../../ui/Screen';
import { Section, SectionScrollView } from '../../ui/Section';
import { SectionRow, ValueRow } from '../../ui/SectionRow';
import { BlockAndReportSection } from '../blocks/BlockControls';
import { useOpenDirectChat } from '../chats/chat-navigation';
import { DirectChatSection } from '../chats/info/DirectChatSection';
import { ContactSection } from '../contacts/ContactSection';
import { usePresenceText } from '../presence/use-presence';
import { ProfileStoriesSection } from '../stories/ProfileStoriesSection';
import { PhoneRow } from './PhoneRow';
import { formatUsername, getUserAvatar } from './user-display';
import type { UserProps } from './UserRoute';

export function ProfileScreen({ user }: UserProps): ReactNode {
  const presence = usePresenceText(user.id);
  const openChat = useOpenDirectChat();
  const copyText = useCopyText();
  const username = formatUsername(user.username);
  return (
    <Screen isGrouped>
      <Header />
      <SectionScrollView>
        <ProfileHeading subject={getUserAvatar(user)} subtitle={user.isDeleted ? undefined : presence.text} />
        <Section>
          {user.phone && <PhoneRow user={user} phone={user.phone} />}
          {username && (
            <ValueRow label={t('users.usernameLabel')} value={username} onPress={() => copyText(username)} />
          )}
          {!user.isDeleted && (
            <SectionRow icon={MessageCircle} label={t('users.message')} onPress={() => openChat(user)} />
          )}
        </Section>
        <ProfileStoriesSection userId={user.id} />
        <DirectChatSection user={user} />
        {!user.isDeleted && <ContactSection user={user} />}
        {!user.isDeleted && <BlockAndReportSection user={user} />}
      </SectionScrollView>
    </Screen>
  );
}
