import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { sendMedia } from '@messenger/client';
import { launchApp, pressButton } from './app';
import { createConversation, waitForChat } from './chats';

const PHOTO_PATH = join(__dirname, '../../assets/splash.png');
const SAMPLE_BY_TYPE = {
  photo: { path: PHOTO_PATH, width: 100, height: 100 },
  // The video lasts 5 seconds.
  video: { path: join(__dirname, '../../../server/dev/seed/recordings/video.mp4') },
  file: { path: PHOTO_PATH, fileName: 'Смета 50% #2.png' },
};

export function copySampleMedia(device, type) {
  const { path, ...fields } = SAMPLE_BY_TYPE[type];
  const copyPath = join(device.directory, randomUUID() + extname(path));
  copyFileSync(path, copyPath);
  return { type, uri: pathToFileURL(copyPath).href, ...fields };
}

/** Bob sends Alice one message that has an attachment of each of types. */
export async function createMediaConversation(server, types, options = {}) {
  const conversation = await createConversation(server);
  const { alice, bob, chatId } = conversation;
  await sendMedia(
    bob.client,
    chatId,
    types.map((type) => copySampleMedia(bob, type)),
    options,
  );
  const { lastMessage } = await waitForChat(alice, chatId, (chat) => chat.lastMessage.attachments);
  return { ...conversation, message: lastMessage };
}

export async function openMediaConversation(server, types, options = {}) {
  const conversation = await createMediaConversation(server, types, options);
  const app = await launchApp(conversation.alice);
  await pressButton(/Bob/);
  return { ...conversation, ...app };
}
