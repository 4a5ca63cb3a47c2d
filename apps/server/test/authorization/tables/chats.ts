import { chatEndpoints } from '@messenger/protocol';
import { ADMINS, MEMBERS, MEMBERS_PER_CHAT, OWNER, SIGNED_IN_USERS } from '../policies';

export const chatRows = [
  {
    endpoint: chatEndpoints.createChat,
    policy: SIGNED_IN_USERS,
    buildRequest: ({ owner }) => ({ body: { type: 'direct', memberIds: [owner.id] } }),
  },
  {
    endpoint: chatEndpoints.listChats,
    policy: MEMBERS_PER_CHAT,
    hasEffect: ({ chats }) => chats.length > 0,
  },
  {
    endpoint: chatEndpoints.getChat,
    policy: MEMBERS,
    buildRequest: ({ chatId }) => ({ params: { chatId } }),
  },
  {
    endpoint: chatEndpoints.updateChat,
    policy: ADMINS,
    buildRequest: ({ chatId }) => ({ params: { chatId }, body: { title: 'Renamed' } }),
  },
  {
    endpoint: chatEndpoints.deleteChat,
    policy: OWNER,
    buildRequest: ({ chatId }) => ({ params: { chatId } }),
  },
  {
    endpoint: chatEndpoints.updateChatSettings,
    policy: MEMBERS,
    buildRequest: ({ chatId }) => ({ params: { chatId }, body: { isMuted: true } }),
  },
  {
    endpoint: chatEndpoints.setPinnedMessage,
    policy: ADMINS,
    async buildRequest({ chatId, owner }) {
      const message = await owner.sendMessage({ chatId });
      return { params: { chatId }, body: { messageId: message.id } };
    },
  },
];
