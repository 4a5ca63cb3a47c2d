import { t } from '../../i18n/translate';
import { useServices } from '../../shell/app-services';

/** Returns a function that refuses an action during a call. A change of the audio mode would cut the call's audio. */
export function useRunOutsideCall(): (runAction: () => void) => void {
  const { calls, showToast } = useServices();
  return (runAction) => {
    const session = calls.currentCall.value;
    if (session && !session.isEnded) showToast(t('calls.unavailableDuringCall'), 'error');
    else runAction();
  };
}
