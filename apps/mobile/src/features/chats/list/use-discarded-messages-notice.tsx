import { clearDiscardedMessages, type DiscardedMessage, observeDiscardedMessages } from '@messenger/client';
import Copy from 'lucide-react-native/icons/copy';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useMemo } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useCopyText } from '../../../shell/use-copy-text';
import { useIsScreenVisible } from '../../../shell/use-is-screen-visible';
import { useRunAction } from '../../../shell/use-run-action';
import { useObservable } from '../../../store/use-observable';
import { ActionSheet } from '../../../ui/ActionSheet';
import { useOverlay } from '../../../ui/OverlayProvider';

function DiscardedMessagesSheet({ messages }: { messages: DiscardedMessage[] }): ReactNode {
  const client = useClient();
  const runAction = useRunAction();
  const copyText = useCopyText();
  const { hideOverlay } = useOverlay();
  const chatTitles = new Set(messages.map(({ chatTitle }) => chatTitle ?? t('chats.unnamedChat')));
  const text = messages.flatMap((message) => message.text ?? []).join('\n');

  // The messages stay stored until the sheet closes, so that a restart does not lose them.
  useEffect(() => () => runAction(clearDiscardedMessages(client)), [client, runAction]);

  return (
    <ActionSheet
      title={t('chats.discarded', { count: messages.length })}
      description={t('chats.discardedDescription', { names: [...chatTitles].join(', ') })}
      actions={[
        text !== '' && { icon: Copy, label: t('chats.copyUnsentText'), onPress: () => copyText(text) },
        { icon: X, label: t('general.close'), onPress: hideOverlay },
      ]}
    />
  );
}

/** Once the screen is visible, reports the unsent messages that were deleted with their chat, and offers their text. */
export function useDiscardedMessagesNotice(): void {
  const client = useClient();
  const messages = useObservable(useMemo(() => observeDiscardedMessages(client), [client]));
  const isVisible = useIsScreenVisible();
  const { showOverlay } = useOverlay();

  useEffect(() => {
    if (isVisible && messages?.length) showOverlay(<DiscardedMessagesSheet messages={messages} />);
  }, [isVisible, messages, showOverlay]);
}
