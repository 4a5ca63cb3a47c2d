import type { GameView } from '@messenger/client';
import type { Board } from '@messenger/protocol';
import { GRID_SIZE } from '@messenger/sea-battle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { describeBoard, formatPlayerLabel } from './game-text';
import { BoardMarks } from './notebook/BoardMarks';
import { Grid, useContentWidth } from './notebook/Grid';
import { notebookStyles } from './notebook/notebook-theme';

const BOARD_GAP = 16;

export interface BoardProps {
  game: GameView;
  board: Board;
}

export function SmallBoard({
  game,
  board,
  width,
  caption,
}: BoardProps & { width: number; caption: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={describeBoard(game, board)} style={[styles.board, { width }]}>
      <Grid
        cellSize={width / GRID_SIZE}
        marks={<BoardMarks board={board} lastMove={game.recentMoves[0]} />}
      />
      <Text variant="footnote" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={notebookStyles.caption}>
        {caption}
      </Text>
    </View>
  );
}

/** Shows the board of every player who has placed a fleet or resigned, two in a row. */
export function AllBoards({ game }: { game: GameView }): ReactNode {
  const width = Math.floor((useContentWidth() - BOARD_GAP) / 2);
  const boards = game.boards.filter((board) => board.status !== 'placing');
  return (
    <View style={styles.boards}>
      {boards.map((board) => (
        <SmallBoard
          key={board.userId}
          game={game}
          board={board}
          width={width}
          caption={formatPlayerLabel(game, board)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { gap: 5 },
  boards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: BOARD_GAP,
    paddingTop: 10,
  },
});
