import { queryOutboxItems } from '@messenger/client';
import LogOut from 'lucide-react-native/icons/log-out';
import { t } from '../../i18n/translate';
import { useClient, useServices } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { ConfirmationSheet } from '../../ui/ActionSheet';
import { useOverlay } from '../../ui/OverlayProvider';

/** Returns a function that asks before signing out, and says how many unsent items would be lost. */
export function useConfirmSignOut(): () => void {
  const { sessionManager } = useServices();
  const { database } = useClient();
  const { showOverlay } = useOverlay();
  const runAction = useRunAction();

  async function confirmSignOut(): Promise<void> {
    const count = (await queryOutboxItems(database)).length;
    showOverlay(
      <ConfirmationSheet
        title={t('auth.signOutQuestion')}
        description={count > 0 ? t('auth.signOutUnsent', { count }) : t('auth.signOutDescription')}
        action={{
          icon: LogOut,
          label: t('auth.signOut'),
          isDestructive: true,
          onPress: () => runAction(sessionManager.signOut()),
        }}
      />,
    );
  }

  return () => runAction(confirmSignOut());
}
