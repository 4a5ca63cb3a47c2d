import { readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createFile } from '@messenger/client/test/support/media-files';
import { fireEvent, screen } from '@testing-library/react-native';
import { findButton, pressButton } from './app';
import { openConversation, waitForChat } from './chats';
import { writeImage } from './fake-media-sources';

export const PHOTO_SIZE = { width: 400, height: 200 };

export async function createPickedPhoto(device, size = PHOTO_SIZE) {
  return { type: 'photo', uri: await writeImage(device.directory, size) };
}

export function createPickedVideo(device) {
  const content = readFileSync(join(__dirname, '../../../server/test/media/fixtures/video.mp4'));
  return createFile(device, content, { type: 'video' });
}

/** The file is sparse, so it takes no disk space. */
export function createFileOfSize(device, type, sizeBytes) {
  const media = createFile(device, '', { type });
  truncateSync(fileURLToPath(media.uri), sizeBytes);
  return media;
}

export async function attachFrom(sourceName) {
  await pressButton('Attach');
  await pressButton(sourceName);
}

/** Opens Alice's chat with Bob, picks what each of createItems returns, and waits until the editor has loaded it. */
export async function openEditor(server, createItems = [createPickedPhoto]) {
  const app = await openConversation(server);
  app.mediaProcessor.outputDirectory = app.alice.directory;
  app.mediaPicker.selection = await Promise.all(createItems.map((createItem) => createItem(app.alice)));
  await attachFrom('Gallery');
  await findButton('Crop');
  await findButton('Send');
  return app;
}

export async function waitForReceivedMedia({ bob, chatId }) {
  return (await waitForChat(bob, chatId, (chat) => chat.lastMessage?.attachments?.length > 0)).lastMessage;
}

export async function performAccessibilityAction(label, actionName) {
  fireEvent(await screen.findByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}
