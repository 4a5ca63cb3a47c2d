import { describe, expect, it } from 'vitest';
import {
  createGroup,
  deleteMessage,
  editMessage,
  getChat,
  removeMember,
  setReaction,
  setUpServer,
  syncChat,
  updateChatSettings,
} from '../support';

const server = setUpServer();

/** Creates a message with a reply, and gives each member a different own state for the two. */
async function createGroupWithMemberStates() {
  const group = await createGroup(server, 5);
  const { chatId, owner, members } = group;
  const message = await owner.sendMessage({ chatId });
  const reply = await owner.sendMessage({ chatId, replyToId: message.id });
  await setReaction(members[0], message, '👍');
  await setReaction(members[1], message, '🔥');
  await setReaction(members[1], reply, '🔥');
  await setReaction(members[2], reply, '🔥');
  await deleteMessage(members[2], message, 'self');
  await setReaction(members[3], message, '👍');
  await updateChatSettings(members[3], chatId, { clearedSeq: message.seq });
  await updateChatSettings(members[4], chatId, { clearedSeq: reply.seq });
  return { ...group, message, reply };
}

describe('message events', () => {
  it.each([
    ['an edit', 'messageUpdated', ({ owner, message }) => editMessage(owner, message, 'Edited')],
    ['a reaction', 'messageUpdated', ({ owner, message }) => setReaction(owner, message, '👍')],
    ['a removed reaction', 'messageUpdated', ({ member, message }) => setReaction(member, message, null)],
    ['a deletion for everyone', 'messageUpdated', ({ owner, message }) => deleteMessage(owner, message)],
    [
      'a deletion for oneself',
      'messageUpdated',
      ({ owner, message }) => deleteMessage(owner, message, 'self'),
    ],
    [
      'a reply',
      'messageAdded',
      ({ chatId, owner, message }) => owner.sendMessage({ chatId, replyToId: message.id }),
    ],
  ])('equal what each member fetches after %s', async (_title, eventName, applyChange) => {
    const group = await createGroupWithMemberStates();
    const users = [group.owner, ...group.members];
    const { version } = await getChat(group.owner, group.chatId);
    const connections = await Promise.all(users.map((user) => user.connectSocket()));

    await applyChange(group);

    for (const [index, user] of users.entries()) {
      const { messages } = await syncChat(user, group.chatId, version);
      expect(messages).not.toEqual([]);
      expect(await connections[index].listEvents(eventName)).toEqual(
        messages.map((message) => ({ message })),
      );
    }
  });

  it('do not reach a removed member who had reacted', async () => {
    const { chatId, owner, member } = await createGroup(server);
    const message = await setReaction(member, await owner.sendMessage({ chatId }), '👍');
    const connection = await member.connectSocket();
    await removeMember(owner, chatId, member);

    await editMessage(owner, message, 'Edited');

    expect(await connection.listEvents('messageUpdated')).toEqual([]);
  });
});
