import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { screen } from '@testing-library/react-native';
import { expectText, launchApp, longPressButton, pressButton, setUpServer, waitUntil } from '../support/app';
import { createConversation, createTitledChat } from '../support/chats';

const server = setUpServer();

async function openChatList() {
  const conversation = await createConversation(server);
  await launchApp(conversation.alice);
  return conversation;
}

it('shows no status icon for an own system message', async () => {
  const device = await createSignedInDevice(server);
  await createTitledChat(device, []);

  await launchApp(device);

  await expectText(/created “Hikers”/);
  expect(screen.queryByLabelText(/^(Sent|Delivered|Read)$/)).not.toBeOnTheScreen();
});

describe('the chat menu', () => {
  it.each([
    ['Pin chat', 'Pinned chat'],
    ['Mute', 'Muted'],
  ])('marks the row after "%s"', async (actionName, expectedLabel) => {
    await openChatList();

    await longPressButton('Bob');
    await pressButton(actionName);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('resets the unread counter without a network', async () => {
    const { alice } = await openChatList();
    alice.disableNetwork();

    await longPressButton('1 unread message');
    await pressButton('Mark as read');

    await waitUntil(() => expect(screen.queryByLabelText('1 unread message')).not.toBeOnTheScreen());
  });

  it('deletes a chat after confirmation', async () => {
    await openChatList();

    await longPressButton('Bob');
    await pressButton('Delete chat');
    await expectText('Delete your chat with Bob?');
    await pressButton('Delete chat');

    await expectText('No chats yet — start one');
  });
});

describe('presence', () => {
  it('removes the online dot when the own connection drops', async () => {
    const { alice } = await openChatList();
    await screen.findByLabelText('online');

    alice.disableNetwork();

    await waitUntil(() => expect(screen.queryByLabelText('online')).not.toBeOnTheScreen());
  });

  it('shows the monitor icon for a peer on a computer', async () => {
    const { bob } = await openChatList();

    bob.deviceKind = 'desktop';
    await bob.restartClient();

    expect(await screen.findByLabelText('online on a computer')).toBeOnTheScreen();
  });
});
