import { GRID_SIZE } from '@messenger/sea-battle';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { SCREEN_PADDING, useTheme } from '../../../ui/theme';
import { COLUMN_LETTERS } from '../game-text';
import { CELL_UNITS, GRID_FRAME, GRID_LINES } from './board-paths';
import { notebookStyles } from './notebook-theme';
import { MAX_PAGE_WIDTH } from './NotebookPage';
import { PenCanvas, Strokes } from './PenStrokes';

const LABEL_SIZE = 22;

export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH) - 2 * SCREEN_PADDING;
}

/** Returns the cell size at which a grid with its labels fills the page's width. */
export function useFullCellSize(): number {
  return Math.floor((useContentWidth() - LABEL_SIZE) / GRID_SIZE);
}

interface GridProps {
  cellSize: number;
  /** SVG elements, in the units of board-paths.ts. */
  marks: ReactNode;
  /** Views that lie on top of the marks. */
  children?: ReactNode;
}

export function Grid({ cellSize, marks, children }: GridProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.grid, { width: cellSize * GRID_SIZE, height: cellSize * GRID_SIZE }]}>
      <PenCanvas rowCount={GRID_SIZE} columnCount={GRID_SIZE} cellSize={cellSize}>
        {/* The width is 1 pt. vectorEffect="non-scaling-stroke" would leak a path per frame on iOS. */}
        <Strokes strokes={[GRID_LINES]} stroke={colors.separator} strokeWidth={CELL_UNITS / cellSize} />
        <Strokes strokes={[GRID_FRAME]} stroke={colors.text} />
        {marks}
      </PenCanvas>
      {children}
    </View>
  );
}

function AxisLabel({ text, width, height }: { text: string; width: number; height: number }): ReactNode {
  return (
    <Text
      variant="subhead"
      allowFontScaling={false}
      style={[notebookStyles.caption, { width, lineHeight: height }]}
    >
      {text}
    </Text>
  );
}

export function LabeledGrid(props: GridProps): ReactNode {
  return (
    <View style={styles.labeledGrid}>
      <View aria-hidden style={styles.columnLabels}>
        {COLUMN_LETTERS.map((letter) => (
          <AxisLabel key={letter} text={letter} width={props.cellSize} height={LABEL_SIZE} />
        ))}
      </View>
      <View style={styles.row}>
        <View aria-hidden style={styles.rowLabels}>
          {Array.from({ length: GRID_SIZE }, (_, row) => (
            <AxisLabel key={row} text={String(row + 1)} width={LABEL_SIZE} height={props.cellSize} />
          ))}
        </View>
        <Grid {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
  labeledGrid: { alignSelf: 'center' },
  columnLabels: { flexDirection: 'row', marginLeft: LABEL_SIZE },
  rowLabels: { right: 3 },
  row: { flexDirection: 'row' },
});
