import { insertChat } from '../../../../bench/support/bulk-load';
import { generateInviteCode } from '../../src/features/chats/invites';
import { connectSocket, createHttpClient, createTestUser, removeMember, setMemberRole } from '../support';

/** Each function turns a new chat into `{ actor }`, and can replace other fields of the fixture, such as chatId. */
const actorFactories = {
  anonymous(server) {
    async function emitEvent(eventName, payload) {
      try {
        return await (await connectSocket(server, undefined)).emitEvent(eventName, payload);
      } catch (handshakeError) {
        return handshakeError.data;
      }
    }
    return { actor: { ...createHttpClient(server), emitEvent } };
  },

  async nonMember(server) {
    return { actor: await createTestUser(server) };
  },

  async removedMember(_server, { chatId, owner, member }) {
    // This opens the actor's socket before the removal.
    await member.emitEvent('typing', { chatId });
    await removeMember(owner, chatId, member);
    return { actor: member };
  },

  subscriber(_server, { member }) {
    return { actor: member };
  },

  member(_server, { member }) {
    return { actor: member };
  },

  async admin(_server, { chatId, owner, member }) {
    await setMemberRole(owner, chatId, member, { isAdmin: true });
    return { actor: member };
  },
};

export const ACTOR_NAMES = Object.keys(actorFactories);

/** Returns the argument of a row's buildRequest. Neither owner nor otherMember is the actor. */
export async function createFixture(server, actorName) {
  const [owner, member, otherMember] = await Promise.all([0, 1, 2].map(() => createTestUser(server)));
  // There is one fixture for each row and actor, so the chat is inserted instead of being created through the API.
  const chatId = await insertChat(server, {
    type: actorName === 'subscriber' ? 'channel' : 'group',
    ownerId: owner.id,
    memberIds: [member.id, otherMember.id],
  });
  await server.context.database
    .updateTable('chats')
    .set({ inviteCode: generateInviteCode() })
    .where('id', '=', chatId)
    .execute();
  return {
    server,
    chatId,
    owner,
    otherMember,
    ...(await actorFactories[actorName](server, { chatId, owner, member })),
  };
}
