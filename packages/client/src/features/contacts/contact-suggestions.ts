import {
  contactEndpoints,
  displayNameSchema,
  MAX_PHONE_MATCH_COUNT,
  parsePhoneNumber,
  type User,
} from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { processInBatches } from '../../process-in-batches';

export interface AddressBookEntry {
  name: string;
  phones: string[];
}

export interface ContactSuggestion {
  /** The name in the address book, if it is a valid contact name. */
  name?: string;
  user: User;
}

function getSortName({ name, user }: ContactSuggestion): string {
  return name ?? user.displayName;
}

/**
 * Returns the users who claim a number in entries, in order of name. Only numbers are sent.
 * They are unverified, so nothing is saved.
 */
export async function findContactSuggestions(
  { api }: ClientContext,
  entries: AddressBookEntry[],
  regionCode?: string,
): Promise<ContactSuggestion[]> {
  const nameByPhone = new Map<string, string>();
  for (const { name, phones } of entries) {
    for (const phone of phones.flatMap((input) => parsePhoneNumber(input, regionCode) ?? [])) {
      nameByPhone.set(phone, name);
    }
  }

  const suggestions: ContactSuggestion[] = [];
  await processInBatches(new Set(nameByPhone.keys()), MAX_PHONE_MATCH_COUNT, async (phones) => {
    const { matches } = await api.sendRequest(contactEndpoints.matchPhoneNumbers, { body: { phones } });
    const names = phones.map((phone) => nameByPhone.get(phone));
    for (const { phoneIndex, user } of matches) {
      suggestions.push({ name: displayNameSchema.safeParse(names[phoneIndex]).data, user });
    }
  });
  const collator = new Intl.Collator();
  return suggestions
    .filter(({ user }) => user.contactName === undefined)
    .sort((first, second) => collator.compare(getSortName(first), getSortName(second)));
}
