import type { AddressBookEntry } from '@messenger/client';
import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

export interface AddressBook {
  /** Asks for the permission if it is undecided. Returns null if it is denied. */
  readEntries: () => Promise<AddressBookEntry[] | null>;
}

export const nativeAddressBook: AddressBook = {
  async readEntries() {
    if (!(await requestPermissionsAsync()).granted) return null;
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
    return contacts.map(({ fullName, phones }) => ({
      name: fullName ?? '',
      phones: phones.flatMap((phone) => phone.number ?? []),
    }));
  },
};
