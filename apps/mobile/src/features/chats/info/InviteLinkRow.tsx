import { memberEndpoints } from '@messenger/protocol';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import ShareIcon from 'lucide-react-native/icons/share';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { Share } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useCopyText } from '../../../shell/use-copy-text';
import { useRunAction } from '../../../shell/use-run-action';
import { ActionSheet, useWithConfirmation } from '../../../ui/ActionSheet';
import { useOverlay } from '../../../ui/OverlayProvider';
import { SectionRow } from '../../../ui/SectionRow';

export function InviteLinkRow({ chatId }: { chatId: string }): ReactNode {
  const { api, serverUrl } = useClient();
  const { showOverlay } = useOverlay();
  const runAction = useRunAction();
  const copyText = useCopyText();
  const withConfirmation = useWithConfirmation();
  const request = { params: { chatId } };

  function showLink({ inviteCode }: { inviteCode: string }): void {
    const link = `${serverUrl}/join/${inviteCode}`;
    const revokeAction = {
      icon: Unlink,
      label: t('chats.revokeLink'),
      isDestructive: true,
      onPress: () => runAction(api.sendRequest(memberEndpoints.replaceInviteCode, request).then(showLink)),
    };
    const actions = [
      {
        icon: ShareIcon,
        label: t('chats.shareLink'),
        onPress: () => runAction(Share.share({ message: link })),
      },
      { icon: Copy, label: t('chats.copyLink'), onPress: () => copyText(link) },
      withConfirmation(revokeAction, t('chats.revokeQuestion'), t('chats.revokeDescription')),
    ];
    showOverlay(<ActionSheet title={t('chats.inviteLink')} description={link} actions={actions} />);
  }

  return (
    <SectionRow
      icon={Link}
      label={t('chats.inviteLink')}
      onPress={() => runAction(api.sendRequest(memberEndpoints.getInviteCode, request).then(showLink))}
    />
  );
}
