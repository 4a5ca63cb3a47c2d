import type { ServerContext } from '../../context';
import { getUser } from '../users/profiles';
import { invalidateStories } from './story-events';

export async function setStoriesMuted(
  { database, gateway }: ServerContext,
  userId: string,
  authorId: string,
  isMuted: boolean,
): Promise<void> {
  await getUser(database, userId, authorId);
  if (isMuted) {
    await database
      .insertInto('storyMutes')
      .values({ userId, authorId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await database
      .deleteFrom('storyMutes')
      .where((builder) => builder.and({ userId, authorId }))
      .execute();
  }
  invalidateStories(gateway, authorId, [userId]);
}
