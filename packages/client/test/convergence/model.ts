import type { DeletionScope } from '@messenger/protocol';
import type { TestDevice } from '../support/test-device';

/** What the users did, independent of what any device or the server stores. */
export interface Model {
  sentMessages: { chatId: string; text: string; device: TestDevice }[];
  deletions: { text: string; userId: string; scope: DeletionScope }[];
  /** The members who left or cleared a chat. Timing decides which of their actions took effect. */
  resetMemberKeys: Set<string>;
  devicesWithPacketLoss: Set<TestDevice>;
  /** Each function ends one packet loss. */
  faultRemovers: (() => void)[];
}

export function createModel(): Model {
  return {
    sentMessages: [],
    deletions: [],
    resetMemberKeys: new Set(),
    devicesWithPacketLoss: new Set(),
    faultRemovers: [],
  };
}

export function getMemberKey(chatId: string, device: TestDevice) {
  return `${chatId} ${device.account.id}`;
}

/** Removes the suffix that an edit adds. */
export function getOriginalText(text: string | null) {
  return String(text).replace(/, edit \d+$/, '');
}

export function isDeletedForUser(model: Model, text: string, userId: string) {
  return model.deletions.some(
    (deletion) => deletion.text === text && (deletion.scope === 'everyone' || deletion.userId === userId),
  );
}
