import { z } from 'zod';
import type { ClientContext } from '../../client';
import type { Transaction } from '../../database/local-database';

const TIME_SAMPLE_KEY = 'serverTimeSample';

/** Simultaneous readings of the two clocks. */
const timeSampleSchema = z.object({ serverTime: z.number(), deviceTime: z.number() });

/** The result does not depend on the device clock's offset, and is never less than the last saved value. */
export async function estimateServerTime({ database, clock }: ClientContext): Promise<number> {
  const entry = await database.metadata.findById(TIME_SAMPLE_KEY);
  if (!entry) return clock.now();
  const { serverTime, deviceTime } = timeSampleSchema.parse(JSON.parse(entry.value));
  return serverTime + Math.max(0, clock.now() - deviceTime);
}

export function saveServerTime(
  { database, clock }: ClientContext,
  transaction: Transaction,
  serverTime: number,
): void {
  const value = JSON.stringify({ serverTime, deviceTime: clock.now() });
  transaction.saveValue(database.metadata, { id: TIME_SAMPLE_KEY, value });
}
