import { STORY_LIFETIME_MS } from '@messenger/protocol';
import { beforeAll, expect, it } from 'vitest';
import { DEMO_ACCOUNTS } from '../../dev/seed/demo-accounts';
import { reseedExpiredStories } from '../../dev/seed/stories';
import { setUpServer } from '../support';

const server = setUpServer();

function listLiveStories() {
  const { database, clock } = server.context;
  return database
    .selectFrom('stories')
    .select('id')
    .where('expiresAt', '>', clock.now())
    .orderBy('id')
    .execute();
}

beforeAll(async () => {
  const users = Object.values(DEMO_ACCOUNTS).map(({ login }) => ({ email: login, createdAt: new Date() }));
  await server.context.database.insertInto('users').values(users).execute();
  await reseedExpiredStories(server.context);
});

it('posts no demo story while one is live', async () => {
  const expectedStories = await listLiveStories();

  await reseedExpiredStories(server.context);

  expect(await listLiveStories()).toEqual(expectedStories);
});

it('posts the demo stories again after their expiry', async () => {
  server.advanceClock(STORY_LIFETIME_MS);

  await reseedExpiredStories(server.context);

  expect(await listLiveStories()).toHaveLength(6);
});
