import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectText,
  findTouchableText,
  longPressButton,
  pressButton,
  setUpServer,
} from '../support/app';
import { openConversation, sendFromComposer, sendFromDevice } from '../support/chats';
import { finishEffect, setUpFakeEffects } from '../support/fake-effects';

const server = setUpServer();
setUpFakeEffects();

const FIREWORKS = 3;

async function receiveEffect() {
  const { bob, chatId } = await openConversation(server);
  await sendFromDevice(bob, chatId, 'Happy new year', { effect: FIREWORKS });
}

it('plays the chosen effect for the sender', async () => {
  await openConversation(server);
  await enterText('Message', 'Happy new year');

  await longPressButton('Send');
  fireEvent.press(await screen.findByRole('radio', { name: 'Fireworks' }));
  await pressButton('Send with effect');

  await expectNoText('Send with effect');
  await expectText('Fireworks effect');
});

it('plays an effect whose row appears in the same render as a change of the chat', async () => {
  const { alice, chatId } = await openConversation(server);
  await findTouchableText('Hi Alice');

  // Sending updates both the chat and its timeline. act commits the two updates in one render.
  await act(() => sendFromDevice(alice, chatId, 'Happy new year', { effect: FIREWORKS }));

  await expectText('Fireworks effect');
});

it('plays a received effect on the first visit only', async () => {
  await receiveEffect();
  await finishEffect('Fireworks');

  await pressButton('Back');
  await pressButton('Bob');
  // A round trip gives the list time to report its visible rows.
  await sendFromComposer('You too');
  await screen.findByLabelText('Delivered');

  await expectNoText('Fireworks effect');
});

it('replays an effect when its message is pressed', async () => {
  await receiveEffect();
  await finishEffect('Fireworks');

  fireEvent.press(await findTouchableText('Happy new year'));

  await expectText('Fireworks effect');
});
