import { ApiError, type Board, type Move, type Shot } from '@messenger/protocol';
import { getDamage } from './damage';
import {
  advanceTurn,
  assertPhase,
  eliminatePlayer,
  findPlayer,
  type GameState,
  isEliminated,
  type Player,
  requirePlayer,
} from './game-state';
import { ALL_CELLS, listShipCells } from './grid';

export function isCellMarked(board: Pick<Board, 'hitCells' | 'emptyCells'>, cell: number): boolean {
  return board.hitCells.includes(cell) || board.emptyCells.includes(cell);
}

function isAlreadyApplied(
  state: GameState,
  shooterId: string,
  { moveNumber, targetId, cell }: Shot,
): boolean {
  const move = state.moves[moveNumber - 1];
  return move?.shooterId === shooterId && move.targetId === targetId && move.cell === cell;
}

function assertTurn(state: GameState, shooterId: string, moveNumber: number): void {
  requirePlayer(state, shooterId);
  assertPhase(state, 'playing');
  if (state.turnUserId !== shooterId) {
    throw new ApiError('not_your_turn', `turnUserId is ${state.turnUserId}, not ${shooterId}`);
  }
  const expectedNumber = state.moves.length + 1;
  if (moveNumber !== expectedNumber) {
    throw new ApiError('wrong_move_number', `moveNumber is ${moveNumber}: expected ${expectedNumber}`);
  }
}

function requireTarget(state: GameState, shooterId: string, { targetId, cell }: Shot): Player {
  const target = findPlayer(state, targetId);
  if (!target) throw new ApiError('target_not_found', `targetId ${targetId} is not a player of the game`);
  if (targetId === shooterId) throw new ApiError('target_is_self', `targetId ${targetId} is the shooter`);
  if (isEliminated(target)) {
    throw new ApiError('target_eliminated', `targetId ${targetId} has status ${target.status}`);
  }
  if (!ALL_CELLS.includes(cell)) {
    throw new ApiError('cell_off_grid', `cell ${cell} is out of range: cellCount is ${ALL_CELLS.length}`);
  }
  if (isCellMarked(getDamage(target, state.moves), cell)) {
    throw new ApiError('cell_already_marked', `cell ${cell} of targetId ${targetId} is already marked`);
  }
  return target;
}

export function applyShot(state: GameState, shooterId: string, shot: Shot): GameState {
  if (isAlreadyApplied(state, shooterId, shot)) return state;
  assertTurn(state, shooterId, shot.moveNumber);
  const target = requireTarget(state, shooterId, shot);

  const { hitCells, sunkShips } = getDamage(target, [...state.moves, shot]);
  const appendMove = (result: Move['result']): GameState => ({
    ...state,
    moves: [...state.moves, { ...shot, shooterId, result }],
  });
  if (!hitCells.includes(shot.cell)) return advanceTurn(appendMove('miss'));
  if (!sunkShips.flatMap(listShipCells).includes(shot.cell)) return appendMove('hit');
  if (sunkShips.length < target.ships.length) return appendMove('sunk');
  return eliminatePlayer(appendMove('sunk'), target.userId, 'sunk');
}
