import { z } from 'zod';
import { counterSchema, idSchema } from './primitives';

const gamePhaseSchema = z.enum(['lobby', 'placing', 'playing', 'finished', 'cancelled']);
export type GamePhase = z.infer<typeof gamePhaseSchema>;

// The rules check the ranges of cells and ships, so that each violation has its own error code.
const cellSchema = z.int().describe('row * 10 + column, both from 0.');

/** row and column locate the ship's top left cell. */
export const shipSchema = z.object({
  row: z.int(),
  column: z.int(),
  length: z.int(),
  isVertical: z.boolean(),
});
export type Ship = z.infer<typeof shipSchema>;

export const shotSchema = z.object({
  moveNumber: z.int().positive().describe("The game's moveCount plus 1. Each number is used once."),
  targetId: idSchema,
  cell: cellSchema,
});
export type Shot = z.infer<typeof shotSchema>;

const moveSchema = shotSchema.extend({ shooterId: idSchema, result: z.enum(['miss', 'hit', 'sunk']) });
export type Move = z.infer<typeof moveSchema>;

const boardSchema = z.object({
  userId: idSchema,
  status: z.enum(['placing', 'ready', 'sunk', 'resigned']),
  ships: z
    .array(shipSchema)
    .describe('Only the sunk ships, except for an owner who still plays and in a finished game.'),
  remainingShipCount: counterSchema,
  hitCells: z.array(cellSchema),
  emptyCells: z.array(cellSchema).describe('The misses, and the cells around sunk ships.'),
});
export type Board = z.infer<typeof boardSchema>;

/** A game as one user may see it. */
export const gameSchema = z
  .object({
    id: idSchema.describe("Also the id of the game's message."),
    chatId: idSchema,
    version: counterSchema.describe('Incremented by every change. It continues across the games of a chat.'),
    phase: gamePhaseSchema,
    boards: z.array(boardSchema).describe('One per player, in turn order.'),
    turnUserId: idSchema.nullable(),
    winnerId: idSchema.nullable(),
    moveCount: counterSchema,
    recentMoves: z.array(moveSchema).describe('Newest first.'),
  })
  .meta({ id: 'Game' });
export type Game = z.infer<typeof gameSchema>;

/** The content of a message of kind `game`. */
export const gameSummarySchema = z.object({
  phase: gamePhaseSchema,
  playerIds: z.array(idSchema),
  winnerId: idSchema.optional(),
});
export type GameSummary = z.infer<typeof gameSummarySchema>;
