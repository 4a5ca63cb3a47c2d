import { userEndpoints } from '@messenger/protocol';
import { SIGNED_IN_USERS } from '../policies';

export const userRows = [
  { endpoint: userEndpoints.getAccount, policy: SIGNED_IN_USERS },
  {
    endpoint: userEndpoints.updateAccount,
    policy: SIGNED_IN_USERS,
    buildRequest: () => ({ body: { displayName: 'Ada' } }),
  },
  {
    endpoint: userEndpoints.getUser,
    policy: SIGNED_IN_USERS,
    buildRequest: ({ owner }) => ({ params: { userId: owner.id } }),
  },
  {
    endpoint: userEndpoints.listUsers,
    policy: SIGNED_IN_USERS,
    buildRequest: ({ owner }) => ({ body: { userIds: [owner.id] } }),
  },
  {
    endpoint: userEndpoints.searchUsers,
    policy: SIGNED_IN_USERS,
    buildRequest: () => ({ querystring: { query: 'ada' } }),
  },
];
