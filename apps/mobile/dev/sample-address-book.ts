import { DEMO_ACCOUNTS } from '@messenger/server/dev/seed/demo-accounts';
import type { AddressBook } from '../src/platform/address-book';

/** A browser has no address book. This one holds the demo accounts. */
export const sampleAddressBook: AddressBook = {
  readEntries: () =>
    Promise.resolve(
      Object.values(DEMO_ACCOUNTS).map(({ displayName, phone }) => ({ name: displayName, phones: [phone] })),
    ),
};
