import { randomUUID } from 'node:crypto';
import { createSignedInDevice, createTestDevice } from '@messenger/client/test/support/test-device';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { enterText, expectText, launchApp, pressButton, setUpServer } from '../support/app';
import { openConversation, waitForChat } from '../support/chats';

const server = setUpServer();
const spies: jest.SpyInstance[] = [];
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

function failRendering(modulePath: string, exportName: string) {
  spies.push(
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(jest.requireActual(modulePath), exportName).mockImplementation(() => {
      throw new Error('render failed');
    }),
  );
}

it('returns from a crashed chat to a chat list that shows its draft', async () => {
  const { alice } = await openConversation(server);
  const input = await screen.findByLabelText('Message');
  failRendering('../../src/features/messages/composer/use-draft', 'useDraft');
  fireEvent.changeText(input, 'See you at');
  await expectText('Your messages and drafts are safe.');

  await pressButton('Back');

  await expectText('Draft: See you at');
  expect(alice.reportedErrors.splice(0)).toEqual([new Error('render failed')]);
});

it('shows the recovery screen for a crash outside the navigation stack', async () => {
  const device = await createTestDevice(server);
  failRendering('../../src/features/calls/CallHost', 'CallHost');

  await launchApp(device);

  await expectText('Your messages and drafts are safe.');
  expect(device.reportedErrors.splice(0)).toEqual([new Error('render failed')]);
});

it('explains a link to a profile that does not exist', async () => {
  await launchApp(await createSignedInDevice(server));
  await expectText('Chats');

  act(() => router.push(`/users/${randomUUID()}`));

  await expectText('That account no longer exists.');
});

it('saves the draft as soon as the app enters the background', async () => {
  const { alice, chatId } = await openConversation(server);
  await enterText('Message', 'See you at');

  act(() => alice.isForeground.next(false));

  expect(await waitForChat(alice, chatId)).toMatchObject({ draft: 'See you at' });
});
