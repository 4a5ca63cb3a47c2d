import { createSecondDevice } from '@messenger/client/test/support/test-device';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { expectText, findButton, launchApp, pressButton, setUpServer } from '../support/app';
import { insertMessages } from '../support/chats';
import { createMediaConversation } from '../support/received-media';

const server = setUpServer();

async function openSharedMedia(device, chatId, tabName) {
  await launchApp(device);
  router.push(`/chats/${chatId}/media`);
  fireEvent.press(await screen.findByRole('tab', { name: tabName }));
}

it('opens a photo that is older than the cached history', async () => {
  const { bob, chatId } = await createMediaConversation(server, ['photo']);
  await insertMessages(server, bob, chatId, 200);
  await launchApp(await createSecondDevice(server, bob));
  await pressButton(/Alice/);
  await findButton('Stickers');
  await pressButton(/Alice/);
  await pressButton('Shared media');

  await pressButton('Photo');

  await expectText('1 of 1');
});

it('lists cached files offline', async () => {
  const { alice, chatId } = await createMediaConversation(server, ['file']);
  alice.disableNetwork();

  await openSharedMedia(alice, chatId, 'Files');

  await expectText('Смета 50% #2.png');
});

it('explains an empty tab', async () => {
  const { alice, chatId } = await createMediaConversation(server, ['photo']);

  await openSharedMedia(alice, chatId, 'Voice');

  await expectText('Voice and video messages from this chat will appear here');
});
