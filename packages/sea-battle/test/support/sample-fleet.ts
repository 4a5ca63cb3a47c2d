import { listShipCells } from '../../src';

/** Occupies the rows 0, 2 and 4, so every cell from FIRST_EMPTY_CELL on is a miss. */
export const FLEET = [
  [0, 0, 4],
  [0, 5, 3],
  [2, 0, 3],
  [2, 4, 2],
  [2, 7, 2],
  [4, 0, 2],
  [4, 3, 1],
  [4, 5, 1],
  [4, 7, 1],
  [4, 9, 1],
].map(([row, column, length]) => ({ row, column, length, isVertical: false }));

export const FLEET_CELLS = FLEET.flatMap(listShipCells);
export const SINGLE_SHIP_CELL = 43;
export const FIRST_EMPTY_CELL = 60;
