import { changePhone, updateAccount } from '@messenger/client';
import { TEST_PASSWORD } from '@messenger/client/test/support/test-device';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { expectNoText, expectText, pressButton, setUpServer } from '../support/app';
import { openConversation } from '../support/chats';

const server = setUpServer();

async function openProfileWithPhone(phone) {
  const { bob } = await openConversation(server);
  await changePhone(bob.client, { phone, password: TEST_PASSWORD });
  await updateAccount(bob.client, { phoneVisible: 'everyone' });
  act(() => router.push(`/users/${bob.account.id}`));
  return bob;
}

it('offers an ordinary call to a visible number', async () => {
  await openProfileWithPhone('+12025550112');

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
