import { z } from 'zod';

const countSchema = z.coerce.number().int().positive();

/** The environment variables that size a run. docs/reliability.md describes each one. */
export const settings = z
  .object({
    FAULT_SEED: z.coerce.number().int().default(1),
    FAULT_COUNT: countSchema.default(14),
    FAULT_MESSAGE_COUNT: countSchema.default(1400),
    FAULT_CONNECTION_COUNT: countSchema.default(500),
  })
  .parse(process.env);

/** The timeout exceeds the longest retry delay plus the interval of the periodic sync. */
export const RECOVERY_WAIT_OPTIONS = { timeout: 180_000, interval: 250 };
