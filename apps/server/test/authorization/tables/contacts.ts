import { contactEndpoints } from '@messenger/protocol';
import { SIGNED_IN_USERS } from '../policies';

export const contactRows = [
  { endpoint: contactEndpoints.listContacts, policy: SIGNED_IN_USERS },
  { endpoint: contactEndpoints.getContactsDigest, policy: SIGNED_IN_USERS },
  {
    endpoint: contactEndpoints.saveContact,
    policy: SIGNED_IN_USERS,
    buildRequest: ({ owner }) => ({ params: { userId: owner.id }, body: { name: 'Ada' } }),
  },
  {
    endpoint: contactEndpoints.removeContact,
    policy: SIGNED_IN_USERS,
    buildRequest: ({ owner }) => ({ params: { userId: owner.id } }),
  },
  {
    endpoint: contactEndpoints.matchPhoneNumbers,
    policy: SIGNED_IN_USERS,
    buildRequest: () => ({ body: { phones: ['+12025550100'] } }),
  },
];
