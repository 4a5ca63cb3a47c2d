import { createHmac, randomInt } from 'node:crypto';
import { ApiError, CODE_LENGTH, type CodePurpose } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { findUserByLogin } from '../users/accounts';
import type { UserRow } from '../users/tables';
import { buildCodeMail } from './code-mail';

export const CODE_LIFETIME_MS = 10 * 60_000;
export const MAX_CODE_ATTEMPT_COUNT = 5;

// The hash is keyed because an unkeyed hash of a 6-digit code can be reversed by enumeration.
function hashCode(context: ServerContext, email: string, code: string): string {
  return createHmac('sha256', context.config.TOKEN_SECRET).update(`code:${email}:${code}`).digest('hex');
}

/** Mails a new code, which replaces the previous one for purpose. Does nothing for an unknown address. */
export async function sendCode(context: ServerContext, email: string, purpose: CodePurpose): Promise<void> {
  const user = await findUserByLogin(context.database, email);
  if (!user) return;

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const columns = {
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(context.clock.now().getTime() + CODE_LIFETIME_MS),
  };
  await context.database
    .insertInto('emailCodes')
    .values({ userId: user.id, purpose, ...columns })
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(columns))
    .execute();

  try {
    await context.mailer.sendMail(buildCodeMail(email, purpose, code));
  } catch (error) {
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the mail', { cause: error });
  }
}

/** Counts an attempt, and deletes the code if it matches. Returns the user who owns email. */
export async function consumeCode(
  context: ServerContext,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<UserRow> {
  const invalidCodeError = new ApiError(
    'invalid_code',
    'code is incorrect, expired, used or out of attempts',
  );
  const user = await findUserByLogin(context.database, email);
  if (!user) throw invalidCodeError;

  // The attempt commits before the comparison, so concurrent requests cannot exceed MAX_CODE_ATTEMPT_COUNT.
  const { numUpdatedRows } = await context.database
    .updateTable('emailCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where((builder) => builder.and({ userId: user.id, purpose }))
    .where('attemptCount', '<', MAX_CODE_ATTEMPT_COUNT)
    .where('expiresAt', '>', context.clock.now())
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw invalidCodeError;

  const { numDeletedRows } = await context.database
    .deleteFrom('emailCodes')
    .where((builder) => builder.and({ userId: user.id, purpose, codeHash: hashCode(context, email, code) }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw invalidCodeError;
  return user;
}
