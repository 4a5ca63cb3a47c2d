import type { ChatType, Role } from '@messenger/protocol';
import type { Generated } from 'kysely';

export interface ChatTables {
  chats: {
    id: string;
    type: ChatType;
    title: string | null;
    createdBy: string;
    lastSeq: Generated<number>;
    version: Generated<number>;
    createdAt: Date;
  };
  memberships: {
    chatId: string;
    userId: string;
    role: Role;
    lastDeliveredSeq: Generated<number>;
    lastReadSeq: Generated<number>;
    joinedAt: Date;
  };
}
