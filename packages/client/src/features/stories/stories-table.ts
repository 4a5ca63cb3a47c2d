import { type Story, storySchema } from '@messenger/protocol';
import type { Table } from '../../database/table';

export const storiesTable: Table<Story> = {
  name: 'stories',
  schema: storySchema,
  columns: [{ name: 'author_id', type: 'string', isIndexed: true }],
  getColumnValues: (story) => ({ author_id: story.authorId }),
};
