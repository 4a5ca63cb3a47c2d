import type { ReportTarget } from '../reports/report-targets';
import { deleteStory } from './delete-stories';
import { getVisibleStory } from './visibility';

export const storyTarget: ReportTarget = {
  async getSnapshot({ database, clock }, reporterId, storyId) {
    const { authorId, mediaKey } = await getVisibleStory(database, reporterId, storyId, clock.now());
    return { authorId, content: { attachmentKeys: [mediaKey] } };
  },

  removeContent: deleteStory,
};
