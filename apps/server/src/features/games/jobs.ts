import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../periodic-jobs';
import { enqueueGamePush } from '../notifications/enqueue-push';

const MAX_REMINDERS_PER_RUN = 200;

async function enqueueDueReminders({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await database.transaction().execute(async (transaction) => {
    const { rows } = await sql<{ chatId: string; turnUserId: string }>`
      update games set reminder_due_at = null
      where id in (
        select id from games where reminder_due_at <= ${now}
        limit ${MAX_REMINDERS_PER_RUN} for update skip locked
      )
      returning chat_id, state ->> 'turnUserId' as turn_user_id
    `.execute(transaction);
    for (const { chatId, turnUserId } of rows) {
      await enqueueGamePush({ transaction, chatId, now }, turnUserId, 'gameReminder');
    }
  });
}

export const gameJobs: PeriodicJob[] = [{ intervalMs: 30_000, runJob: enqueueDueReminders }];
