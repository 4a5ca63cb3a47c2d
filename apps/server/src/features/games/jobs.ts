import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../periodic-jobs';

const MAX_REMINDERS_PER_RUN = 200;

async function enqueueDueReminders({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await sql`
    with reminded as (
      update games set reminder_due_at = null
      where id in (
        select id from games where reminder_due_at <= ${now}
        limit ${MAX_REMINDERS_PER_RUN} for update skip locked
      )
      returning chat_id, (state ->> 'turnUserId')::uuid as turn_user_id
    )
    insert into push_jobs (type, chat_id, user_id, due_at)
    select 'gameReminder', chat_id, turn_user_id, ${now} from reminded
  `.execute(database);
}

export const gameJobs: PeriodicJob[] = [{ intervalMs: 30_000, runJob: enqueueDueReminders }];
