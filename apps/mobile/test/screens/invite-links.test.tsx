import {
  createSignedInDevice,
  createTestDevice,
  TEST_PASSWORD,
} from '@messenger/client/test/support/test-device';
import { memberEndpoints } from '@messenger/protocol';
import { Linking as NativeLinking } from 'react-native';
import { submitSignIn } from '../support/accounts';
import { enterText, expectText, findButton, launchApp, pressButton, setUpServer } from '../support/app';
import { createTitledChat } from '../support/chats';

const server = setUpServer();

const ExpoLinking = jest.requireMock('expo-linking');
const urlListeners = new Set<(event: { url: string }) => void>();
const spies = [];

beforeEach(() => {
  const addEventListener = jest
    .spyOn(ExpoLinking, 'addEventListener')
    .mockImplementation((_type, listener) => {
      urlListeners.add(listener);
      return { remove: () => urlListeners.delete(listener) };
    });
  spies.push(addEventListener);
});
afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

function openUrl(url) {
  urlListeners.forEach((listener) => listener({ url }));
}

/** The router reads the launch URL from Expo on iOS, and from React Native on Android. */
function setLaunchUrl(url) {
  spies.push(jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(url));
  jest.mocked(NativeLinking).getInitialURL.mockResolvedValueOnce(url);
}

async function createInviteUrl() {
  const owner = await createSignedInDevice(server, 'Bob');
  const params = { chatId: await createTitledChat(owner, []) };
  const { inviteCode } = await owner.client.api.sendRequest(memberEndpoints.getInviteCode, { params });
  return `messagingstories://join/${inviteCode}`;
}

it('joins a group from the link that launches the app', async () => {
  setLaunchUrl(await createInviteUrl());
  await launchApp(await createSignedInDevice(server, 'Alice'));

  await pressButton('Join');

  await expectText('Alice joined by link');
});

it('explains a link whose code is unknown', async () => {
  await launchApp(await createSignedInDevice(server));
  await expectText('Chats');

  openUrl('messagingstories://join/AAAAAAAAAAAAAAAAAAAAAA');

  await expectText('This link no longer works. Ask for a new one.');
});

it('opens a link that arrived while signed out after the sign-in', async () => {
  const { account } = await createSignedInDevice(server);
  await launchApp(await createTestDevice(server));
  await expectText('Welcome back');

  openUrl(await createInviteUrl());
  await submitSignIn(account.email);

  await pressButton('Join');
  await expectText('Test User joined by link');
  await pressButton('Back');
  await expectText('Chats');
});

it('opens the link that launched a fresh install after the profile setup', async () => {
  setLaunchUrl(await createInviteUrl());
  await launchApp(await createTestDevice(server));

  await pressButton('Create an account');
  await enterText('Phone number or e-mail', 'invited@example.com');
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Create account');
  await enterText('Name', 'Nora');
  await pressButton('Continue');

  expect(await findButton('Join')).toBeOnTheScreen();
});
