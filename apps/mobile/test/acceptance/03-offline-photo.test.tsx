import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, setUpServer } from '../support/app';
import { openEditor, waitForReceivedMedia } from '../support/media-editor';

const server = setUpServer();

it('uploads a photo that was sent in airplane mode before the app was killed', async () => {
  const { alice, bob, chatId } = await openEditor(server);
  alice.disableNetwork();
  await pressButton('Send');
  expect(await screen.findByLabelText('Sending')).toBeOnTheScreen();

  await launchApp(alice);
  await pressButton(/Bob/);
  expect(await screen.findByLabelText('Sending')).toBeOnTheScreen();

  alice.enableNetwork();
  expect(await screen.findByLabelText(/^(Sent|Delivered)$/)).toBeOnTheScreen();
  expect(await waitForReceivedMedia({ bob, chatId })).toMatchObject({ kind: 'photo' });
});
