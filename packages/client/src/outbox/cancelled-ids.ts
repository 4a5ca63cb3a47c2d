import type { LocalDatabase, Transaction } from '../database/local-database';

/** The metadata key of a list of cancelled outbox item ids. */
type CancelledIdsKey = 'cancelledMessageIds' | 'cancelledStoryIds';

const MAX_CANCELLED_ID_COUNT = 100;

export async function queryCancelledIds(database: LocalDatabase, key: CancelledIdsKey): Promise<string[]> {
  const entry = await database.metadata.findById(key);
  return entry?.value ? entry.value.split(',') : [];
}

/** Replaces the list at key with the last MAX_CANCELLED_ID_COUNT of itemIds. */
export function stageCancelledIds(
  database: LocalDatabase,
  transaction: Transaction,
  key: CancelledIdsKey,
  itemIds: string[],
): void {
  const value = itemIds.slice(-MAX_CANCELLED_ID_COUNT).join(',');
  transaction.saveValue(database.metadata, { id: key, value });
}
