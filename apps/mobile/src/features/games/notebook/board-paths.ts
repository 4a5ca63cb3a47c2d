import type { Ship } from '@messenger/protocol';
import { getPosition, getShipSize, GRID_SIZE } from '@messenger/sea-battle';

// All lengths are SVG user units, in which a cell measures CELL_UNITS on every board.
export const CELL_UNITS = 32;
const GRID_UNITS = CELL_UNITS * GRID_SIZE;
const SHIP_INSET = 2;
const HATCH_SPACING = 7;

export interface Stroke {
  path: string;
  /** At least the length of the longest subpath. */
  length: number;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns an offset between -1 and 1 that depends only on seed, so a mark keeps its shape across renders. */
function getJitter(seed: number): number {
  return Math.round(Math.sin(seed * 12.9898) * 10) / 10;
}

function getCellCenter(cell: number): { x: number; y: number } {
  const { row, column } = getPosition(cell);
  return { x: (column + 0.5) * CELL_UNITS, y: (row + 0.5) * CELL_UNITS };
}

function getShipBounds(ship: Ship): Bounds {
  const { rowCount, columnCount } = getShipSize(ship);
  return {
    left: ship.column * CELL_UNITS + SHIP_INSET,
    top: ship.row * CELL_UNITS + SHIP_INSET,
    right: (ship.column + columnCount) * CELL_UNITS - SHIP_INSET,
    bottom: (ship.row + rowCount) * CELL_UNITS - SHIP_INSET,
  };
}

/** A rectangle with curved sides, whose end overshoots its start. */
function buildRectangle({ left, top, right, bottom }: Bounds): Stroke {
  const centerX = (left + right) / 2;
  const centerY = (top + bottom) / 2;
  const getCurvature = (sideIndex: number): number => 2 * getJitter(right + 3 * bottom + 5 * sideIndex);
  const path = [
    `M${left - 1} ${top + 0.5}`,
    `Q${centerX} ${top + getCurvature(0)} ${right} ${top}`,
    `Q${right + getCurvature(1)} ${centerY} ${right - 0.5} ${bottom}`,
    `Q${centerX} ${bottom + getCurvature(2)} ${left + 0.5} ${bottom - 0.5}`,
    `Q${left + getCurvature(3)} ${centerY} ${left} ${top - 2.5}`,
  ].join('');
  return { path, length: 2 * (right - left + bottom - top) + 8 };
}

export const GRID_FRAME = buildRectangle({ left: 0, top: 0, right: GRID_UNITS, bottom: GRID_UNITS });

export const GRID_LINES: Stroke = {
  path: Array.from({ length: GRID_SIZE - 1 }, (_, index) => (index + 1) * CELL_UNITS)
    .map((offset) => `M${offset} 0V${GRID_UNITS}M0 ${offset}H${GRID_UNITS}`)
    .join(''),
  length: GRID_UNITS,
};

export function buildShipOutline(ship: Ship): Stroke {
  return buildRectangle(getShipBounds(ship));
}

/** Diagonal lines that are clipped to the ship's bounds. */
export function buildShipHatching(ship: Ship): Stroke {
  const { left, top, right, bottom } = getShipBounds(ship);
  const width = right - left;
  const height = bottom - top;
  let path = '';
  for (let offset = HATCH_SPACING; offset < width + height; offset += HATCH_SPACING) {
    const startOffset = offset + getJitter(offset * 3);
    path += `M${left + Math.max(0, startOffset - height)} ${top + Math.min(startOffset, height)}`;
    path += `L${left + Math.min(offset, width)} ${top + Math.max(0, offset - width)}`;
  }
  return { path, length: CELL_UNITS * Math.SQRT2 };
}

export function buildCross(cell: number): [Stroke, Stroke] {
  const { x, y } = getCellCenter(cell);
  const buildDiagonal = (direction: number): Stroke => {
    const jitter = getJitter(3 * cell + direction);
    const path = `M${x - 9 * direction} ${y - 9 + jitter}Q${x + 2 * jitter} ${y - 1} ${x + 9 * direction} ${y + 9.5}`;
    return { path, length: 30 };
  };
  return [buildDiagonal(1), buildDiagonal(-1)];
}

export function buildCircle(cell: number, radius: number): Stroke {
  const { x, y } = getCellCenter(cell);
  const arc = `A${radius} ${radius} 0 0 1 ${x}`;
  return {
    path: `M${x} ${y - radius}${arc} ${y + radius}${arc} ${y - radius}`,
    length: Math.ceil(2 * Math.PI * radius),
  };
}

export function buildDot(cell: number): Stroke {
  return buildCircle(cell, 1.5);
}
