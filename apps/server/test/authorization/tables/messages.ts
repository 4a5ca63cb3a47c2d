import { messageEndpoints, receiptEndpoints } from '@messenger/protocol';
import { buildSendRequest } from '../../support';
import { ADMINS, MEMBERS, MEMBERS_EXCEPT_SUBSCRIBERS, MEMBERS_PER_CHAT, OWNER } from '../policies';

async function createMessageParams({ chatId, owner }) {
  return { chatId, messageId: (await owner.sendMessage({ chatId })).id };
}

/** Stores a message whose sender is the actor, also if the actor can no longer post. */
async function createOwnMessageParams(fixture) {
  const { server, actor, owner } = fixture;
  const params = await createMessageParams(fixture);
  await server.context.database
    .updateTable('messages')
    .set({ senderId: actor.id ?? owner.id })
    .where('id', '=', params.messageId)
    .execute();
  return params;
}

export const messageRows = [
  {
    eventName: 'sendMessage',
    policy: MEMBERS_EXCEPT_SUBSCRIBERS,
    buildRequest: ({ chatId }) => buildSendRequest({ chatId }),
  },
  { eventName: 'typing', policy: MEMBERS_EXCEPT_SUBSCRIBERS, buildRequest: ({ chatId }) => ({ chatId }) },
  {
    endpoint: messageEndpoints.listMessages,
    policy: MEMBERS,
    buildRequest: ({ chatId }) => ({ params: { chatId } }),
  },
  {
    endpoint: messageEndpoints.deleteMessage,
    variant: "another member's message",
    policy: ADMINS,
    buildRequest: async (fixture) => ({ params: await createMessageParams(fixture) }),
  },
  {
    endpoint: messageEndpoints.deleteMessage,
    variant: 'an own message',
    policy: MEMBERS_EXCEPT_SUBSCRIBERS,
    buildRequest: async (fixture) => ({ params: await createOwnMessageParams(fixture) }),
  },
  {
    endpoint: messageEndpoints.deleteMessage,
    variant: 'scope self',
    policy: MEMBERS_EXCEPT_SUBSCRIBERS,
    buildRequest: async (fixture) => ({
      params: await createMessageParams(fixture),
      querystring: { scope: 'self' },
    }),
  },
  {
    endpoint: messageEndpoints.editMessage,
    variant: "the owner's message",
    policy: OWNER,
    buildRequest: async (fixture) => ({
      params: await createMessageParams(fixture),
      body: { text: 'Edited' },
    }),
  },
  {
    endpoint: messageEndpoints.editMessage,
    variant: 'an own message',
    policy: MEMBERS_EXCEPT_SUBSCRIBERS,
    buildRequest: async (fixture) => ({
      params: await createOwnMessageParams(fixture),
      body: { text: 'Edited' },
    }),
  },
  {
    endpoint: messageEndpoints.setReaction,
    policy: MEMBERS,
    buildRequest: async (fixture) => ({ params: await createMessageParams(fixture), body: { emoji: '👍' } }),
  },
  {
    endpoint: messageEndpoints.searchMessages,
    variant: 'one chat',
    policy: MEMBERS,
    buildRequest: ({ chatId }) => ({ querystring: { query: 'hello', chatId } }),
  },
  {
    endpoint: messageEndpoints.searchMessages,
    variant: 'all chats',
    policy: MEMBERS_PER_CHAT,
    async buildRequest({ chatId, owner }) {
      const { text } = await owner.sendMessage({ chatId });
      return { querystring: { query: text } };
    },
    hasEffect: ({ messages }) => messages.length > 0,
  },
  {
    endpoint: messageEndpoints.syncMessages,
    policy: MEMBERS_PER_CHAT,
    buildRequest: ({ chatId }) => ({ body: { cursors: [{ chatId, afterVersion: 0 }] } }),
    hasEffect: ({ changes }) => changes.length > 0,
  },
  {
    endpoint: receiptEndpoints.updateReceipts,
    policy: MEMBERS_PER_CHAT,
    async buildRequest({ chatId, owner }) {
      const { seq } = await owner.sendMessage({ chatId });
      return { body: { receipts: [{ chatId, lastDeliveredSeq: seq, lastReadSeq: seq }] } };
    },
    hasEffect: (_responseBody, { server, chatId }) =>
      server.context.database
        .selectFrom('memberships')
        .select('userId')
        .where('chatId', '=', chatId)
        .where('lastReadSeq', '>', 0)
        .executeTakeFirst(),
  },
];
