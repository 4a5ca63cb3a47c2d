import { chatEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import {
  acquireRowLock,
  createDirectChat,
  createGroup,
  getChat,
  sendMessages,
  setUpServer,
  updateReceipts,
  waitForBlockedQueries,
} from '../support';

const server = setUpServer();

async function createChatWithThreeMessages() {
  const chat = await createDirectChat(server);
  await sendMessages(chat.sender, chat.chatId, 3);
  return chat;
}

describe('receipts', () => {
  it("appear in the sender's chat snapshot", async () => {
    const { chatId, sender, recipient } = await createChatWithThreeMessages();

    await updateReceipts(recipient, { chatId, lastDeliveredSeq: 3, lastReadSeq: 1 });

    expect(await getChat(sender, chatId)).toMatchObject({ peerDeliveredSeq: 3, peerReadSeq: 1 });
  });

  it('lower unreadCount by the read messages only', async () => {
    const { chatId, recipient } = await createChatWithThreeMessages();

    await updateReceipts(recipient, { chatId, lastDeliveredSeq: 3, lastReadSeq: 1 });

    expect((await getChat(recipient, chatId)).unreadCount).toBe(2);
  });

  it('count a read message as delivered', async () => {
    const { chatId, recipient } = await createChatWithThreeMessages();

    await updateReceipts(recipient, { chatId, lastReadSeq: 2 });

    expect((await getChat(recipient, chatId)).lastDeliveredSeq).toBe(2);
  });

  it('are capped at lastSeq', async () => {
    const { chatId, recipient } = await createChatWithThreeMessages();

    await updateReceipts(recipient, { chatId, lastDeliveredSeq: 99, lastReadSeq: 99 });

    expect(await getChat(recipient, chatId)).toMatchObject({ lastDeliveredSeq: 3, lastReadSeq: 3 });
  });

  it('emit readHorizonUpdated only when a value increases', async () => {
    const { chatId, sender, recipient } = await createChatWithThreeMessages();
    const connection = await sender.connectSocket();
    const receipt = { chatId, lastDeliveredSeq: 3, lastReadSeq: 2 };

    await updateReceipts(recipient, receipt);
    await updateReceipts(recipient, receipt);

    expect(await connection.listEvents('readHorizonUpdated')).toEqual([{ ...receipt, userId: recipient.id }]);
  });

  it('take the highest values when one request repeats a chat', async () => {
    const { chatId, recipient } = await createChatWithThreeMessages();

    await updateReceipts(recipient, { chatId, lastDeliveredSeq: 3 }, { chatId, lastReadSeq: 2 });

    expect(await getChat(recipient, chatId)).toMatchObject({ lastDeliveredSeq: 3, lastReadSeq: 2 });
  });

  it('report the highest values among the other members of a group', async () => {
    const { chatId, owner, members } = await createGroup(server, 2);
    await sendMessages(owner, chatId, 3);

    await updateReceipts(owner, { chatId, lastReadSeq: 3 });
    await updateReceipts(members[0], { chatId, lastDeliveredSeq: 2 });
    await updateReceipts(members[1], { chatId, lastReadSeq: 1 });

    expect(await getChat(owner, chatId)).toMatchObject({ peerDeliveredSeq: 2, peerReadSeq: 1 });
  });

  it('do not deadlock when concurrent requests list the same chats in opposite orders', async () => {
    const { chatId, sender, recipient } = await createChatWithThreeMessages();
    const body = { type: 'group', title: 'Team', memberIds: [recipient.id] };
    const { chat: group } = await sender.callEndpoint(chatEndpoints.createChat, { body });
    await sender.sendMessage({ chatId: group.id });
    const directReceipt = { chatId, lastReadSeq: 1 };
    const groupReceipt = { chatId: group.id, lastReadSeq: 1 };
    const { releaseLock } = await acquireRowLock(server, 'memberships', { chatId, userId: recipient.id });

    const firstResponse = updateReceipts(recipient, directReceipt, groupReceipt);
    await waitForBlockedQueries(server, 1);
    const secondResponse = updateReceipts(recipient, groupReceipt, directReceipt);
    await waitForBlockedQueries(server, 2);
    await releaseLock();

    expect(await Promise.all([firstResponse, secondResponse])).toEqual([{}, {}]);
  });
});
