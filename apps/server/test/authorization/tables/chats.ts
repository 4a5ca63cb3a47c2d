import { chatEndpoints } from '@messenger/protocol';
import { ADMINS, MEMBERS, MEMBERS_PER_CHAT, SIGNED_IN_USERS } from '../policies';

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
    endpoint: chatEndpoints.removeMember,
    policy: ADMINS,
    buildRequest: ({ chatId, otherMember }) => ({ params: { chatId, userId: otherMember.id } }),
  },
  {
    endpoint: chatEndpoints.removeMember,
    variant: 'the owner',
    policy: { ...ADMINS, admin: 'permission_denied' },
    buildRequest: ({ chatId, owner }) => ({ params: { chatId, userId: owner.id } }),
  },
];
