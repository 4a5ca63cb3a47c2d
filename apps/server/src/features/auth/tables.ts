import type { CodePurpose } from '@messenger/protocol';
import type { Generated } from 'kysely';

export interface AuthTables {
  sessions: {
    id: Generated<string>;
    userId: string;
    deviceName: string | null;
    refreshGeneration: Generated<number>;
    createdAt: Date;
    refreshedAt: Date;
  };
  emailCodes: {
    userId: string;
    purpose: CodePurpose;
    codeHash: string;
    attemptCount: number;
    expiresAt: Date;
  };
}
