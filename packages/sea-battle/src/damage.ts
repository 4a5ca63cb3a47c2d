import type { Ship, Shot } from '@messenger/protocol';
import type { Player } from './game-state';
import { listReservedCells, listShipCells } from './grid';

/** What the shots at one board have made public. */
interface Damage {
  hitCells: number[];
  /** The misses, and the cells around sunkShips. */
  emptyCells: number[];
  sunkShips: Ship[];
}

export function getDamage({ userId, ships }: Player, shots: Shot[]): Damage {
  const shotCells = shots.filter((shot) => shot.targetId === userId).map((shot) => shot.cell);
  const shipCells = new Set(ships.flatMap(listShipCells));
  const sunkShips = ships.filter((ship) => listShipCells(ship).every((cell) => shotCells.includes(cell)));
  const markedCells = [...new Set([...shotCells, ...sunkShips.flatMap(listReservedCells)])];
  return {
    hitCells: markedCells.filter((cell) => shipCells.has(cell)),
    emptyCells: markedCells.filter((cell) => !shipCells.has(cell)),
    sunkShips,
  };
}
