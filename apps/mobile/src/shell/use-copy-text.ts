import { setStringAsync } from 'expo-clipboard';
import { t } from '../i18n/translate';
import { useServices } from './app-services';
import { useRunAction } from './use-run-action';

export function useCopyText(): (text: string) => void {
  const { showToast } = useServices();
  const runAction = useRunAction();
  return (text) => runAction(setStringAsync(text).then(() => showToast(t('general.copied'), 'success')));
}
