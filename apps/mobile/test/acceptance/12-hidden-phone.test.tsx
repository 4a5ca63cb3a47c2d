import { changePhone, updateAccount } from '@messenger/client';
import { TEST_PASSWORD } from '@messenger/client/test/support/test-device';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { expectNoText, expectText, launchApp, pressButton, setUpServer } from '../support/app';
import { createConversation } from '../support/chats';
import { openPath } from '../support/privacy';

const server = setUpServer();

async function openProfileWithPhone(phone) {
  const { alice, bob } = await createConversation(server);
  await changePhone(bob.client, { phone, password: TEST_PASSWORD });
  await updateAccount(bob.client, { phoneVisible: 'everyone' });
  await launchApp(alice);
  await openPath(`/users/${bob.account.id}`);
  return bob;
}

it('offers an ordinary call to a visible number', async () => {
  await openProfileWithPhone('+12025550112');
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

  await pressButton(/\+1 202 555 0112/);
  await pressButton('Phone call');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+12025550112');
});

it('removes the number with its call option when the visibility becomes nobody', async () => {
  const bob = await openProfileWithPhone('+12025550113');
  await expectText('+1 202 555 0113');

  await updateAccount(bob.client, { phoneVisible: 'nobody' });

  await expectNoText('+1 202 555 0113');
  expect(screen.queryByRole('button', { name: /Phone/ })).toBeNull();
});
