import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useCopyText } from '../../../shell/use-copy-text';
import { useIsScreenVisible } from '../../../shell/use-is-screen-visible';
import { useSubjectValue } from '../../../store/use-observable';
import { ActionSheet } from '../../../ui/ActionSheet';
import { useOverlay } from '../../../ui/OverlayProvider';

/** Once the screen is visible, reports the unsent messages that were deleted with their chat, and offers their text. */
export function useDiscardedMessagesNotice(): void {
  const { discardedMessages } = useClient();
  const messages = useSubjectValue(discardedMessages);
  const isVisible = useIsScreenVisible();
  const copyText = useCopyText();
  const { showOverlay, hideOverlay } = useOverlay();

  useEffect(() => {
    if (!isVisible || messages.length === 0) return;
    discardedMessages.next([]);
    const names = [...new Set(messages.map(({ chatTitle }) => chatTitle ?? t('chats.unnamedChat')))].join(
      ', ',
    );
    const text = messages.flatMap((message) => message.text ?? []).join('\n');
    showOverlay(
      <ActionSheet
        title={t('chats.discarded', { count: messages.length })}
        description={t('chats.discardedDescription', { names })}
        actions={[
          text !== '' && { icon: Copy, label: t('chats.copyUnsentText'), onPress: () => copyText(text) },
          { icon: X, label: t('general.close'), onPress: hideOverlay },
        ]}
      />,
    );
  }, [isVisible, messages, discardedMessages, showOverlay, hideOverlay, copyText]);
}
