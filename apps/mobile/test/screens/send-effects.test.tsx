import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import * as animationModule from '../../src/features/effects/EffectAnimation';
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

const server = setUpServer();

const FIREWORKS = 3;

let animationSpy;

// With Reanimated's mock an animation ends at once. This stand-in stays until finishEffect is called.
beforeEach(() => {
  animationSpy = jest
    .spyOn(animationModule, 'EffectAnimation')
    .mockImplementation(({ effect, onFinished }) => <Text onPress={onFinished}>effect {effect}</Text>);
});
afterEach(() => animationSpy.mockRestore());

async function finishEffect() {
  fireEvent.press(await screen.findByText(`effect ${FIREWORKS}`));
}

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
  await expectText(`effect ${FIREWORKS}`);
});

it('plays a received effect on the first visit only', async () => {
  await receiveEffect();
  await finishEffect();

  await pressButton('Back');
  await pressButton('Bob');
  // A round trip gives the list time to report its visible rows.
  await sendFromComposer('You too');
  await screen.findByLabelText('Delivered');

  await expectNoText(`effect ${FIREWORKS}`);
});

it('replays an effect when its message is pressed', async () => {
  await receiveEffect();
  await finishEffect();

  fireEvent.press(await findTouchableText('Happy new year'));

  await expectText(`effect ${FIREWORKS}`);
});
