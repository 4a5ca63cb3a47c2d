import { expect, it } from 'vitest';
import { setPinnedMessage, updateAccount } from '../../src';
import { expectChat, findMessageId, loadTimeline } from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import { createGroup, sendTexts } from '../support/test-chats';
import { createSignedInDevice } from '../support/test-device';

const server = await setUpServer();

async function receiveGroupMessage() {
  const [owner, member] = await Promise.all([
    createSignedInDevice(server, 'Maya'),
    createSignedInDevice(server),
  ]);
  const groupId = await createGroup(owner, [member]);
  await sendTexts(owner, groupId, ['hello']);
  const expectedMessage = { text: 'hello', userById: { [owner.account.id]: { displayName: 'Maya' } } };
  return { owner, member, groupId, expectedMessage };
}

it("attaches the sender's profile to a group message", async () => {
  const { member, groupId, expectedMessage } = await receiveGroupMessage();

  await expect
    .poll(async () => (await loadTimeline(member, groupId)).messages.at(-1))
    .toMatchObject(expectedMessage);
});

it("attaches the sender's profile to the pinned message", async () => {
  const { owner, member, groupId, expectedMessage } = await receiveGroupMessage();

  await setPinnedMessage(owner.client, groupId, await findMessageId(owner, groupId, 'hello'));

  await expectChat(member, groupId, { pinnedMessageView: expectedMessage });
});

it('fetches the name of a sender who changed it while the device was offline', async () => {
  const { owner, member } = await receiveGroupMessage();
  const findSender = () => member.client.database.users.findById(owner.account.id);
  await expect.poll(findSender).toMatchObject({ displayName: 'Maya' });
  member.disableNetwork();
  await updateAccount(owner.client, { displayName: 'Maya Lee' });

  member.enableNetwork();

  await expect.poll(findSender).toMatchObject({ displayName: 'Maya Lee' });
});
