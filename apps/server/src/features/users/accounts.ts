import { type Account, isEmailLogin } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { getUserRoom } from '../../gateway/rooms';
import { assertOwnPhoto } from '../media/attachments';
import { invalidateProfile } from './profile-events';
import type { UserRow } from './tables';

export function serializeAccount(user: UserRow): Account {
  return {
    id: user.id,
    displayName: user.displayName,
    username: user.username,
    avatarKey: user.avatarKey ?? undefined,
    phone: user.phone ?? undefined,
    email: user.email,
    isEmailVerified: user.isEmailVerified,
    hasPassword: user.passwordHash !== null,
    phoneVisible: user.phoneVisible,
    lastSeenVisible: user.lastSeenVisible,
    notifiesDirectChats: user.notifiesDirectChats,
    notifiesGroups: user.notifiesGroups,
    notifiesChannels: user.notifiesChannels,
    notifiesGames: user.notifiesGames,
    showsPreviews: user.showsPreviews,
    storyAudience: user.storyAudience,
  };
}

export function getUserRow(database: Database, userId: string): Promise<UserRow> {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

export function findUserByLogin(database: Database, login: string): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where(isEmailLogin(login) ? 'email' : 'phone', '=', login)
    .executeTakeFirst();
}

export async function updateAccount(
  context: ServerContext,
  userId: string,
  changes: Partial<UserRow>,
): Promise<Account> {
  if (Object.keys(changes).length > 0) {
    await context.database.transaction().execute(async (transaction) => {
      if (changes.avatarKey) await assertOwnPhoto(transaction, userId, changes.avatarKey);
      await transaction.updateTable('users').set(changes).where('id', '=', userId).execute();
    });
    context.gateway.to(getUserRoom(userId)).emit('accountChanged');
    await invalidateProfile(context, userId);
  }
  return serializeAccount(await getUserRow(context.database, userId));
}
