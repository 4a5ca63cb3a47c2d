import { type LocalMedia, sendMedia } from '@messenger/client';
import { Redirect, useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { t } from '../../../i18n/translate';
import { useClient, useServices } from '../../../shell/app-services';
import { navigateBack } from '../../../ui/Header';
import { MediaEditor } from '../editor/MediaEditor';

export function AttachScreen(): ReactNode {
  const client = useClient();
  const navigation = useNavigation();
  const { attachRequest } = useServices();
  const [request] = useState(attachRequest.value);
  useEffect(() => attachRequest.next(null), [attachRequest]);

  if (!request) return <Redirect href="/" />;
  const { chatId, replyTo, onSent } = request;

  async function submitMedia(media: LocalMedia[], caption: string): Promise<void> {
    await sendMedia(client, chatId, media, { caption, replyTo });
    onSent();
    // The user can have gone back while the edits were rendered.
    if (navigation.isFocused()) navigateBack();
  }

  return (
    <MediaEditor
      media={request.media}
      initialCaption={request.caption}
      submitLabel={t('messages.send')}
      onSubmit={submitMedia}
      onCancel={navigateBack}
    />
  );
}
