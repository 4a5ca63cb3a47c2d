import { markChatRead } from '@messenger/client';
import { createSecondDevice } from '@messenger/client/test/support/test-device';
import { HISTORY_PAGE_SIZE } from '@messenger/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  enterText,
  expectNoText,
  expectText,
  findButton,
  launchApp,
  pressButton,
  setUpServer,
  waitUntil,
} from '../support/app';
import {
  createConversation,
  insertMessages,
  openConversation,
  sendFromDevice,
  waitForChat,
} from '../support/chats';
import { buildScrollEvent, ROW_HEIGHT } from '../support/native-layout';

const server = setUpServer();

/** Opens a read chat on a new device, where the newest message quotes "Hi Alice" across 120 other messages. */
async function openLongConversation() {
  const { alice, bob, chatId, greeting } = await createConversation(server);
  await insertMessages(server, alice, chatId, 120);
  await sendFromDevice(alice, chatId, 'Late reply', { replyTo: greeting });
  await markChatRead(alice.client, chatId);
  await waitForChat(bob, chatId, (chat) => chat.peerReadSeq > 0);
  const device = await createSecondDevice(server, alice);
  await launchApp(device);
  await pressButton('Bob');
  await expectText('message 120');
  return { device, bob, chatId };
}

function scrollToFirstPageStart() {
  let scrollView = screen.getByText('Late reply');
  while (!scrollView.props.onScroll) scrollView = scrollView.parent;
  const event = buildScrollEvent(0, HISTORY_PAGE_SIZE * ROW_HEIGHT);
  // The drag cancels the list's own scroll to its initial position.
  fireEvent(scrollView, 'scrollBeginDrag', event);
  fireEvent.scroll(scrollView, event);
}

async function searchChat(query) {
  fireEvent.press(await screen.findByHintText('Show details'));
  await pressButton('Search messages');
  await enterText('Search', query);
}

describe('drafts', () => {
  it('appear in the chat list', async () => {
    await openConversation(server);

    await enterText('Message', 'See you at');
    await pressButton('Back');

    await expectText('Draft: See you at');
  });

  it('return to the composer after a restart', async () => {
    const { alice, chatId } = await openConversation(server);
    await enterText('Message', 'See you at');
    await waitForChat(alice, chatId, (chat) => chat.draft !== '');

    await launchApp(alice);
    await pressButton('Bob');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('See you at');
  });

  it('of a second screen of the same chat reach the first one', async () => {
    const { chatId } = await openConversation(server);
    await enterText('Message', 'See you');
    act(() => router.push(`/chats/${chatId}?seq=1`));
    await enterText('Message', 'See you at');

    await pressButton('Back');

    expect(await screen.findByDisplayValue('See you at')).toBeOnTheScreen();
  });
});

describe('unread messages', () => {
  it('follow the divider', async () => {
    const { alice, bob, chatId } = await createConversation(server);
    await markChatRead(alice.client, chatId);
    await sendFromDevice(bob, chatId, 'News');
    await launchApp(alice);

    await pressButton('News');

    await expectText('Unread messages');
    const divider = screen.getByText('Unread messages');
    expect(screen.getAllByText(/^(Hi Alice|Unread messages|News)$/).indexOf(divider)).toBe(1);
  });

  it.each([70, 600])('open at the first one when %i have to be fetched', async (messageCount) => {
    const { alice, bob, chatId } = await createConversation(server);
    await insertMessages(server, bob, chatId, messageCount);
    await launchApp(await createSecondDevice(server, alice));

    await pressButton('Bob');

    await expectText('message 1');
    await expectText('Unread messages');
  });

  it('stay unread until the app returns to the foreground', async () => {
    const { alice, bob, chatId } = await openConversation(server);
    await waitForChat(alice, chatId, (chat) => chat.unreadCount === 0);
    act(() => alice.isForeground.next(false));

    await sendFromDevice(bob, chatId, 'News');
    await expectText('News');
    expect((await waitForChat(alice, chatId)).unreadCount).toBe(1);

    alice.isForeground.next(true);
    await waitUntil(async () => expect((await waitForChat(alice, chatId)).unreadCount).toBe(0));
  });

  it('stay unread while another screen covers the chat', async () => {
    const { alice, bob, chatId } = await openConversation(server);
    await waitForChat(alice, chatId, (chat) => chat.unreadCount === 0);
    await pressButton('Bob');
    await expectText('Add to contacts');

    await sendFromDevice(bob, chatId, 'News');

    await screen.findAllByText('News', { includeHiddenElements: true });
    expect((await waitForChat(alice, chatId)).unreadCount).toBe(1);
  });
});

it('shows that the peer is typing until the message arrives', async () => {
  const { bob, chatId } = await openConversation(server);
  await expectText('online');

  bob.client.typing.reportTyping(chatId);
  await expectText('typing…');

  await sendFromDevice(bob, chatId, 'Done');
  await expectNoText('typing…');
});

describe('a long history', () => {
  it('fetches the previous page when the user scrolls to the start', async () => {
    await openLongConversation();

    scrollToFirstPageStart();

    await expectText('message 71');
  });

  it('counts a message that arrives while the end is out of view', async () => {
    const { bob, chatId } = await openLongConversation();
    scrollToFirstPageStart();
    await findButton('Go to the newest message');

    await sendFromDevice(bob, chatId, 'News');

    await expectText('1');
  });

  it('jumps to a quoted message that is not loaded', async () => {
    await openLongConversation();

    await pressButton('Hi Alice');

    await expectText('message 1');
    await expectNoText('Late reply');
  });

  it('returns to the newest message from a jump that cannot load', async () => {
    const { device } = await openLongConversation();
    device.disableNetwork();
    await pressButton('Hi Alice');
    await expectNoText('Late reply');

    await pressButton('Go to the newest message');

    await expectText('Late reply');
  });

  it('opens a search result among its neighbors', async () => {
    await openLongConversation();
    await searchChat('alice');

    await pressButton('Hi Alice');

    await expectText('message 1');
  });
});

it('names the sender in a search result', async () => {
  const { alice, chatId } = await openConversation(server);
  await sendFromDevice(alice, chatId, 'See you at noon');

  await searchChat('noon');

  const result = await findButton('See you at noon');
  await waitUntil(() => expect(result).toHaveTextContent(/Alice/));
});
