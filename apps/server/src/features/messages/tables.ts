import type { Message, MessageKind } from '@messenger/protocol';
import type { Generated, GeneratedAlways } from 'kysely';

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
export type MessageDetails = Omit<Message, keyof MessageColumns | 'ownReaction'>;

export interface MessageTables {
  messages: MessageColumns & {
    details: MessageDetails;
    searchWords: string | null;
    isDeleted: GeneratedAlways<boolean>;
  };
  messageUserStates: {
    messageId: string;
    userId: string;
    reaction: string | null;
    isDeleted: Generated<boolean>;
  };
}
