import type { Ship } from '@messenger/protocol';
import { ALL_CELLS, getPosition, isShipOnGrid, listReservedCells, listShipCells } from './grid';

export const SHIP_LENGTHS = [4, 3, 3, 2, 2, 2, 1, 1, 1, 1];

function occupiesAnyCell(ship: Ship, cells: Set<number>): boolean {
  return listShipCells(ship).some((cell) => cells.has(cell));
}

/** Returns the indexes of the ships that overlap or touch another ship. */
export function listConflictingIndexes(ships: Ship[]): number[] {
  return ships.flatMap((ship, index) => {
    const otherShips = ships.filter((_ship, otherIndex) => otherIndex !== index);
    return occupiesAnyCell(ship, new Set(otherShips.flatMap(listReservedCells))) ? [index] : [];
  });
}

export function isFleetValid(ships: Ship[]): boolean {
  const lengths = ships.map((ship) => ship.length).sort((first, second) => second - first);
  return (
    lengths.join() === SHIP_LENGTHS.join() &&
    ships.every(isShipOnGrid) &&
    listConflictingIndexes(ships).length === 0
  );
}

function listValidPlacements(length: number, placedShips: Ship[]): Ship[] {
  const reservedCells = new Set(placedShips.flatMap(listReservedCells));
  return ALL_CELLS.map(getPosition)
    .flatMap(({ row, column }) => [false, true].map((isVertical) => ({ row, column, length, isVertical })))
    .filter((ship) => isShipOnGrid(ship) && !occupiesAnyCell(ship, reservedCells));
}

/** getRandomNumber has the contract of Math.random. */
export function createRandomFleet(getRandomNumber: () => number): Ship[] {
  const ships: Ship[] = [];
  for (const length of SHIP_LENGTHS) {
    const placements = listValidPlacements(length, ships);
    const ship = placements[Math.floor(getRandomNumber() * placements.length)];
    if (!ship) return createRandomFleet(getRandomNumber);
    ships.push(ship);
  }
  return ships;
}
