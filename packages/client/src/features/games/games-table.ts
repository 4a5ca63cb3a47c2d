import { gameSchema, shipSchema } from '@messenger/protocol';
import { z } from 'zod';
import type { Table } from '../../database/table';

/** The latest game of a chat. id is the chat's id. */
const localGameSchema = z.object({
  id: z.string(),
  game: gameSchema,
  draftFleet: z.object({ gameId: z.string(), ships: z.array(shipSchema) }).optional(),
});
export type LocalGame = z.infer<typeof localGameSchema>;

export const gamesTable: Table<LocalGame> = {
  name: 'games',
  schema: localGameSchema,
  columns: [],
  getColumnValues: () => ({}),
};
