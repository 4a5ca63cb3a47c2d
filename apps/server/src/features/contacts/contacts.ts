import {
  ApiError,
  CONTACT_PAGE_SIZE,
  MAX_CONTACT_COUNT,
  type User,
  type UserPage,
} from '@messenger/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { invalidateRelationship } from '../users/profile-events';
import { buildUserJson, getUser } from '../users/profiles';
import { listUserPage } from '../users/user-pages';
import { canBeFoundByPhone } from '../users/visibility';

export function listContacts(database: Database, ownerId: string, cursor?: string): Promise<UserPage> {
  const idQuery = database.selectFrom('contacts').select('userId as id').where('ownerId', '=', ownerId);
  return listUserPage(database, ownerId, idQuery, { cursor, limit: CONTACT_PAGE_SIZE });
}

export function getContactsDigest(database: Database, ownerId: string): Promise<{ digest: string }> {
  return database
    .selectFrom('contacts')
    .innerJoin('users', 'users.id', 'contacts.userId')
    .select(
      sql<string>`md5(concat(${ownerId}::text, jsonb_agg(${buildUserJson(ownerId)} order by users.id)))`.as(
        'digest',
      ),
    )
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
}

export async function saveContact(
  context: ServerContext,
  ownerId: string,
  userId: string,
  name: string,
): Promise<User> {
  const { database } = context;
  if (userId === ownerId) throw new ApiError('validation_failed', 'userId must name another user');
  const user = await getUser(database, ownerId, userId);
  if (user.isDeleted) throw new ApiError('user_not_found', `user ${userId} is deleted`);

  const { contactCount } = await database
    .selectFrom('contacts')
    .select(sql<number>`count(*)::integer`.as('contactCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (!user.contactName && contactCount >= MAX_CONTACT_COUNT) {
    throw new ApiError(
      'too_many_contacts',
      `user ${ownerId} has reached the limit of ${MAX_CONTACT_COUNT} contacts`,
    );
  }

  await database
    .insertInto('contacts')
    .values({ ownerId, userId, name })
    .onConflict((conflict) => conflict.columns(['ownerId', 'userId']).doUpdateSet({ name }))
    .execute();
  invalidateRelationship(context, ownerId, userId);
  return { ...user, contactName: name };
}

export async function removeContact(context: ServerContext, ownerId: string, userId: string): Promise<User> {
  const { numDeletedRows } = await context.database
    .deleteFrom('contacts')
    .where((builder) => builder.and({ ownerId, userId }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0n) invalidateRelationship(context, ownerId, userId);
  return getUser(context.database, ownerId, userId);
}

export async function matchPhoneNumbers(
  database: Database,
  viewerId: string,
  phones: string[],
): Promise<{ phoneIndex: number; user: User }[]> {
  const rows = await database
    .selectFrom('users')
    .select(['phone', buildUserJson(viewerId).as('user')])
    .where('phone', 'in', phones)
    .where('id', '!=', viewerId)
    .where(canBeFoundByPhone(viewerId))
    .execute();
  return rows.map(({ phone, user }) => ({ phoneIndex: phones.findIndex((value) => value === phone), user }));
}
