import type { Board, Game, GameSummary } from '@messenger/protocol';
import { getDamage } from './damage';
import type { GameState, Player } from './game-state';

/** Bounds the size of the event that each shot sends to every member. */
const MAX_RECENT_MOVE_COUNT = 20;

export interface GameRecord extends Pick<Game, 'id' | 'chatId' | 'version'> {
  state: GameState;
}

function hasPrivateView({ phase }: GameState, { status }: Player): boolean {
  return status === 'ready' && phase !== 'finished';
}

/** Returns the players who see their own hidden fleet. Everyone else has the spectators' view. */
export function listPrivateViewerIds(state: GameState): string[] {
  return state.players.filter((player) => hasPrivateView(state, player)).map((player) => player.userId);
}

function buildBoard(state: GameState, player: Player, viewerId: string | null): Board {
  const { hitCells, emptyCells, sunkShips } = getDamage(player, state.moves);
  const isFleetVisible =
    state.phase === 'finished' || (player.userId === viewerId && hasPrivateView(state, player));
  return {
    userId: player.userId,
    status: player.status,
    ships: isFleetVisible ? player.ships : sunkShips,
    remainingShipCount: player.ships.length - sunkShips.length,
    hitCells,
    emptyCells,
  };
}

/** Returns what viewerId may see. null stands for any spectator. Boards leave the server only in this form. */
export function buildGameView({ id, chatId, version, state }: GameRecord, viewerId: string | null): Game {
  return {
    id,
    chatId,
    version,
    phase: state.phase,
    boards: state.players.map((player) => buildBoard(state, player, viewerId)),
    turnUserId: state.turnUserId,
    winnerId: state.winnerId,
    moveCount: state.moves.length,
    recentMoves: state.moves.slice(-MAX_RECENT_MOVE_COUNT).reverse(),
  };
}

export function summarizeGame({ phase, boards, winnerId }: Game): GameSummary {
  return { phase, playerIds: boards.map((board) => board.userId), winnerId: winnerId ?? undefined };
}
