import type { Database } from '../../database/connection';

/** Returns the sections that stories add to the data export of userId. */
export async function exportStoryData(database: Database, userId: string): Promise<Record<string, object[]>> {
  return {
    stories: await database.selectFrom('stories').selectAll().where('authorId', '=', userId).execute(),
    storyViews: await database.selectFrom('storyViews').selectAll().where('viewerId', '=', userId).execute(),
    storyMutes: await database
      .selectFrom('storyMutes')
      .select('authorId')
      .where('userId', '=', userId)
      .execute(),
  };
}
