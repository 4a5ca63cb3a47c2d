import type { CallSignal, CallState } from '@messenger/protocol';

export interface CallRow {
  /** The id of the call's message. */
  id: string;
  chatId: string;
  callerId: string;
  calleeId: string;
  callerSessionId: string;
  /** The session that answered. */
  calleeSessionId: string | null;
  state: CallState;
  version: number;
  offer: CallSignal | null;
  answer: CallSignal | null;
  startedAt: Date;
  answeredAt: Date | null;
  heartbeatAt: Date;
  endedAt: Date | null;
}

export interface CallTables {
  calls: CallRow;
}
