import { createTestDevice } from '@messenger/client/test/support/test-device';
import { screen } from '@testing-library/react-native';
import { enterText, launchApp, pressButton, setUpServer } from '../support/app';

const server = setUpServer();

it('shows a new account the empty chat list with the own story circle', async () => {
  await launchApp(await createTestDevice(server));

  await pressButton('Create an account');
  await enterText('Phone number or e-mail', 'new@example.com');
  await enterText('Password', 'a long password');
  await pressButton('Create account');
  await enterText('Name', 'Nora New');
  await pressButton('Continue');

  expect(await screen.findByText('No chats yet — start one')).toBeOnTheScreen();
  expect(screen.getByText('My story')).toBeOnTheScreen();
});
