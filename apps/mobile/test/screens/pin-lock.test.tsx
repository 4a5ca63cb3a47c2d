import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { AppLock } from '../../src/features/settings/lock/app-lock';
import { expectText, launchApp, pressButton, setUpServer, waitUntil } from '../support/app';
import { createConversation, waitForChat } from '../support/chats';
import { createFakeSecurity } from '../support/fake-security';
import { choosePin, enterPin, openMenuItem, openPath, TEST_PIN, WRONG_PIN } from '../support/privacy';

const server = setUpServer();

async function launchWithPin(device) {
  const app = await launchApp(device);
  await app.services.appLock.setPin(TEST_PIN);
  return app;
}

async function launchLocked(device) {
  const dependencies = { ...device.sessionManager.dependencies, security: createFakeSecurity() };
  await new AppLock(dependencies, device.sessionManager).setPin(TEST_PIN);
  return launchApp(device);
}

/** Navigates to the chat with Bob underneath the lock screen, as a link or a notification does. */
async function openChatWhileLocked() {
  const conversation = await createConversation(server);
  await launchLocked(conversation.alice);
  await openPath(`/chats/${conversation.chatId}`);
  await screen.findByLabelText('Message', { includeHiddenElements: true });
  return conversation;
}

it('shows only the lock screen on a cold start', async () => {
  await launchLocked(await createSignedInDevice(server));

  expect(await screen.findByText('Enter your PIN')).toBeVisible();
  expect(screen.getByText('Chats', { includeHiddenElements: true })).not.toBeVisible();
});

it('shows the target of a link only after the PIN', async () => {
  await openChatWhileLocked();
  expect(screen.queryByLabelText('Message')).toBeNull();

  await enterPin();

  expect(await screen.findByLabelText('Message')).toBeVisible();
});

it('marks a chat as read only after the PIN', async () => {
  const { alice, chatId } = await openChatWhileLocked();
  expect((await waitForChat(alice, chatId)).unreadCount).toBe(1);

  await enterPin();

  expect((await waitForChat(alice, chatId, (chat) => chat.lastReadSeq > 0)).unreadCount).toBe(0);
});

it('signs out after five wrong PINs', async () => {
  await launchLocked(await createSignedInDevice(server));

  for (let index = 0; index < 5; index++) await enterPin(WRONG_PIN);

  await expectText('Welcome back');
});

it('protects the app switcher while a PIN is set', async () => {
  const { security } = await launchWithPin(await createSignedInDevice(server));

  await waitUntil(() => expect(security.isAppSwitcherPrivate).toBe(true));
});

it('changes the PIN after the current one is entered', async () => {
  const { services } = await launchWithPin(await createSignedInDevice(server));
  await openMenuItem('Settings');
  await pressButton('Change PIN');

  await enterPin();
  await choosePin('13579');

  await expectText('Change PIN');
  expect(await services.appLock.verifyPin('13579')).toBe('correct');
});

it('sets no PIN when the repetition differs', async () => {
  const { services } = await launchApp(await createSignedInDevice(server));
  await openPath('/settings/pin');

  await enterPin('123456');
  await enterPin('123450');

  await expectText(/did not match/);
  expect(services.appLock.pinRecord.value).toBeNull();
});

it('turns the PIN off after it is entered', async () => {
  const { services } = await launchWithPin(await createSignedInDevice(server));
  await openMenuItem('Settings');

  fireEvent(await screen.findByLabelText('PIN code'), 'valueChange', false);
  await enterPin();

  await waitUntil(() => expect(services.appLock.pinRecord.value).toBeNull());
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const listeners = new Set();
    let spies;
    beforeEach(() => {
      spies = [
        jest.spyOn(BackHandler, 'exitApp').mockImplementation(),
        jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
          listeners.add(listener);
          return { remove: () => listeners.delete(listener) };
        }),
      ];
    });
    afterEach(() => spies.forEach((spy) => spy.mockRestore()));

    it('leaves the app instead of closing the screen underneath the lock', async () => {
      await openChatWhileLocked();

      act(() => void [...listeners].findLast((listener) => listener()));

      expect(BackHandler.exitApp).toHaveBeenCalled();
    });
  });
}
