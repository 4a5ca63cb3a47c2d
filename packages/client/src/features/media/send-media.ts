import { attachmentSchema, MAX_ALBUM_ITEM_COUNT } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import {
  applySendOptions,
  buildTextMessages,
  enqueueMessages,
  type OutgoingMessage,
  type SendOptions,
} from '../messages/send-message';
import { stageMedia, validateMedia } from './import-media';
import type { LocalMedia, StagedMedia } from './local-media';

type MediaGroup<Item> = [Item, ...Item[]];

function isAlbumItem({ type }: Pick<LocalMedia, 'type'>): boolean {
  return type === 'photo' || type === 'video';
}

/** Returns one group per message, in order. Adjacent photos and videos share a group until it is full. */
export function groupMedia<Item extends Pick<LocalMedia, 'type'>>(items: Item[]): MediaGroup<Item>[] {
  const groups: MediaGroup<Item>[] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    const hasCapacity = lastGroup && isAlbumItem(lastGroup[0]) && lastGroup.length < MAX_ALBUM_ITEM_COUNT;
    if (hasCapacity && isAlbumItem(item)) lastGroup.push(item);
    else groups.push([item]);
  }
  return groups;
}

function buildMediaMessage(media: MediaGroup<StagedMedia>): OutgoingMessage {
  return {
    request: {
      kind: media.length > 1 ? 'album' : media[0].type,
      attachmentKeys: media.map(({ key }) => key),
    },
    preview: { attachments: media.map((staged) => attachmentSchema.parse(staged)) },
    media,
  };
}

/** A caption over the limit follows whole as text messages, because its end could otherwise pass a large upload. */
function addCaption(messages: OutgoingMessage[], caption: string): OutgoingMessage[] {
  const [first, ...remainingMessages] = messages;
  const textMessages = buildTextMessages(caption);
  if (!first || textMessages.length > 1) return [...messages, ...textMessages];
  return [
    { ...first, request: { ...first.request, text: textMessages[0]?.request.text } },
    ...remainingMessages,
  ];
}

/** Queues all of items, or throws and queues none. It waits for neither compression nor the network. */
export async function sendMedia(
  context: ClientContext,
  chatId: string,
  items: LocalMedia[],
  { caption = '', ...options }: SendOptions & { caption?: string } = {},
): Promise<void> {
  for (const item of items) await validateMedia(context, item);
  const stagedItems: StagedMedia[] = [];
  try {
    for (const item of items) stagedItems.push(await stageMedia(context, item));
    const messages = addCaption(groupMedia(stagedItems).map(buildMediaMessage), caption);
    await enqueueMessages(context, chatId, applySendOptions(messages, options));
  } catch (error) {
    // The files stay, so that the caller can send the same items again.
    for (const { key } of stagedItems) context.media.uploadByKey.delete(key);
    throw error;
  }
}
