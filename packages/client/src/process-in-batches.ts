/** Empties pendingIds, which can grow meanwhile. The ids of a batch that fails are put back. */
export async function processInBatches(
  pendingIds: Set<string>,
  batchSize: number,
  processBatch: (ids: string[]) => Promise<void>,
): Promise<void> {
  while (pendingIds.size > 0) {
    const ids = [...pendingIds].slice(0, batchSize);
    ids.forEach((id) => pendingIds.delete(id));
    try {
      await processBatch(ids);
    } catch (error) {
      ids.forEach((id) => pendingIds.add(id));
      throw error;
    }
  }
}
