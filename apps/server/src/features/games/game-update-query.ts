import type { GameRecord } from '@messenger/sea-battle';

export const REMINDER_DELAY_MS = 24 * 3600_000;

const UPDATE_GAME_SQL = `
  with updated as (
    update games
    set state = $3, version = version + 1, reminder_due_at = case when $4 then $5 else reminder_due_at end
    where id = $1 and version = $2
    returning chat_id
  ),
  queued_push as (
    insert into push_jobs (type, chat_id, user_id, due_at)
    select 'gameTurn', chat_id, $6::uuid, $7 from updated where $4 and $6::uuid is not null
  )
  select chat_id from updated`;

/**
 * Returns one statement that replaces previousGame with game, and queues the push and reminder of a new turn.
 * It changes nothing and returns no row unless the stored version is still that of previousGame.
 */
export function buildGameUpdateQuery(
  previousGame: GameRecord,
  { id, state }: GameRecord,
  now: Date,
): { name: string; text: string; values: unknown[] } {
  const isTurnChanged = state.turnUserId !== previousGame.state.turnUserId;
  const reminderDueAt = state.turnUserId ? new Date(now.getTime() + REMINDER_DELAY_MS) : null;
  return {
    name: 'update_game',
    text: UPDATE_GAME_SQL,
    values: [id, previousGame.version, state, isTurnChanged, reminderDueAt, state.turnUserId, now],
  };
}
