import type { User } from '@messenger/protocol';
import type { Observable } from 'rxjs';
import type { ClientContext } from '../../client';

export type UserById = Partial<Record<string, User>>;

/** Returns the cached profiles among userIds. Missing and stale ones are fetched in the background. */
export async function queryUsers(
  { database, usersReferenced }: ClientContext,
  userIds: string[],
): Promise<UserById> {
  const uniqueIds = [...new Set(userIds)];
  usersReferenced.next(uniqueIds);
  const users = await database.users.findByIds(uniqueIds);
  return Object.fromEntries(users.map((user) => [user.id, user]));
}

export function observeUsers(context: ClientContext, userIds: string[]): Observable<UserById> {
  return context.database.observeQuery([context.database.users], () => queryUsers(context, userIds));
}
