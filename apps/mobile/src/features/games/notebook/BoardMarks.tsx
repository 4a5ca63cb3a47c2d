import type { Board, Move, Ship } from '@messenger/protocol';
import { listReservedCells, listShipCells } from '@messenger/sea-battle';
import type { ReactNode } from 'react';
import { useTheme } from '../../../ui/theme';
import { buildCircle, buildCross, buildDot, buildShipHatching, buildShipOutline } from './board-paths';
import { AnimatedStroke, Strokes } from './PenStrokes';

const MARK_WIDTH = 3.2;
const THIN_LINE = { strokeWidth: 1.2, strokeOpacity: 0.45 };
const LINE_DURATION_MS = 160;
const OUTLINE_DURATION_MS = 480;
const DOT_INTERVAL_MS = 35;
const MISS_RING_RADIUS = 10;

export function ShipMarks({ ships, color }: { ships: Ship[]; color: string }): ReactNode {
  return (
    <>
      <Strokes strokes={ships.map(buildShipHatching)} stroke={color} {...THIN_LINE} />
      <Strokes strokes={ships.map(buildShipOutline)} stroke={color} />
    </>
  );
}

function DotAnimation({ cell, delayMs }: { cell: number; delayMs?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <AnimatedStroke
      shape={buildDot(cell)}
      delayMs={delayMs}
      durationMs={LINE_DURATION_MS}
      stroke={colors.text}
      strokeWidth={MARK_WIDTH}
    />
  );
}

function ShotAnimation({ move: { cell, result } }: { move: Move }): ReactNode {
  const { colors } = useTheme();
  if (result === 'miss') {
    return (
      <>
        <DotAnimation cell={cell} />
        <AnimatedStroke
          shape={buildCircle(cell, MISS_RING_RADIUS)}
          durationMs={OUTLINE_DURATION_MS}
          stroke={colors.text}
          {...THIN_LINE}
        />
      </>
    );
  }
  return buildCross(cell).map((line, index) => (
    <AnimatedStroke
      key={line.path}
      shape={line}
      delayMs={index * LINE_DURATION_MS}
      durationMs={LINE_DURATION_MS}
      stroke={colors.danger}
      strokeWidth={MARK_WIDTH}
    />
  ));
}

/** Follows the cross with the ship's outline, its hatching and the dots in emptyCells. */
function SinkingAnimation({ ship, emptyCells }: { ship: Ship; emptyCells: number[] }): ReactNode {
  const { colors } = useTheme();
  const outlineDelayMs = 2 * LINE_DURATION_MS;
  const hatchingDelayMs = outlineDelayMs + OUTLINE_DURATION_MS;
  return (
    <>
      <AnimatedStroke
        shape={buildShipOutline(ship)}
        delayMs={outlineDelayMs}
        durationMs={OUTLINE_DURATION_MS}
        stroke={colors.text}
      />
      <AnimatedStroke
        shape={buildShipHatching(ship)}
        delayMs={hatchingDelayMs}
        durationMs={OUTLINE_DURATION_MS}
        stroke={colors.text}
        {...THIN_LINE}
      />
      {emptyCells.map((cell, index) => (
        <DotAnimation key={cell} cell={cell} delayMs={hatchingDelayMs + index * DOT_INTERVAL_MS} />
      ))}
    </>
  );
}

export interface BoardMarksProps {
  board: Board;
  /** The game's latest move. Its marks are animated if it targeted board. */
  lastMove: Move | undefined;
}

export function BoardMarks({ board, lastMove }: BoardMarksProps): ReactNode {
  const { colors } = useTheme();
  const move = lastMove?.targetId === board.userId ? lastMove : undefined;
  const sunkShip = board.ships.find(
    (ship) => move?.result === 'sunk' && listShipCells(ship).includes(move.cell),
  );
  const reservedCells = sunkShip ? listReservedCells(sunkShip) : [];
  const surroundingCells = reservedCells.filter((cell) => board.emptyCells.includes(cell));
  const staticEmptyCells = board.emptyCells.filter(
    (cell) => cell !== move?.cell && !reservedCells.includes(cell),
  );
  const staticHitCells = board.hitCells.filter((cell) => cell !== move?.cell);
  return (
    <>
      <ShipMarks ships={board.ships.filter((ship) => ship !== sunkShip)} color={colors.text} />
      {move && sunkShip && (
        <SinkingAnimation key={`ship-${move.moveNumber}`} ship={sunkShip} emptyCells={surroundingCells} />
      )}
      <Strokes strokes={staticEmptyCells.map(buildDot)} stroke={colors.text} strokeWidth={MARK_WIDTH} />
      <Strokes strokes={staticHitCells.flatMap(buildCross)} stroke={colors.danger} strokeWidth={MARK_WIDTH} />
      {move && <ShotAnimation key={move.moveNumber} move={move} />}
    </>
  );
}
