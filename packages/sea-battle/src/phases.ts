import { ApiError, type Ship } from '@messenger/protocol';
import { isFleetValid, SHIP_LENGTHS } from './fleet';
import {
  advanceTurn,
  assertPhase,
  eliminatePlayer,
  findPlayer,
  type GameState,
  isEliminated,
  MAX_PLAYER_COUNT,
  MIN_PLAYER_COUNT,
  type Player,
  requirePlayer,
  updatePlayer,
} from './game-state';

function createPlayer(userId: string): Player {
  return { userId, status: 'placing', ships: [] };
}

export function createLobby(playerIds: string[]): GameState {
  return {
    phase: 'lobby',
    players: playerIds.map(createPlayer),
    turnUserId: null,
    winnerId: null,
    moves: [],
  };
}

export function applyJoin(state: GameState, userId: string): GameState {
  if (findPlayer(state, userId)) return state;
  assertPhase(state, 'lobby');
  if (state.players.length === MAX_PLAYER_COUNT) {
    throw new ApiError('game_full', `the game already has ${MAX_PLAYER_COUNT} players`);
  }
  return { ...state, players: [...state.players, createPlayer(userId)] };
}

export function applyStart(state: GameState): GameState {
  if (state.phase === 'placing') return state;
  assertPhase(state, 'lobby');
  const playerCount = state.players.length;
  if (playerCount < MIN_PLAYER_COUNT) {
    throw new ApiError('too_few_players', `playerCount ${playerCount} is below ${MIN_PLAYER_COUNT}`);
  }
  return { ...state, phase: 'placing' };
}

function endPlacementIfComplete(state: GameState): GameState {
  const isComplete = state.phase === 'placing' && state.players.every(({ status }) => status !== 'placing');
  return isComplete ? advanceTurn({ ...state, phase: 'playing' }) : state;
}

/** A player's first valid fleet is final. */
export function applyFleet(state: GameState, userId: string, ships: Ship[]): GameState {
  const player = requirePlayer(state, userId);
  if (!isFleetValid(ships)) {
    throw new ApiError(
      'invalid_fleet',
      `ships must have the lengths ${SHIP_LENGTHS.join()}, be on the grid and not touch`,
    );
  }
  if (player.status !== 'placing') return state;
  assertPhase(state, 'placing');
  return endPlacementIfComplete(updatePlayer(state, userId, { status: 'ready', ships }));
}

/** In the lobby, this removes the player, who can join again. */
export function applyResignation(state: GameState, userId: string): GameState {
  if (state.phase === 'lobby') {
    if (!findPlayer(state, userId)) return state;
    return { ...state, players: state.players.filter((player) => player.userId !== userId) };
  }
  if (isEliminated(requirePlayer(state, userId))) return state;
  assertPhase(state, 'placing', 'playing');
  return endPlacementIfComplete(eliminatePlayer(state, userId, 'resigned'));
}

export function applyCancellation(state: GameState): GameState {
  if (state.phase === 'cancelled') return state;
  assertPhase(state, 'lobby', 'placing', 'playing');
  return { ...state, phase: 'cancelled', turnUserId: null };
}
