import { describe, expect, it } from 'vitest';
import {
  applyCancellation,
  applyFleet,
  applyJoin,
  applyResignation,
  applyShot,
  applyStart,
  buildGameView,
  clampShip,
  createLobby,
  listConflictingIndexes,
} from '../src';
import { FIRST_EMPTY_CELL, FLEET, FLEET_CELLS, SINGLE_SHIP_CELL } from './support/sample-fleet';

const placingState = applyStart(createLobby(['a', 'b', 'c']));
const playingState = placeFleets(['a', 'b', 'c']);

function placeFleets(userIds) {
  return userIds.reduce((state, userId) => applyFleet(state, userId, FLEET), placingState);
}

function fireShots(initialState, targetId, cells) {
  return cells.reduce(
    (state, cell) =>
      applyShot(state, state.turnUserId, { moveNumber: state.moves.length + 1, targetId, cell }),
    initialState,
  );
}

function replaceLastShip(fields) {
  return FLEET.with(-1, { ...FLEET.at(-1), ...fields });
}

function expectErrorCode(operation, code) {
  expect(operation).toThrow(expect.objectContaining({ code }));
}

describe('the lobby', () => {
  it('rejects a fifth player', () => {
    expectErrorCode(() => applyJoin(createLobby(['a', 'b', 'c', 'd']), 'e'), 'game_full');
  });

  it('rejects a start with one player', () => {
    expectErrorCode(() => applyStart(createLobby(['a'])), 'too_few_players');
  });

  it('rejects a join after the start', () => {
    expectErrorCode(() => applyJoin(placingState, 'd'), 'wrong_game_phase');
  });

  it('removes a player who resigns', () => {
    expect(applyResignation(createLobby(['a', 'b']), 'a')).toEqual(createLobby(['b']));
  });
});

describe('placement', () => {
  it.each([
    ['a missing ship', FLEET.slice(1)],
    ['a wrong length', replaceLastShip({ row: 8, column: 0, length: 2 })],
    ['a huge length', replaceLastShip({ length: 2 ** 50 })],
    ['a ship off the grid', replaceLastShip({ column: 10 })],
    ['a negative row', replaceLastShip({ row: -1 })],
    ['overlapping ships', replaceLastShip({ row: 0, column: 0 })],
    ['ships that touch diagonally', replaceLastShip({ row: 5, column: 8 })],
  ])('rejects a fleet with %s', (_description, ships) => {
    expectErrorCode(() => applyFleet(placingState, 'a', ships), 'invalid_fleet');
  });

  it('lists both ships of a conflict', () => {
    expect(listConflictingIndexes(replaceLastShip({ column: 8 }))).toEqual([8, 9]);
  });

  it('clamps a ship to the grid', () => {
    expect(clampShip({ row: 9, column: -1, length: 4, isVertical: true })).toMatchObject({
      row: 6,
      column: 0,
    });
  });

  it('ends when the last player without a fleet resigns', () => {
    expect(applyResignation(placeFleets(['b', 'c']), 'a')).toMatchObject({
      phase: 'playing',
      turnUserId: 'b',
    });
  });

  it('has a winner when all other players resign', () => {
    expect(['a', 'c'].reduce(applyResignation, placingState)).toMatchObject({
      phase: 'finished',
      winnerId: 'b',
    });
  });
});

describe('a shot', () => {
  it.each([
    ['miss', 'b', FIRST_EMPTY_CELL],
    ['hit', 'a', 0],
    ['sunk', 'a', SINGLE_SHIP_CELL],
  ])('with result %s gives the turn to player %s', (result, turnUserId, cell) => {
    expect(fireShots(playingState, 'c', [cell])).toMatchObject({ turnUserId, moves: [{ result }] });
  });

  it('marks the cells around a sunk ship without wrapping at the edge', () => {
    const { boards } = buildGameView({ state: fireShots(playingState, 'b', [49]) }, null);

    expect(boards[1].emptyCells).toEqual([38, 39, 48, 58, 59]);
  });

  it.each([
    ['that was already shot', SINGLE_SHIP_CELL],
    ['next to a sunk ship', SINGLE_SHIP_CELL + 1],
  ])('is rejected at a cell %s', (_description, cell) => {
    expectErrorCode(() => fireShots(playingState, 'b', [SINGLE_SHIP_CELL, cell]), 'cell_already_marked');
  });

  it('is rejected in a cancelled game', () => {
    const shot = { moveNumber: 1, targetId: 'b', cell: 0 };

    expectErrorCode(() => applyShot(applyCancellation(playingState), 'a', shot), 'wrong_game_phase');
  });
});

describe('the turn', () => {
  it('skips a player whose fleet has sunk', () => {
    const state = fireShots(playingState, 'b', FLEET_CELLS);

    expect(fireShots(state, 'c', [FIRST_EMPTY_CELL]).turnUserId).toBe('c');
  });

  it('passes on when its player resigns', () => {
    expect(applyResignation(playingState, 'a').turnUserId).toBe('b');
  });

  it('stays when another player resigns', () => {
    expect(applyResignation(playingState, 'b').turnUserId).toBe('a');
  });
});
