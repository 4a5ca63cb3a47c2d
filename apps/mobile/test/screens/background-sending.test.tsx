import { queryOutboxItems, sendMedia } from '@messenger/client';
import { createPhoto } from '@messenger/client/test/support/media-files';
import { act, waitFor } from '@testing-library/react-native';
import { launchApp, setUpServer } from '../support/app';
import { createConversation } from '../support/chats';

const server = setUpServer();

async function queuePhotoOffline() {
  const { alice, chatId } = await createConversation(server);
  alice.disableNetwork();
  await sendMedia(alice.client, chatId, [createPhoto(alice)]);
  return alice;
}

it('runs the upload service only while the outbox has uploads', async () => {
  const alice = await queuePhotoOffline();
  const { backgroundWork } = await launchApp(alice);
  await waitFor(() => expect(backgroundWork.isUploadServiceActive).toBe(true));

  alice.enableNetwork();

  await waitFor(() => expect(backgroundWork.isUploadServiceActive).toBe(false));
});

it('empties the outbox before the background task ends', async () => {
  const alice = await queuePhotoOffline();
  alice.isForeground.next(false);
  const { backgroundWork } = await launchApp(alice);
  alice.proxy.acceptConnections();

  await act(backgroundWork.runFlushTask);

  expect(await queryOutboxItems(alice.client.database)).toHaveLength(0);
});
