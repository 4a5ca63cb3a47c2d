import { markChatRead } from '@messenger/client';
import { screen } from '@testing-library/react-native';
import { setUpServer } from '../support/app';
import { openConversation, sendFromComposer, waitForChat } from '../support/chats';

const server = setUpServer();

it('advances the ticks as the recipient comes online, then reads', async () => {
  const { bob, chatId } = await openConversation(server);
  bob.disableNetwork();

  await sendFromComposer('Are you there?');
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();

  bob.enableNetwork();
  expect(await screen.findByLabelText('Delivered')).toBeOnTheScreen();

  await markChatRead(bob.client, chatId);
  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
});

it('gives the sender read ticks when the recipient opens the chat screen', async () => {
  const { bob, chatId } = await openConversation(server);

  const chat = await waitForChat(bob, chatId, (chat) => chat.peerReadSeq > 0);

  expect(chat.previewMessage.status).toBe('read');
});
