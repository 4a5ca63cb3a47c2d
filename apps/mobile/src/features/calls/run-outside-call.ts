import { t } from '../../i18n/translate';
import type { AppServices } from '../../shell/app-services';

/** Refuses runAction during a call. A change of the audio mode would cut the call's audio. */
export function runOutsideCall(
  { calls, showToast }: Pick<AppServices, 'calls' | 'showToast'>,
  runAction: () => void,
): void {
  const session = calls.currentCall.value;
  if (session && !session.isEnded) showToast(t('calls.unavailableDuringCall'), 'error');
  else runAction();
}
