import { setUserBlocked } from '@messenger/client';
import { screen } from '@testing-library/react-native';
import { expectText, findButton, launchApp, pressButton, setUpServer, waitUntil } from '../support/app';
import { createConversation, openConversation, openMessageMenu } from '../support/chats';
import { openMenuItem } from '../support/privacy';

const server = setUpServer();

async function openGreetingMenu() {
  const conversation = await openConversation(server);
  await screen.findByLabelText('Message');
  await openMessageMenu(/Hi Alice/);
  return conversation;
}

async function launchWithBlockedUser() {
  const { alice, bob } = await createConversation(server);
  await setUserBlocked(alice.client, bob.account.id, true);
  await launchApp(alice);
}

it('replaces the composer after the sender of a message is blocked', async () => {
  await openGreetingMenu();

  await pressButton('Block');
  await expectText('Block Bob?');
  await pressButton('Block');

  await findButton('Unblock');
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('restores the composer after Unblock', async () => {
  await launchWithBlockedUser();
  await pressButton(/Bob/);

  await pressButton('Unblock');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it('unblocks a user from the list in Settings', async () => {
  await launchWithBlockedUser();
  await openMenuItem('Settings');
  await pressButton('Blocked users');

  await pressButton(/Bob/);
  await pressButton('Unblock');

  await expectText('You haven’t blocked anyone');
});

it('sends a report only after its confirmation', async () => {
  const { greeting, toasts } = await openGreetingMenu();
  const reportsQuery = server.context.database
    .selectFrom('reports')
    .select('reason')
    .where('targetId', '=', greeting.id);
  await pressButton('Report');
  await pressButton('Harassment');
  expect(await reportsQuery.execute()).toHaveLength(0);

  await pressButton('Send report');

  await waitUntil(() => expect(toasts).toContain('Report sent'));
  expect(await reportsQuery.execute()).toEqual([{ reason: 'harassment' }]);
});
