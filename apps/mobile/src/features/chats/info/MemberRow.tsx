import type { ChatView } from '@messenger/client';
import { canManageMember, type Member, memberEndpoints } from '@messenger/protocol';
import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { ActionSheet, useWithConfirmation } from '../../../ui/ActionSheet';
import { AvatarRow } from '../../../ui/AvatarRow';
import { useOverlay } from '../../../ui/OverlayProvider';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { usePresenceText } from '../../presence/use-presence';
import { getUserAvatar, getUserName } from '../../users/user-display';

interface MemberProps {
  chat: ChatView;
  member: Member;
  onChanged: () => void;
}

function MemberMenu({ chat, member: { user, role }, onChanged }: MemberProps): ReactNode {
  const { api } = useClient();
  const runAction = useRunAction();
  const withConfirmation = useWithConfirmation();
  const params = { chatId: chat.id, userId: user.id };
  const name = getUserName(user);
  const isAdmin = role === 'admin';
  const roleAction = {
    icon: isAdmin ? ShieldOff : Shield,
    label: t(isAdmin ? 'chats.demote' : 'chats.promote'),
    onPress: () =>
      runAction(
        api
          .sendRequest(memberEndpoints.setMemberRole, { params, body: { isAdmin: !isAdmin } })
          .then(onChanged),
      ),
  };
  const removeAction = {
    icon: UserMinus,
    label: t('chats.removeMember'),
    isDestructive: true,
    onPress: () => runAction(api.sendRequest(memberEndpoints.removeMember, { params }).then(onChanged)),
  };
  const profileAction = {
    icon: CircleUser,
    label: t('chats.viewProfile'),
    onPress: () => router.push(`/users/${user.id}`),
  };
  return (
    <ActionSheet
      title={name}
      actions={[
        profileAction,
        roleAction,
        withConfirmation(removeAction, t('chats.removeQuestion', { name })),
      ]}
    />
  );
}

export function MemberRow(props: MemberProps): ReactNode {
  const { user, role } = props.member;
  const { showOverlay } = useOverlay();
  const presence = usePresenceText(user.id);
  const canManage = canManageMember(props.chat.role, role);
  return (
    <AvatarRow
      subject={getUserAvatar(user)}
      subtitle={presence.text}
      accessory={
        (role === 'owner' || role === 'admin') && (
          <Text variant="footnote" color="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t(`chats.role.${role}`)}
          </Text>
        )
      }
      onPress={() => (canManage ? showOverlay(<MemberMenu {...props} />) : router.push(`/users/${user.id}`))}
    />
  );
}
