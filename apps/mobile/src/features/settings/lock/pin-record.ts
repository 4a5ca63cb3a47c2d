import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

// Hermes has no JIT compiler, and no usable count resists enumerating a million PINs. The protection
// against that is the encryption of the key-value store.
const PBKDF2_ITERATION_COUNT = 1000;

export const pinRecordSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  length: z.int(),
  failedAttemptCount: z.int(),
  allowsBiometrics: z.boolean(),
});
export type PinRecord = z.infer<typeof pinRecordSchema>;

export async function hashPin(pin: string, salt: string): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: PBKDF2_ITERATION_COUNT }));
}
