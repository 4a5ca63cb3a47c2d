import { markChatRead, setReaction } from '@messenger/client';
import { screen } from '@testing-library/react-native';
import * as bubbleModule from '../../src/features/messages/bubble/MessageBubble';
import { enterText, expectText, setUpServer, waitUntil } from '../support/app';
import { openConversation, sendFromComposer, sendFromDevice } from '../support/chats';

const server = setUpServer();

let bubbleSpy;

// MessageBubble is not memoized, so it renders whenever its row does.
beforeEach(() => {
  bubbleSpy = jest.spyOn(bubbleModule, 'MessageBubble');
});
afterEach(() => bubbleSpy.mockRestore());

function listRenderedTexts() {
  return [...new Set(bubbleSpy.mock.calls.map(([{ row }]) => row.message.text))];
}

function listRenderedSenderNames() {
  return bubbleSpy.mock.calls.map(([{ row }]) => row.message.userById[row.message.senderId]?.displayName);
}

/** Opens a chat with "Hi Alice" and "Hi Bob", and starts counting renders once both rows are final. */
async function openChatWithTwoRows() {
  const conversation = await openConversation(server);
  await sendFromComposer('Hi Bob');
  await screen.findByLabelText('Delivered');
  await waitUntil(() => expect(listRenderedSenderNames()).toContain('Alice'));
  bubbleSpy.mockClear();
  return conversation;
}

it('renders no message row for a keystroke in the composer', async () => {
  await openChatWithTwoRows();

  await enterText('Message', 'S');

  await screen.findByText('Draft: S', { includeHiddenElements: true });
  expect(listRenderedTexts()).toEqual([]);
});

it('renders only the new row for an incoming message', async () => {
  const { bob, chatId } = await openChatWithTwoRows();
  await markChatRead(bob.client, chatId);
  await screen.findByLabelText('Read');
  bubbleSpy.mockClear();

  await sendFromDevice(bob, chatId, 'News');

  await expectText('News');
  expect(listRenderedTexts()).toEqual(['News']);
});

it('renders only the row whose ticks change', async () => {
  const { bob, chatId } = await openChatWithTwoRows();

  await markChatRead(bob.client, chatId);

  await screen.findByLabelText('Read');
  expect(listRenderedTexts()).toEqual(['Hi Bob']);
});

it('renders only the row that receives a reaction', async () => {
  const { bob, chatId, greeting } = await openChatWithTwoRows();

  await setReaction(bob.client, chatId, greeting.id, '👍');

  await expectText('👍 1');
  expect(listRenderedTexts()).toEqual(['Hi Alice']);
});
