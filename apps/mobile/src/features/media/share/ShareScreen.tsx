import { type LocalMedia, sendMedia } from '@messenger/client';
import { useNavigation } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useEffect, useState } from 'react';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { EmptyState } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { navigateToChat } from '../../chats/chat-navigation';
import { ChatPicker } from '../../chats/ChatPicker';
import { EditorSession } from '../editor/editor-session';

/** A second share replaces the first while the app is in the background. */
function useSharedItemCount(): number {
  const { incomingShare, isForeground } = useServices();
  const [itemCount, setItemCount] = useState(incomingShare.getItemCount);
  useEffect(() => {
    const subscription = isForeground.subscribe(() => setItemCount(incomingShare.getItemCount()));
    return () => subscription.unsubscribe();
  }, [incomingShare, isForeground]);
  return itemCount;
}

export function ShareScreen(): ReactNode {
  const client = useClient();
  const { incomingShare, mediaProcessor } = useServices();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const itemCount = useSharedItemCount();

  useEffect(
    () => navigation.addListener('beforeRemove', incomingShare.clearItems),
    [navigation, incomingShare],
  );

  /** Each chat gets its own copy of the files. A toast explains each item that is refused. */
  async function sendToChat(chatId: string, sharedMedia: LocalMedia[]): Promise<void> {
    const session = new EditorSession(client, mediaProcessor);
    const additions = sharedMedia.map((media) => session.addMedia(media));
    additions.forEach(runAction);
    await Promise.allSettled(additions);
    await session.submitItems((media) => sendMedia(client, chatId, media)).finally(() => session.close());
  }

  async function submitChats(chatIds: string[]): Promise<void> {
    const sharedMedia = await incomingShare.readItems();
    for (const chatId of chatIds) await sendToChat(chatId, sharedMedia);
    incomingShare.clearItems();
    if (chatIds[0]) navigateToChat(chatIds[0]);
  }

  if (itemCount === 0) {
    return (
      <Screen>
        <Header />
        <EmptyState icon={ImageOff} title={t('media.emptyShare')} description={t('media.emptyShareHint')} />
      </Screen>
    );
  }
  return (
    <ChatPicker
      title={t('media.shareTitle', { count: itemCount })}
      submitLabel={t('messages.send')}
      onSubmit={submitChats}
    />
  );
}
