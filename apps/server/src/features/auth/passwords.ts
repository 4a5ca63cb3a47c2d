import { argon2id, hash, verify } from 'argon2';

// The minimum Argon2id parameters that OWASP recommends: 19 MiB, 2 iterations, 1 lane.
const ARGON2_OPTIONS = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

export function hashPassword(password: string): Promise<string> {
  return hash(password, ARGON2_OPTIONS);
}

/** Takes the same time without a passwordHash, so that the response time does not reveal an unknown login. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
