import type { CodePurpose } from '@messenger/protocol';
import type { Generated } from 'kysely';

/** changeEmail is not a CodePurpose, because its request requires a session and the password. */
export type StoredCodePurpose = CodePurpose | 'changeEmail';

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
    purpose: StoredCodePurpose;
    codeHash: string;
    attemptCount: number;
    expiresAt: Date;
  };
}
