import type { User } from '@messenger/protocol';
import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';

export function useStartCall(): (peer: User) => void {
  const { calls, hasNetwork, showToast } = useServices();
  return (peer) => {
    if (!hasNetwork.value) showToast(t('errors.network'), 'error');
    else if (!calls.startCall(peer)) showToast(t('calls.unavailableDuringCall'), 'error');
  };
}
