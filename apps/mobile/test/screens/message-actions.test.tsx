import { setPinnedMessage } from '@messenger/client';
import { act, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  enterText,
  expectNoText,
  expectText,
  findButton,
  pressButton,
  pressCheckbox,
  setUpServer,
  waitUntil,
} from '../support/app';
import {
  createTitledChat,
  openConversation,
  openMessageMenu,
  sendFromComposer,
  sendFromDevice,
  waitForChat,
} from '../support/chats';

const server = setUpServer();

async function chooseAction(text, actionName) {
  await openMessageMenu(text);
  await pressButton(actionName);
}

async function openPinnedConversation() {
  const { bob, chatId } = await openConversation(server);
  const message = await sendFromDevice(bob, chatId, 'Gate 12');
  await setPinnedMessage(bob.client, chatId, message.id);
  await findButton('Pinned');
}

it('sends a reaction from the reaction bar', async () => {
  const { bob, chatId } = await openConversation(server);

  await chooseAction('Hi Alice', 'React with 👍');

  await expectText('👍 1');
  const { lastMessage } = await waitForChat(bob, chatId, (chat) => chat.lastMessage.reactions?.length);
  expect(lastMessage.reactions).toMatchObject([{ emoji: '👍', count: 1 }]);
});

it('removes the own reaction when its chip is pressed', async () => {
  await openConversation(server);
  await chooseAction('Hi Alice', 'React with ❤️');

  await pressButton(/❤.* 1/);

  await expectNoText(/❤/);
});

it('quotes the message that is replied to from the menu', async () => {
  const { bob, chatId } = await openConversation(server);

  await chooseAction('Hi Alice', 'Reply');
  await sendFromComposer('Hi Bob');

  const { lastMessage } = await waitForChat(bob, chatId, (chat) => chat.lastSeq === 2);
  expect(lastMessage).toMatchObject({ text: 'Hi Bob', replyTo: { text: 'Hi Alice' } });
});

it('starts a reply on a swipe to the left', async () => {
  await openConversation(server);
  await expectText('Hi Alice');

  fireGestureHandler(getByGestureTestId('swipe-to-reply'), [{ translationX: -20 }, { translationX: -80 }]);

  await expectText('Reply to Bob');
});

it('forwards a message to each selected chat with the name of its author', async () => {
  const { alice } = await openConversation(server);
  await createTitledChat(alice, []);
  const channelId = await createTitledChat(alice, [], { type: 'channel', title: 'News' });

  await chooseAction('Hi Alice', 'Forward');
  for (const name of ['Hikers', 'News']) await pressCheckbox(name);
  await pressButton('Forward');

  await waitForChat(alice, channelId, (chat) => chat.lastMessage?.text === 'Hi Alice');
  await expectNoText('Forward to');
  await pressButton('Back');
  await pressButton('Hikers');
  await expectText('Forwarded from Bob');
});

it('copies the text with a toast', async () => {
  const { toasts } = await openConversation(server);
  const setString = jest.spyOn(Clipboard, 'setStringAsync');

  await chooseAction('Hi Alice', 'Copy');

  await waitUntil(() => expect(toasts).toEqual(['Copied']));
  expect(setString).toHaveBeenCalledWith('Hi Alice');
  setString.mockRestore();
});

it('opens the menu on a long press of a link', async () => {
  const { bob, chatId } = await openConversation(server);
  await sendFromDevice(bob, chatId, 'example.com');
  const link = await screen.findByRole('link');

  // On a phone the link is the touch responder, whereas fireEvent would pass the event on to the bubble.
  act(() => link.props.onLongPress());

  expect(await findButton('Copy')).toBeOnTheScreen();
});

it('marks an edited message', async () => {
  await openConversation(server);
  await sendFromComposer('Hi Bbo');
  await screen.findByLabelText('Delivered');

  await chooseAction('Hi Bbo', 'Edit');
  await enterText('Message', 'Hi Bob');
  await pressButton('Save');

  await expectText('Hi Bob');
  await expectText(/^edited /);
});

it('deletes an own message for everyone', async () => {
  const { bob, chatId } = await openConversation(server);
  await sendFromComposer('Wrong chat');
  await screen.findByLabelText('Delivered');

  await chooseAction('Wrong chat', 'Delete');
  await pressButton('Delete for everyone');

  await expectNoText('Wrong chat');
  await waitUntil(async () => expect((await waitForChat(bob, chatId)).previewMessage.text).toBe('Hi Alice'));
});

it('ends a reply when its message is deleted', async () => {
  await openConversation(server);
  await chooseAction('Hi Alice', 'Reply');
  await expectText('Reply to Bob');

  await chooseAction('Hi Alice', 'Delete');
  await pressButton('Delete for me');

  await expectNoText('Reply to Bob');
});

it('offers only "Delete for me" for the message of the peer', async () => {
  await openConversation(server);

  await chooseAction('Hi Alice', 'Delete');

  await expectText('Delete for me');
  await expectNoText('Delete for everyone');
});

it('pins a message after confirmation', async () => {
  await openConversation(server);

  await chooseAction('Hi Alice', 'Pin');
  await expectText('Pin this message?');
  await pressButton('Pin');

  expect(await findButton('Pinned')).toHaveTextContent(/Hi Alice/);
});

it('asks before it replaces the pinned message', async () => {
  await openPinnedConversation();

  await chooseAction('Hi Alice', 'Pin');

  await expectText('Replace the pinned message?');
});

it('unpins a message after confirmation', async () => {
  await openPinnedConversation();

  await chooseAction('Gate 12', 'Unpin');
  await expectText('Unpin this message?');
  await pressButton('Unpin');

  await expectNoText('Pinned');
});
