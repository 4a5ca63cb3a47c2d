import { messageEndpoints, receiptEndpoints } from '@messenger/protocol';
import { buildSendRequest, getChat } from '../../support';
import { ADMINS, MEMBERS, MEMBERS_PER_CHAT } from '../policies';

export const messageRows = [
  { eventName: 'sendMessage', policy: MEMBERS, buildRequest: ({ chatId }) => buildSendRequest({ chatId }) },
  { eventName: 'typing', policy: MEMBERS, buildRequest: ({ chatId }) => ({ chatId }) },
  {
    endpoint: messageEndpoints.listMessages,
    policy: MEMBERS,
    buildRequest: ({ chatId }) => ({ params: { chatId } }),
  },
  {
    endpoint: messageEndpoints.deleteMessage,
    variant: "another member's message",
    policy: ADMINS,
    async buildRequest({ chatId, otherMember }) {
      const message = await otherMember.sendMessage({ chatId });
      return { params: { chatId, messageId: message.id } };
    },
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
    hasEffect: async (_responseBody, { chatId, owner }) => (await getChat(owner, chatId)).peerReadSeq > 0,
  },
];
