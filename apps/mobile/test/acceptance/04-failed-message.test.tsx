import { queryOutboxItems } from '@messenger/client';
import { screen } from '@testing-library/react-native';
import { pressButton, setUpServer, waitUntil } from '../support/app';
import { openConversation, sendFromComposer, waitForChat } from '../support/chats';

const server = setUpServer();

const MINUTE_MS = 60_000;

async function getAttemptCount(device) {
  const [item] = await queryOutboxItems(device.client.database);
  return item.failureCode ? Infinity : item.attemptCount;
}

/** The retry delay is at most one minute, so each minute has an attempt until the message fails. */
async function advanceMinutes(device, minuteCount) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    const attemptCount = await getAttemptCount(device);
    device.clock.advanceClock(MINUTE_MS);
    await waitUntil(async () =>
      expect(await getAttemptCount(device)).toBeGreaterThanOrEqual(attemptCount + 1),
    );
  }
}

it('fails a message that the server refuses for 11 minutes, then delivers it on "Send again"', async () => {
  const { alice, bob, chatId } = await openConversation(server);
  await waitForChat(bob, chatId, (chat) => chat.peerReadSeq > 0);
  alice.proxy.refuseConnections();
  await sendFromComposer('Are you there?');
  await waitUntil(async () => expect(await getAttemptCount(alice)).toBe(1));

  await advanceMinutes(alice, 9);
  expect(screen.getByLabelText('Sending')).toBeOnTheScreen();

  await advanceMinutes(alice, 2);
  expect(await screen.findByLabelText('Not sent')).toBeOnTheScreen();

  alice.proxy.acceptConnections();
  await pressButton('Send again');
  expect(await screen.findByLabelText('Delivered')).toBeOnTheScreen();
  expect(await waitForChat(bob, chatId)).toMatchObject({
    lastSeq: 2,
    lastMessage: { text: 'Are you there?' },
  });
});
