import { getStoryId } from '@messenger/protocol';
import { postStory } from '../../src/features/stories/post-story';
import { viewStory } from '../../src/features/stories/story-views';
import type { DemoUser } from './demo-accounts';
import { drawLandscape, type LandscapeName } from './landscapes';
import { seedUpload } from './media';
import type { Seeder } from './seeder';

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
    for (const viewer of likedBy) await viewStory(context, userIds[viewer], storyId, true);
  }
}
