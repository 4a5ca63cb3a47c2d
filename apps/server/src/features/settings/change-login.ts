import { type Account, ApiError } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { selectUserSockets } from '../../gateway/rooms';
import { consumeUserCode } from '../auth/codes';
import { assertSessionExists } from '../auth/sessions';
import type { Identity } from '../auth/tokens';
import { serializeAccount } from '../users/accounts';
import { invalidateProfile } from '../users/profile-events';
import type { UserRow } from '../users/tables';

type LoginChanges = Partial<Pick<UserRow, 'email' | 'isEmailVerified' | 'phone'>>;

function hasLogin({ email, phone }: UserRow): boolean {
  return email !== null || phone !== null;
}

/** Removes email from an account that has never proved that it owns it. Returns the ids of the changed accounts. */
async function releaseUnverifiedEmail(transaction: Transaction, email: string): Promise<string[]> {
  const holders = await transaction
    .updateTable('users')
    .set({ email: null })
    .where((builder) => builder.and({ email, isEmailVerified: false }))
    .returning('id')
    .execute();
  return holders.map((holder) => holder.id);
}

async function updateLogins(
  context: ServerContext,
  { userId, sessionId }: Identity,
  changes: LoginChanges,
): Promise<Account> {
  const { user, holderIds } = await context.database.transaction().execute(async (transaction) => {
    const holderIds = changes.email ? await releaseUnverifiedEmail(transaction, changes.email) : [];
    const user = await transaction
      .updateTable('users')
      .set(changes)
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    // Both checks follow the update, whose row lock orders it with concurrent changes and revocations.
    await assertSessionExists(transaction, sessionId);
    if (!hasLogin(user)) throw new ApiError('last_login', `user ${userId} would have no login left`);
    return { user, holderIds };
  });
  selectUserSockets(context.gateway, [userId, ...holderIds]).emit('accountChanged');
  return serializeAccount(user);
}

export async function changePhone(
  context: ServerContext,
  identity: Identity,
  phone: string | null,
): Promise<Account> {
  const account = await updateLogins(context, identity, { phone });
  await invalidateProfile(context, identity.userId);
  return account;
}

export async function confirmEmailChange(
  context: ServerContext,
  identity: Identity,
  { email, code }: { email: string; code: string },
): Promise<Account> {
  await consumeUserCode(context, { userId: identity.userId, email, purpose: 'changeEmail' }, code);
  return updateLogins(context, identity, { email, isEmailVerified: true });
}

export function removeEmail(context: ServerContext, identity: Identity): Promise<Account> {
  return updateLogins(context, identity, { email: null, isEmailVerified: false });
}
