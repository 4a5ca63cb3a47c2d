import { ApiError } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../periodic-jobs';
import { leaveChat } from '../chats/manage-members';

const DELETION_BATCH_SIZE = 100;

async function leaveGroupsAndChannels(context: ServerContext, userId: string): Promise<void> {
  const chats = await context.database
    .selectFrom('memberships')
    .innerJoin('chats', 'chats.id', 'memberships.chatId')
    .select('chats.id')
    .where('userId', '=', userId)
    .where('type', '!=', 'direct')
    .execute();
  for (const chat of chats) {
    try {
      await leaveChat(context, userId, chat.id);
    } catch (error) {
      const isAlreadyRemoved = error instanceof ApiError && error.code === 'not_a_member';
      if (!isAlreadyRemoved) throw error;
    }
  }
}

/** Leaving is idempotent, so the rows need no claim, and a run that is interrupted is repeated. */
async function completeAccountDeletions(context: ServerContext): Promise<void> {
  const { database } = context;
  const deletions = await database
    .selectFrom('accountDeletions')
    .select('userId')
    .limit(DELETION_BATCH_SIZE)
    .execute();
  for (const { userId } of deletions) {
    await leaveGroupsAndChannels(context, userId);
    await database.deleteFrom('accountDeletions').where('userId', '=', userId).execute();
  }
}

export const settingsJobs: PeriodicJob[] = [{ intervalMs: 2000, runJob: completeAccountDeletions }];
