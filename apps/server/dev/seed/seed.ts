import type { ServerContext, ServerDependencies } from '../../src/context';
import { signUp } from '../../src/features/auth/password-auth';
import { updateAccount } from '../../src/features/users/accounts';
import { seedCalls } from './calls';
import { seedChannel } from './channel';
import { seedContacts } from './contacts';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, type DemoUser } from './demo-accounts';
import { seedDirectChats } from './direct-chats';
import { seedGroups } from './groups';
import { seedAvatars } from './media';
import { MINUTES_PER_DAY, type Seeder, withSeedServer } from './seeder';
import { seedStories } from './stories';

async function createDemoUser(context: ServerContext, name: DemoUser): Promise<string> {
  const { login, ...profile } = DEMO_ACCOUNTS[name];
  const { user } = await signUp(context, { login, password: DEMO_PASSWORD, deviceName: 'Demo phone' });
  await updateAccount(context, user.id, { ...profile, isEmailVerified: true });
  await context.database
    .insertInto('presences')
    .values({ userId: user.id, lastSeenAt: new Date() })
    .execute();
  return user.id;
}

async function createDemoData(context: ServerContext, time: Seeder['time']): Promise<void> {
  time.minutesAgo = 90 * MINUTES_PER_DAY;
  const userIds = {
    alex: await createDemoUser(context, 'alex'),
    maya: await createDemoUser(context, 'maya'),
    leo: await createDemoUser(context, 'leo'),
    irina: await createDemoUser(context, 'irina'),
    sam: await createDemoUser(context, 'sam'),
  };
  const seeder: Seeder = { context, time, userIds };

  await seedAvatars(seeder);
  await seedContacts(seeder);
  await seedDirectChats(seeder);
  await seedCalls(seeder);
  await seedGroups(seeder);
  await seedChannel(seeder);
  await seedStories(seeder);
}

/**
 * Creates the demo data through the server's own functions. A database that has a user is left unchanged, unless
 * the table incomplete_seed shows that the previous call failed or was killed.
 */
export async function seedEmptyDatabase(dependencies: ServerDependencies): Promise<void> {
  const { databasePool } = dependencies;
  const { rowCount } = await databasePool.query(
    "select from users where to_regclass('incomplete_seed') is null limit 1",
  );
  if (rowCount === 1) return;

  await databasePool.query('create table if not exists incomplete_seed (); truncate users, chats cascade');
  await withSeedServer(dependencies, createDemoData);
  await databasePool.query('drop table incomplete_seed');
}
