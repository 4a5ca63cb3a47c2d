import { setUserBlocked } from '@messenger/client';
import type { User } from '@messenger/protocol';
import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { type MenuAction, useWithConfirmation } from '../../ui/ActionSheet';
import { getUserName } from '../users/user-display';

/** Returns Unblock for a blocked user, else Block with its confirmation. user is undefined while it is not cached. */
export function useBlockAction(userId: string, user: User | undefined): MenuAction {
  const client = useClient();
  const { showToast } = useServices();
  const runAction = useRunAction();
  const withConfirmation = useWithConfirmation();
  const name = getUserName(user);

  async function setBlocked(isBlocked: boolean): Promise<void> {
    await setUserBlocked(client, userId, isBlocked);
    showToast(t(isBlocked ? 'blocks.blocked' : 'blocks.unblocked', { name }), 'success');
  }

  if (user?.isBlocked) {
    return { icon: UserCheck, label: t('blocks.unblock'), onPress: () => runAction(setBlocked(false)) };
  }
  return withConfirmation(
    { icon: Ban, label: t('blocks.block'), isDestructive: true, onPress: () => runAction(setBlocked(true)) },
    t('blocks.blockQuestion', { name }),
    t('blocks.description'),
  );
}
