import { createHmac, randomInt } from 'node:crypto';
import { ApiError, CODE_LENGTH, type CodePurpose } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { findUserByLogin } from '../users/accounts';
import type { UserRow } from '../users/tables';
import { buildCodeMail } from './code-mail';
import type { StoredCodePurpose } from './tables';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_CODE_ATTEMPT_COUNT = 5;

/** A code is valid only for the account, the address and the purpose for which it was sent. */
interface CodeScope {
  userId: string;
  email: string;
  purpose: StoredCodePurpose;
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code is incorrect, expired, used or out of attempts');
}

// The hash is keyed because an unkeyed hash of a 6-digit code can be reversed by enumeration.
function hashCode(context: ServerContext, email: string, code: string): string {
  return createHmac('sha256', context.config.TOKEN_SECRET).update(`code:${email}:${code}`).digest('hex');
}

/** Mails a new code, which replaces the previous one for purpose. */
export async function sendUserCode(
  context: ServerContext,
  { userId, email, purpose }: CodeScope,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const columns = {
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(context.clock.now().getTime() + CODE_LIFETIME_MS),
  };
  await context.database
    .insertInto('emailCodes')
    .values({ userId, purpose, ...columns })
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(columns))
    .execute();

  try {
    await context.mailer.sendMail(buildCodeMail(email, purpose, code));
  } catch (error) {
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the mail', { cause: error });
  }
}

/** Mails a code to the account that holds email. Does nothing for an unknown address. */
export async function sendCode(context: ServerContext, email: string, purpose: CodePurpose): Promise<void> {
  const user = await findUserByLogin(context.database, email);
  if (user) await sendUserCode(context, { userId: user.id, email, purpose });
}

/** Counts an attempt, and deletes the code if it matches. Throws invalid_code otherwise. */
export async function consumeUserCode(
  context: ServerContext,
  { userId, email, purpose }: CodeScope,
  code: string,
): Promise<void> {
  // The attempt commits before the comparison, so concurrent requests cannot exceed MAX_CODE_ATTEMPT_COUNT.
  const { numUpdatedRows } = await context.database
    .updateTable('emailCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where((builder) => builder.and({ userId, purpose }))
    .where('attemptCount', '<', MAX_CODE_ATTEMPT_COUNT)
    .where('expiresAt', '>', context.clock.now())
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw createInvalidCodeError();

  const { numDeletedRows } = await context.database
    .deleteFrom('emailCodes')
    .where((builder) => builder.and({ userId, purpose, codeHash: hashCode(context, email, code) }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw createInvalidCodeError();
}

/** Consumes a code of the account that holds email, and returns that account. */
export async function consumeCode(
  context: ServerContext,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<UserRow> {
  const user = await findUserByLogin(context.database, email);
  if (!user) throw createInvalidCodeError();
  await consumeUserCode(context, { userId: user.id, email, purpose }, code);
  return user;
}
