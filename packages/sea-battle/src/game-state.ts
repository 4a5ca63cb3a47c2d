import { ApiError, type Board, type GamePhase, type Move, type Ship } from '@messenger/protocol';

export const MIN_PLAYER_COUNT = 2;
export const MAX_PLAYER_COUNT = 4;

export interface Player {
  userId: string;
  status: Board['status'];
  ships: Ship[];
}

/**
 * The complete state, with every fleet. A rule returns a new state, returns the same object for a request
 * that was already applied, or throws an ApiError.
 */
export interface GameState {
  phase: GamePhase;
  /** In turn order. */
  players: Player[];
  turnUserId: string | null;
  winnerId: string | null;
  moves: Move[];
}

export function isGameOpen({ phase }: { phase: GamePhase }): boolean {
  return phase !== 'finished' && phase !== 'cancelled';
}

export function isEliminated({ status }: Pick<Player, 'status'>): boolean {
  return status === 'sunk' || status === 'resigned';
}

export function findPlayer(state: GameState, userId: string): Player | undefined {
  return state.players.find((player) => player.userId === userId);
}

export function requirePlayer(state: GameState, userId: string): Player {
  const player = findPlayer(state, userId);
  if (!player) throw new ApiError('not_a_player', `user ${userId} is not a player of the game`);
  return player;
}

export function assertPhase({ phase }: GameState, ...expectedPhases: GamePhase[]): void {
  if (!expectedPhases.includes(phase)) {
    throw new ApiError('wrong_game_phase', `phase is ${phase}: expected ${expectedPhases.join(' or ')}`);
  }
}

export function updatePlayer(state: GameState, userId: string, changes: Partial<Player>): GameState {
  const players = state.players.map((player) =>
    player.userId === userId ? { ...player, ...changes } : player,
  );
  return { ...state, players };
}

/** Gives the turn to the next remaining player, or to the first one if nobody has it. */
export function advanceTurn(state: GameState): GameState {
  const { players, turnUserId } = state;
  const nextIndex = players.findIndex((player) => player.userId === turnUserId) + 1;
  const nextPlayer = [...players.slice(nextIndex), ...players].find((player) => !isEliminated(player));
  return { ...state, turnUserId: nextPlayer?.userId ?? null };
}

/** Finishes the game if only one player remains. */
export function eliminatePlayer(state: GameState, userId: string, status: 'sunk' | 'resigned'): GameState {
  const nextState = updatePlayer(state, userId, { status });
  const [firstPlayer, secondPlayer] = nextState.players.filter((player) => !isEliminated(player));
  if (firstPlayer && !secondPlayer) {
    return { ...nextState, phase: 'finished', turnUserId: null, winnerId: firstPlayer.userId };
  }
  return state.turnUserId === userId ? advanceTurn(nextState) : nextState;
}
