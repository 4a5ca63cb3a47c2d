import { extractSearchWords, type User, userSchema } from '@messenger/protocol';
import { buildSearchColumn } from '../../database/search-column';
import type { Table } from '../../database/table';

/** The profiles of contacts, chat partners and the senders of cached messages. */
export const usersTable: Table<User> = {
  name: 'users',
  schema: userSchema,
  columns: [
    { name: 'is_contact', type: 'boolean' },
    { name: 'has_phone', type: 'boolean' },
    { name: 'sort_name', type: 'string' },
    { name: 'search_text', type: 'string' },
  ],
  // The index includes search_text, so a search reads only the rows that match.
  indexColumns: ['is_contact', 'sort_name', 'search_text'],
  getColumnValues: ({ contactName, displayName, username, phone }) => ({
    is_contact: contactName !== undefined,
    has_phone: phone !== undefined,
    sort_name: extractSearchWords(contactName ?? displayName).join(' '),
    search_text: buildSearchColumn(contactName, displayName, username, phone),
  }),
};
