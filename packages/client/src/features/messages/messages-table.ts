import { type Message, messageSchema } from '@messenger/protocol';
import type { Table } from '../../database/table';

/** Any subset of the server's messages, tombstones included. A missing seq is a message that is not cached. */
export const messagesTable: Table<Message> = {
  name: 'messages',
  schema: messageSchema,
  columns: [
    { name: 'chat_id', type: 'string' },
    { name: 'seq', type: 'number' },
    { name: 'kind', type: 'string' },
    { name: 'is_deleted', type: 'boolean' },
  ],
  indexColumns: ['chat_id', 'seq'],
  getColumnValues: (message) => ({
    chat_id: message.chatId,
    seq: message.seq,
    kind: message.kind,
    is_deleted: message.isDeleted ?? false,
  }),
};
