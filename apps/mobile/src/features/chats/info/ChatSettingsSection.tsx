import { updateChatSettings } from '@messenger/client';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { Section } from '../../../ui/Section';
import { SectionRow } from '../../../ui/SectionRow';
import { palette } from '../../../ui/theme';
import { useHideChatAction } from '../../settings/hidden-chats/use-hide-chat';
import type { ChatProps } from '../ChatRoute';
import { MuteRow } from './MuteRow';

/** The rows that a profile, a group and a channel have in common. */
export function ChatSettingsSection({ chat }: ChatProps): ReactNode {
  const client = useClient();
  const runAction = useRunAction();
  const hideAction = useHideChatAction(chat);
  return (
    <Section>
      <SectionRow
        icon={Images}
        iconColor={palette.teal}
        label={t('media.sharedMedia')}
        onPress={() => router.push(`/chats/${chat.id}/media`)}
      />
      <SectionRow
        icon={Search}
        iconColor={palette.purple}
        label={t('messages.search')}
        onPress={() => router.push(`/chats/${chat.id}/search`)}
      />
      <MuteRow
        isMuted={chat.settings.isMuted}
        onChange={(isMuted) => runAction(updateChatSettings(client, chat.id, { isMuted }))}
      />
      <SectionRow {...hideAction} iconColor={palette.gray} />
    </Section>
  );
}
