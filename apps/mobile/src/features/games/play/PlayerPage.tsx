import { fireShot, type GameView } from '@messenger/client';
import type { Board } from '@messenger/protocol';
import { isCellMarked, isEliminated } from '@messenger/sea-battle';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { playSelectionHaptic } from '../game-feedback';
import { getStatusTitle, isOwnTurn, listOpponentBoards } from '../game-status';
import { formatCell } from '../game-text';
import { useContentWidth } from '../notebook/Grid';
import { NotebookButton, NotebookPage } from '../notebook/NotebookPage';
import { OpponentTabs } from '../PlayerChips';
import { SmallBoard } from '../SmallBoard';
import { useGameRequest } from '../use-game';
import { MoveLog } from './MoveLog';
import { TargetBoard } from './TargetBoard';

const OWN_BOARD_WIDTH_RATIO = 0.42;

/** Returns the remaining opponent at whom the viewer fired last, or else the first remaining one. */
function getInitialTargetId(game: GameView): string | undefined {
  const opponentIds = listOpponentBoards(game)
    .filter((board) => !isEliminated(board))
    .map((board) => board.userId);
  const lastOwnMove = game.recentMoves.find(
    (move) => move.shooterId === game.viewerId && opponentIds.includes(move.targetId),
  );
  return lastOwnMove?.targetId ?? opponentIds[0];
}

interface FireButtonProps {
  game: GameView;
  target: Board;
  cell: number | null;
}

function getFireLabel({ game, target, cell }: FireButtonProps): string {
  if (!isOwnTurn(game)) return getStatusTitle(game);
  if (isEliminated(target)) return t('games.pickOpponent');
  return cell === null ? t('games.pickCell') : t('games.fire', { cell: formatCell(cell) });
}

function FireButton({ game, target, cell }: FireButtonProps): ReactNode {
  const client = useClient();
  const { isPending, runRequest } = useGameRequest();
  function handlePress(): void {
    if (cell !== null) runRequest(fireShot(client, game, { targetId: target.userId, cell }));
  }
  return (
    <NotebookButton
      label={getFireLabel({ game, target, cell })}
      isDisabled={isPending || cell === null || !isOwnTurn(game)}
      onPress={handlePress}
    />
  );
}

/** A player can aim at any time, and fire during their turn. */
export function PlayerPage({ game, ownBoard }: { game: GameView; ownBoard: Board }): ReactNode {
  const contentWidth = useContentWidth();
  const [targetId, setTargetId] = useState(() => getInitialTargetId(game));
  const [selectedCell, setSelectedCell] = useState<number | null>(null);
  const selectCell = useCallback((cell: number) => {
    setSelectedCell(cell);
    playSelectionHaptic();
  }, []);

  function selectTarget(userId: string): void {
    setTargetId(userId);
    setSelectedCell(null);
  }

  const target = game.boards.find((board) => board.userId === targetId);
  if (!target) throw new Error(`game ${game.id} has no board for targetId ${targetId}`);
  const canAim = !isEliminated(target);
  const aimedCell =
    canAim && selectedCell !== null && !isCellMarked(target, selectedCell) ? selectedCell : null;
  return (
    <NotebookPage buttons={<FireButton game={game} target={target} cell={aimedCell} />}>
      <OpponentTabs game={game} selectedId={target.userId} onSelect={selectTarget} />
      <TargetBoard
        board={target}
        lastMove={game.recentMoves[0]}
        aimedCell={aimedCell}
        canAim={canAim}
        onAim={selectCell}
      />
      <View style={styles.summary}>
        <SmallBoard
          game={game}
          board={ownBoard}
          width={contentWidth * OWN_BOARD_WIDTH_RATIO}
          caption={t('games.ownFleet')}
        />
        <View style={styles.log}>
          <MoveLog game={game} />
        </View>
      </View>
    </NotebookPage>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 16, paddingTop: 10 },
  log: { flex: 1 },
});
