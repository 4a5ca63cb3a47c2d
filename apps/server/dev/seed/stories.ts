import { ApiError, getStoryId } from '@messenger/protocol';
import type { ServerDependencies } from '../../src/context';
import { postStory } from '../../src/features/stories/post-story';
import { viewStory } from '../../src/features/stories/story-views';
import { DEMO_ACCOUNTS, type DemoUser } from './demo-accounts';
import { drawLandscape, type LandscapeName } from './landscapes';
import { seedUpload } from './media';
import { type Seeder, withSeedServer } from './seeder';

const STORIES: { author: DemoUser; landscapeName: LandscapeName; minutesAgo: number; likedBy: DemoUser[] }[] =
  [
    { author: 'sam', landscapeName: 'desert', minutesAgo: 300, likedBy: ['alex', 'maya'] },
    { author: 'irina', landscapeName: 'sunset', minutesAgo: 240, likedBy: [] },
    { author: 'maya', landscapeName: 'day', minutesAgo: 200, likedBy: ['alex', 'leo'] },
    { author: 'leo', landscapeName: 'day', minutesAgo: 150, likedBy: [] },
    { author: 'maya', landscapeName: 'sunset', minutesAgo: 125, likedBy: ['sam'] },
    { author: 'maya', landscapeName: 'desert', minutesAgo: 40, likedBy: [] },
  ];

export async function seedStories(seeder: Seeder): Promise<void> {
  const { context, time, userIds } = seeder;
  for (const { author, landscapeName, minutesAgo, likedBy } of STORIES) {
    time.minutesAgo = minutesAgo;
    const mediaKey = await seedUpload(seeder, author, await drawLandscape(landscapeName, 900, 1600));
    await postStory(context, userIds[author], { mediaKey, audience: { type: 'contacts', userIds: [] } });
    const storyId = getStoryId(userIds[author], mediaKey);
    for (const viewer of likedBy) {
      await viewStory(context, userIds[viewer], storyId, true).catch((error: unknown) => {
        // In a used database, the author can have blocked viewer or removed that contact.
        if (!(error instanceof ApiError && error.code === 'story_not_found')) throw error;
      });
    }
  }
}

async function findDemoUserIds({ databasePool }: ServerDependencies): Promise<Seeder['userIds'] | undefined> {
  const { rows } = await databasePool.query<{ id: string; email: string }>(
    'select id, email from users where email = any ($1)',
    [Object.values(DEMO_ACCOUNTS).map(({ login }) => login)],
  );
  const names: DemoUser[] = ['alex', 'maya', 'leo', 'irina', 'sam'];
  const [alex, maya, leo, irina, sam] = names.map(
    (name) => rows.find(({ email }) => email === DEMO_ACCOUNTS[name].login)?.id,
  );
  return alex && maya && leo && irina && sam ? { alex, maya, leo, irina, sam } : undefined;
}

/** Posts the demo stories again if none of their authors has a live story. Requires all demo accounts. */
export async function reseedExpiredStories(dependencies: ServerDependencies): Promise<void> {
  const userIds = await findDemoUserIds(dependencies);
  if (!userIds) return;
  const { rowCount } = await dependencies.databasePool.query(
    'select from stories where author_id = any ($1) and expires_at > $2 limit 1',
    [STORIES.map(({ author }) => userIds[author]), dependencies.clock.now()],
  );
  if (rowCount === 1) return;

  await withSeedServer(dependencies, (context, time) => seedStories({ context, time, userIds }));
}
