import { type ChatView, updateChatSettings } from '@messenger/client';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import type { MenuAction } from '../../../ui/ActionSheet';

/** Returns a function that hides or unhides a chat. Without a PIN, hiding first asks the user to set one. */
export function useSetChatHidden(): (chatId: string, isHidden: boolean) => void {
  const client = useClient();
  const { appLock } = useServices();
  const runAction = useRunAction();
  return (chatId, isHidden) => {
    if (isHidden && !appLock.pinRecord.value) {
      router.push({ pathname: '/settings/pin', params: { hideChatId: chatId } });
      return;
    }
    // The chat's open screens would lock.
    if (isHidden && router.canDismiss()) router.dismissAll();
    runAction(updateChatSettings(client, chatId, { isHidden }));
  };
}

export function useHideChatAction({ id, settings: { isHidden } }: ChatView): MenuAction {
  const setChatHidden = useSetChatHidden();
  return {
    icon: isHidden ? Eye : EyeOff,
    label: t(isHidden ? 'lock.unhideChat' : 'lock.hideChat'),
    onPress: () => setChatHidden(id, !isHidden),
  };
}
