import { createFile } from '@messenger/client/test/support/media-files';
import { createTestDevice } from '@messenger/client/test/support/test-device';
import { MAX_FILE_BYTES, MAX_PHOTO_BYTES } from '@messenger/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { submitSignIn } from '../support/accounts';
import {
  enterText,
  expectText,
  findButton,
  launchApp,
  pressButton,
  setUpServer,
  waitUntil,
} from '../support/app';
import { createConversation, createTitledChat, openConversation, waitForChat } from '../support/chats';
import { createFakeDependencies } from '../support/fake-dependencies';
import {
  attachFrom,
  createFileOfSize,
  createPickedPhoto,
  waitForReceivedMedia,
} from '../support/media-editor';

const server = setUpServer();

describe('attaching', () => {
  it('sends a file without opening the editor', async () => {
    const app = await openConversation(server);
    app.mediaPicker.selection = [createFile(app.alice, 'total', { fileName: 'Смета 50% #2.txt' })];

    await enterText('Message', 'The estimate');
    await attachFrom('File');

    expect(await waitForReceivedMedia(app)).toMatchObject({
      text: 'The estimate',
      attachments: [{ fileName: 'Смета 50% #2.txt' }],
    });
  });

  it.each([
    ['photo', 'Gallery', MAX_PHOTO_BYTES, '20 MB'],
    ['file', 'File', MAX_FILE_BYTES, '2 GB'],
  ])('names the limit when a %s is too large', async (type, sourceName, maxBytes, expectedLimit) => {
    const { alice, mediaPicker, toasts } = await openConversation(server);
    mediaPicker.selection = [createFileOfSize(alice, type, maxBytes + 1)];

    await attachFrom(sourceName);

    await waitUntil(() => expect(toasts).toEqual([expect.stringContaining(expectedLimit)]));
  });

  it('explains a denied camera permission', async () => {
    const { mediaPicker } = await openConversation(server);
    mediaPicker.isCameraGranted = false;

    await attachFrom('Take a photo');

    await expectText('Allow access to the camera');
    expect(await findButton('Open Settings')).toBeOnTheScreen();
  });
});

describe('an incoming share', () => {
  async function launchWithShare(device) {
    const fakes = createFakeDependencies();
    fakes.incomingShare.items = [await createPickedPhoto(device), await createPickedPhoto(device)];
    return launchApp(device, fakes);
  }

  it('becomes an album in the chosen chat, which opens', async () => {
    const conversation = await createConversation(server);
    conversation.alice.disableNetwork();
    const { incomingShare } = await launchWithShare(conversation.alice);

    fireEvent.press(await screen.findByRole('checkbox', { name: /Bob/ }));
    await pressButton('Send');
    await findButton('Attach');
    expect(incomingShare.items).toEqual([]);
    conversation.alice.enableNetwork();

    expect(await waitForReceivedMedia(conversation)).toMatchObject({ kind: 'album', attachments: [{}, {}] });
  });

  it('waits behind sign-in', async () => {
    const { alice } = await createConversation(server);
    await launchWithShare(await createTestDevice(server));

    await submitSignIn(alice.account.email);

    await expectText('Send 2 items to…');
  });

  it('is cleared when the user goes back', async () => {
    const { alice } = await createConversation(server);
    const { incomingShare } = await launchWithShare(alice);

    await pressButton('Back');

    await waitUntil(() => expect(incomingShare.items).toEqual([]));
  });
});

describe('an avatar', () => {
  async function chooseAvatar(device, path) {
    const { mediaPicker } = await launchApp(device);
    mediaPicker.selection = [await createPickedPhoto(device)];
    router.push(path);
    await pressButton('Add a photo');
    await pressButton('Choose a photo');
    await findButton('Change photo');
  }

  it('can be removed from the profile', async () => {
    const { alice } = await createConversation(server);
    await chooseAvatar(alice, '/settings/profile');
    expect(alice.account.avatarKey).toEqual(expect.any(String));

    await pressButton('Change photo');
    await pressButton('Remove photo');

    await waitUntil(() => expect(alice.account.avatarKey).toBeUndefined());
  });

  it('of a group reaches its members', async () => {
    const { alice, bob } = await createConversation(server);
    const chatId = await createTitledChat(alice, [bob]);

    await chooseAvatar(alice, `/chats/${chatId}/edit`);

    expect((await waitForChat(bob, chatId, (chat) => chat.avatarKey)).avatarKey).toEqual(expect.any(String));
  });
});
