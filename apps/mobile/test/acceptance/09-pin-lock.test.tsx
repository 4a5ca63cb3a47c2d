import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, expectText, launchApp, pressButton, setUpServer } from '../support/app';
import { choosePin, enterPin, openMenuItem, simulateBackground } from '../support/privacy';

const server = setUpServer();

it('asks for the PIN after 2 minutes in the background, then restores the last screen', async () => {
  const app = await launchApp(await createSignedInDevice(server));
  await openMenuItem('Settings');
  fireEvent(await screen.findByLabelText('PIN code'), 'valueChange', true);
  await choosePin();
  await pressButton('Edit');
  await enterText('Name', 'Unsaved name');

  simulateBackground(app, 120_000);
  await expectText('Enter your PIN');
  expect(screen.queryByLabelText('Name')).toBeNull();

  await enterPin();
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Unsaved name');
});
