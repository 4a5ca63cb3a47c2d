import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  createChannel,
  createGroup,
  createTestUser,
  getChat,
  sendMessages,
  setUpServer,
  updateReceipts,
} from '../support';

const server = setUpServer();

/** Returns the peer receipts that a device of user derives from its events alone. */
async function derivePeerReceipts(user, connection) {
  const events = (await connection.listEvents('readHorizonUpdated')).filter(
    (event) => event.userId !== user.id,
  );
  return {
    peerDeliveredSeq: Math.max(0, ...events.map((event) => event.lastDeliveredSeq)),
    peerReadSeq: Math.max(0, ...events.map((event) => event.lastReadSeq)),
  };
}

describe('receipts in a group', () => {
  it('give each member the same ticks by events as by a fetch', async () => {
    const receiptArbitrary = fc.record({
      userIndex: fc.nat(3),
      lastDeliveredSeq: fc.nat(5),
      lastReadSeq: fc.nat(5),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(receiptArbitrary, { minLength: 4, maxLength: 10 }), async (receipts) => {
        const { chatId, owner, members } = await createGroup(server, 2);
        const newMember = await createTestUser(server);
        await owner.sendMessage({ chatId });
        await addMember(owner, chatId, newMember);
        await sendMessages(owner, chatId, 2);
        const users = [owner, ...members, newMember];
        const connections = await Promise.all(users.map((user) => user.connectSocket()));

        for (const { userIndex, ...receipt } of receipts) {
          await updateReceipts(users[userIndex], { chatId, ...receipt });
        }

        for (const [index, user] of users.entries()) {
          expect(await getChat(user, chatId)).toMatchObject(
            await derivePeerReceipts(user, connections[index]),
          );
        }
      }),
      { numRuns: 8 },
    );
  });

  it("reach only the reader's devices after two members have read the message", async () => {
    const { chatId, owner, members } = await createGroup(server, 3);
    const receipt = { chatId, lastReadSeq: (await owner.sendMessage({ chatId })).seq };
    await updateReceipts(members[0], receipt);
    await updateReceipts(members[1], receipt);
    const [ownerConnection, readerConnection] = await Promise.all([
      owner.connectSocket(),
      members[2].connectSocket(),
    ]);

    await updateReceipts(members[2], receipt);

    expect(await ownerConnection.listEvents('readHorizonUpdated')).toEqual([]);
    expect(await readerConnection.listEvents('readHorizonUpdated')).toMatchObject([receipt]);
  });

  it("do not mark earlier messages as read on a new member's first delivery", async () => {
    const { chatId, owner } = await createGroup(server);
    const newMember = await createTestUser(server);
    await owner.sendMessage({ chatId });
    const { chat } = await addMember(owner, chatId, newMember);
    const connection = await owner.connectSocket();

    await updateReceipts(newMember, { chatId, lastDeliveredSeq: chat.lastSeq });

    expect(await derivePeerReceipts(owner, connection)).toEqual({
      peerDeliveredSeq: chat.lastSeq,
      peerReadSeq: 0,
    });
  });
});

describe('receipts in a channel', () => {
  it('are hidden from the owner', async () => {
    const { chatId, owner, member } = await createChannel(server);
    const { seq } = await owner.sendMessage({ chatId });
    const connection = await owner.connectSocket();

    await updateReceipts(member, { chatId, lastReadSeq: seq });

    expect(await connection.listEvents('readHorizonUpdated')).toEqual([]);
    expect(await getChat(owner, chatId)).toMatchObject({ peerDeliveredSeq: 0, peerReadSeq: 0 });
  });
});
