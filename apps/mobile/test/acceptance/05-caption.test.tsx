import { screen } from '@testing-library/react-native';
import { enterText, pressButton, setUpServer } from '../support/app';
import { openConversation } from '../support/chats';
import { attachFrom, createPickedPhoto, waitForReceivedMedia } from '../support/media-editor';

const server = setUpServer();

it('turns typed text into the caption of an attached photo', async () => {
  const app = await openConversation(server);
  app.mediaPicker.selection = [await createPickedPhoto(app.alice)];

  await enterText('Message', 'hello');
  await attachFrom('Gallery');
  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue('hello');

  await pressButton('Send');
  expect(await waitForReceivedMedia(app)).toMatchObject({ kind: 'photo', text: 'hello' });
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});
