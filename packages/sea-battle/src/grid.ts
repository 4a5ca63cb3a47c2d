import type { Ship } from '@messenger/protocol';

export const GRID_SIZE = 10;
export const ALL_CELLS = Array.from({ length: GRID_SIZE * GRID_SIZE }, (_, cell) => cell);

interface Position {
  row: number;
  column: number;
}

function getCell({ row, column }: Position): number {
  return row * GRID_SIZE + column;
}

export function getPosition(cell: number): Position {
  return { row: Math.floor(cell / GRID_SIZE), column: cell % GRID_SIZE };
}

export function getShipSize({ length, isVertical }: Ship): { rowCount: number; columnCount: number } {
  return isVertical ? { rowCount: length, columnCount: 1 } : { rowCount: 1, columnCount: length };
}

/** Returns ship at the nearest position that is completely on the grid. */
export function clampShip(ship: Ship): Ship {
  const { rowCount, columnCount } = getShipSize(ship);
  return {
    ...ship,
    row: Math.max(0, Math.min(ship.row, GRID_SIZE - rowCount)),
    column: Math.max(0, Math.min(ship.column, GRID_SIZE - columnCount)),
  };
}

export function isShipOnGrid(ship: Ship): boolean {
  const { row, column } = clampShip(ship);
  return row === ship.row && column === ship.column;
}

function listCellsWithin(ship: Ship, distance: number): number[] {
  const { rowCount, columnCount } = getShipSize(ship);
  const endRow = Math.min(ship.row + rowCount + distance, GRID_SIZE);
  const endColumn = Math.min(ship.column + columnCount + distance, GRID_SIZE);
  const cells: number[] = [];
  for (let row = Math.max(ship.row - distance, 0); row < endRow; row++) {
    for (let column = Math.max(ship.column - distance, 0); column < endColumn; column++) {
      cells.push(getCell({ row, column }));
    }
  }
  return cells;
}

export function listShipCells(ship: Ship): number[] {
  return listCellsWithin(ship, 0);
}

/** Returns the cells that no other ship may occupy: those of ship, and those that touch it. */
export function listReservedCells(ship: Ship): number[] {
  return listCellsWithin(ship, 1);
}
