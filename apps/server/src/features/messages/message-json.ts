import type { Message } from '@messenger/protocol';
import { sql } from 'kysely';

/** The SQL expression that converts a row of `messages` to a Message. */
export const MESSAGE_JSON_SQL = `
  jsonb_build_object(
    'id', messages.id, 'clientId', messages.client_id, 'chatId', messages.chat_id,
    'senderId', messages.sender_id, 'seq', messages.seq, 'version', messages.version,
    'kind', messages.kind, 'text', messages.text, 'createdAt', to_epoch_ms(messages.created_at)
  ) || messages.details`;

export const messageJson = sql.raw<Message>(MESSAGE_JSON_SQL);
