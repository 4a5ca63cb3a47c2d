import { firstValueFrom } from 'rxjs';
import { expect, it } from 'vitest';
import {
  addMembers,
  deleteChat,
  leaveChat,
  observeChatList,
  observeDiscardedMessages,
  sendText,
  updateChatInfo,
  updateChatSettings,
} from '../../src';
import { expectChat, getChat } from '../support/device-state';
import { runPeriodicSync } from '../support/faults';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, createGroup, expectEmptyOutbox, removeMember } from '../support/test-chats';

const server = await setUpServer();

async function createGroupWithMember() {
  const { sender: owner, recipient: member } = await createDirectChat(server);
  return { owner, member, groupId: await createGroup(owner, [member]) };
}

it('shows a new title to the members', async () => {
  const { owner, member, groupId } = await createGroupWithMember();

  await updateChatInfo(owner.client, groupId, { title: 'New title' });

  await expectChat(member, groupId, { title: 'New title' });
});

it("removes a deleted group from the members' devices", async () => {
  const { owner, member, groupId } = await createGroupWithMember();

  await deleteChat(owner.client, groupId);

  await expect.poll(() => getChat(member, groupId)).toBeNull();
});

it('lists a group that was pinned offline before a newer one', async () => {
  const { owner, groupId } = await createGroupWithMember();
  const newerGroupId = await createGroup(owner, []);
  owner.disableNetwork();

  await updateChatSettings(owner.client, groupId, { isPinned: true });

  const { chats } = await firstValueFrom(observeChatList(owner.client, 10));
  expect(chats.map(({ id }) => id)).toEqual([groupId, newerGroupId]);
});

it('resets the settings of a member who was removed and added again while offline', async () => {
  const { owner, member, groupId } = await createGroupWithMember();
  await updateChatSettings(member.client, groupId, { isMuted: true });
  await expectEmptyOutbox(member);
  member.disableNetwork();
  await removeMember(owner, groupId, member);
  await addMembers(owner.client, groupId, [member.account.id]);

  member.enableNetwork();

  await expectChat(member, groupId, { settings: { isMuted: false } });
});

it('keeps a group to which the user is added before the response to leaving arrives', async () => {
  const { owner, member, groupId } = await createGroupWithMember();
  const heldResponse = member.proxy.holdNextPacket('response', /^DELETE/);
  const leaveRequest = leaveChat(member.client, groupId);
  const { releasePacket } = await heldResponse;
  await addMembers(owner.client, groupId, [member.account.id]);
  await runPeriodicSync(member);

  releasePacket();
  await leaveRequest;

  await expectChat(member, groupId, { memberCount: 2 });
});

it.each([
  { isHidden: false, expectedMessage: { chatTitle: 'Group', text: 'unsent' } },
  { isHidden: true, expectedMessage: { chatTitle: null, text: null } },
])(
  "reports a removed member's unsent message after a restart when isHidden is $isHidden",
  async ({ isHidden, expectedMessage }) => {
    const { owner, member, groupId } = await createGroupWithMember();
    await updateChatSettings(member.client, groupId, { isHidden });
    await expectEmptyOutbox(member);
    member.disableNetwork();
    await sendText(member.client, groupId, 'unsent');
    await removeMember(owner, groupId, member);
    member.enableNetwork();
    await expect.poll(() => getChat(member, groupId)).toBeNull();

    await member.restartClient();

    expect(await firstValueFrom(observeDiscardedMessages(member.client))).toEqual([expectedMessage]);
  },
);
