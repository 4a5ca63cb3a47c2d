import type { GameRecord } from '@messenger/sea-battle';

interface GameRow extends GameRecord {
  /** null once the current turn's reminder is queued, and while nobody has the turn. */
  reminderDueAt: Date | null;
}

export interface GameTables {
  games: GameRow;
}
