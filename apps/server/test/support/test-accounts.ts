import { hash } from 'argon2';
import type { ServerContext } from '../../src/context';
import { issueTokens } from '../../src/features/auth/tokens';
import { serializeAccount } from '../../src/features/users/accounts';
import type { UserRow } from '../../src/features/users/tables';

export const TEST_PASSWORD = 'correct horse battery';

// Argon2id is slow by design, so all test accounts share one hash, whose low costs also apply to its verification.
let passwordHash: Promise<string> | undefined;

/** Inserts a user whose password is TEST_PASSWORD, and returns a session of that user, without a sign-in's checks. */
export async function insertAccount(context: ServerContext, columns: Partial<UserRow>, deviceName?: string) {
  passwordHash ??= hash(TEST_PASSWORD, { memoryCost: 1024, timeCost: 1, parallelism: 1 });
  const now = context.clock.now();
  const user = await context.database
    .insertInto('users')
    .values({ passwordHash: await passwordHash, createdAt: now, ...columns })
    .returningAll()
    .executeTakeFirstOrThrow();
  const session = await context.database
    .insertInto('sessions')
    .values({ userId: user.id, deviceName, createdAt: now, refreshedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const tokens = await issueTokens(context, { userId: user.id, sessionId: session.id, generation: 0 });
  return { ...tokens, user: serializeAccount(user) };
}
