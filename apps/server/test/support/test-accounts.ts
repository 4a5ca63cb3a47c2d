import type { ServerContext } from '../../src/context';
import { hashPassword } from '../../src/features/auth/passwords';
import { createSession } from '../../src/features/auth/sessions';
import type { UserRow } from '../../src/features/users/tables';

export const TEST_PASSWORD = 'correct horse battery';

// Argon2id is slow by design, so all test accounts share one hash.
let passwordHash: Promise<string> | undefined;

/** Inserts a user whose password is TEST_PASSWORD, and returns a session of that user. */
export async function insertAccount(context: ServerContext, columns: Partial<UserRow>, deviceName?: string) {
  passwordHash ??= hashPassword(TEST_PASSWORD);
  const row = await context.database
    .insertInto('users')
    .values({ passwordHash: await passwordHash, createdAt: context.clock.now(), ...columns })
    .returningAll()
    .executeTakeFirstOrThrow();
  return createSession(context, row, deviceName);
}
