import type { PushToken } from '@messenger/protocol';
import type { Generated, Selectable } from 'kysely';

export interface NotificationTables {
  pushTokens: { sessionId: string; type: PushToken['type']; token: string };
  /** A chat whose messages from firstSeq on have no job yet. */
  unpushedChats: { chatId: string; firstSeq: number };
  pushJobs: {
    id: Generated<string>;
    type: 'messages' | 'incomingCall' | 'missedCall' | 'chatRead' | 'gameTurn' | 'gameReminder';
    chatId: string;
    /** The range of messages. Each recipient gets the newest one that is unread for them. */
    firstSeq: number | null;
    lastSeq: number | null;
    /** null addresses every member. */
    userId: string | null;
    /** Set in a retry, which addresses only the device that failed. */
    sessionId: string | null;
    /** The last member of the previous page. */
    afterUserId: string | null;
    attemptCount: Generated<number>;
    /** While a node runs the job, the end of its lease. */
    dueAt: Date;
  };
}

export type PushJob = Selectable<NotificationTables['pushJobs']>;
