import type { Message, MessageKind } from '@messenger/protocol';
import type { GeneratedAlways } from 'kysely';

interface MessageColumns {
  id: string;
  chatId: string;
  seq: number;
  version: number;
  senderId: string;
  clientId: string;
  kind: MessageKind;
  text: string | null;
  createdAt: Date;
}

/** The optional fields of a Message. They are stored together as JSON, in their API format. */
export type MessageDetails = Omit<Message, keyof MessageColumns>;

export interface MessageTables {
  messages: MessageColumns & { details: MessageDetails; isDeleted: GeneratedAlways<boolean> };
}
