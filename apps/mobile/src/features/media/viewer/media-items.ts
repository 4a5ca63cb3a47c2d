import type { MessageView } from '@messenger/client';
import type { Attachment } from '@messenger/protocol';
import { router } from 'expo-router';
import { t } from '../../../i18n/translate';

/** One photo or video of a message. */
export interface MediaItem {
  /** Unlike the attachment's key, it is unique within a chat that contains a forwarded copy. */
  id: string;
  message: MessageView;
  attachment: Attachment;
  albumIndex: number;
}

export function listMediaItems(message: MessageView): MediaItem[] {
  return (message.attachments ?? [])
    .filter(({ type }) => type === 'photo' || type === 'video')
    .map((attachment, albumIndex) => ({
      id: `${message.id}.${albumIndex}`,
      message,
      attachment,
      albumIndex,
    }));
}

export function getMediaItemLabel({ message, attachment, albumIndex }: MediaItem): string {
  const type = t(attachment.type === 'video' ? 'media.video' : 'media.photo');
  const total = message.attachments?.length ?? 1;
  return total > 1 ? t('media.albumItem', { type, position: albumIndex + 1, total }) : type;
}

export function getAspectRatio({ width, height }: Attachment): number {
  return width && height ? width / height : 1;
}

export function openViewer({ id, message }: MediaItem): void {
  router.push(`/chats/${message.chatId}/viewer?itemId=${id}`);
}
