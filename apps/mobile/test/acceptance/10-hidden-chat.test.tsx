import { screen } from '@testing-library/react-native';
import { expectText, launchApp, longPressButton, pressButton, setUpServer } from '../support/app';
import { createConversation } from '../support/chats';
import { choosePin, enterPin, openMenuItem } from '../support/privacy';

const server = setUpServer();

it('moves a hidden chat from the chat list to Hidden chats, behind the PIN', async () => {
  const { alice } = await createConversation(server);
  await launchApp(alice);

  await longPressButton(/Bob/);
  await pressButton('Hide chat');
  await choosePin();
  await expectText('No chats yet — start one');

  await openMenuItem('Hidden chats');
  await expectText('Enter your PIN');
  expect(screen.queryByText('Bob', { includeHiddenElements: true })).toBeNull();

  await enterPin();
  await pressButton(/Bob/);
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});
