import type { Board } from '@messenger/protocol';
import { ALL_CELLS, getPosition, listShipCells } from '@messenger/sea-battle';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../../i18n/translate';
import { useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { formatCell } from '../game-text';
import { buildCircle } from '../notebook/board-paths';
import { BoardMarks, type BoardMarksProps } from '../notebook/BoardMarks';
import { LabeledGrid, useFullCellSize } from '../notebook/Grid';
import { Strokes } from '../notebook/PenStrokes';

const AIM_RADIUS = 13;

type CellState = 'unknown' | 'empty' | 'hit' | 'sunk';

/** board belongs to an opponent, so all its listed ships are sunk. */
function getCellState(board: Board, cell: number): CellState {
  if (board.emptyCells.includes(cell)) return 'empty';
  if (!board.hitCells.includes(cell)) return 'unknown';
  return board.ships.flatMap(listShipCells).includes(cell) ? 'sunk' : 'hit';
}

interface CellButtonProps {
  cell: number;
  state: CellState;
  size: number;
  isAimed: boolean;
  canAim: boolean;
  onAim: (cell: number) => void;
}

const CellButton = memo(function CellButton({
  cell,
  state,
  size,
  isAimed,
  canAim,
  onAim,
}: CellButtonProps): ReactNode {
  const { row, column } = getPosition(cell);
  return (
    <Touchable
      feedback="highlight"
      aria-label={t(`games.cell.${state}`, { cell: formatCell(cell) })}
      aria-selected={isAimed}
      disabled={!canAim || state !== 'unknown'}
      onPress={() => onAim(cell)}
      style={[styles.cell, { left: column * size, top: row * size, width: size, height: size }]}
    />
  );
});

interface TargetBoardProps extends BoardMarksProps, Pick<CellButtonProps, 'canAim' | 'onAim'> {
  aimedCell: number | null;
}

export function TargetBoard({ board, lastMove, aimedCell, canAim, onAim }: TargetBoardProps): ReactNode {
  const { colors } = useTheme();
  const cellSize = useFullCellSize();
  const marks = (
    <>
      <BoardMarks board={board} lastMove={lastMove} />
      {aimedCell !== null && (
        <Strokes
          strokes={[buildCircle(aimedCell, AIM_RADIUS)]}
          stroke={colors.danger}
          strokeWidth={1.6}
          strokeDasharray={[4, 4]}
          fill={colors.danger}
          fillOpacity={0.14}
        />
      )}
    </>
  );
  return (
    <LabeledGrid cellSize={cellSize} marks={marks}>
      {ALL_CELLS.map((cell) => (
        <CellButton
          key={cell}
          cell={cell}
          state={getCellState(board, cell)}
          size={cellSize}
          isAimed={cell === aimedCell}
          canAim={canAim}
          onAim={onAim}
        />
      ))}
    </LabeledGrid>
  );
}

const styles = StyleSheet.create({ cell: { position: 'absolute' } });
