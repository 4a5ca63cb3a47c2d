import { type GameView, placeFleet, saveDraftFleet } from '@messenger/client';
import type { Ship } from '@messenger/protocol';
import { createRandomFleet, listConflictingIndexes } from '@messenger/sea-battle';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { playSelectionHaptic } from '../game-feedback';
import { findOwnBoard } from '../game-status';
import { describeBoard, describeShip } from '../game-text';
import { buildShipOutline } from '../notebook/board-paths';
import { ShipMarks } from '../notebook/BoardMarks';
import { LabeledGrid, useFullCellSize } from '../notebook/Grid';
import { notebookStyles } from '../notebook/notebook-theme';
import { NotebookButton, NotebookPage } from '../notebook/NotebookPage';
import { Strokes } from '../notebook/PenStrokes';
import { ShipIllustration } from '../notebook/ShipIllustration';
import { PlayerChips } from '../PlayerChips';
import { useGameRequest } from '../use-game';
import { DraggableShip } from './DraggableShip';

/** Tints the cells of each ship, which shows where a dragged ship will snap to. */
function SnapTargets({
  ships,
  conflictingIndexes,
}: {
  ships: Ship[];
  conflictingIndexes: number[];
}): ReactNode {
  const { colors } = useTheme();
  return ships.map((ship, index) => (
    <Strokes
      key={index}
      strokes={[buildShipOutline(ship)]}
      fill={conflictingIndexes.includes(index) ? colors.danger : colors.text}
      fillOpacity={0.12}
    />
  ));
}

export function PlacementPage({ game }: { game: GameView }): ReactNode {
  const client = useClient();
  const cellSize = useFullCellSize();
  const { isPending, runRequest } = useGameRequest();
  const [ships, setShips] = useState(() => game.draftShips ?? createRandomFleet(Math.random));
  const conflictingIndexes = listConflictingIndexes(ships);
  const hasConflict = conflictingIndexes.length > 0;

  useEffect(() => {
    saveDraftFleet(client, { chatId: game.chatId, gameId: game.id }, ships).catch(client.reportError);
  }, [client, game.chatId, game.id, ships]);

  function updateShip(shipIndex: number, changedShip: Ship): void {
    const replaceShip = (fleet: Ship[]): Ship[] =>
      fleet.map((ship, index) => (index === shipIndex ? changedShip : ship));
    // A gesture can call the handler of an earlier render, whose ships are stale.
    setShips(replaceShip);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(
      describeShip(changedShip, listConflictingIndexes(replaceShip(ships)).includes(shipIndex)),
    );
  }

  function shuffleShips(): void {
    setShips(createRandomFleet(Math.random));
    playSelectionHaptic();
  }

  const buttons = (
    <>
      <NotebookButton
        isSecondary
        label={t('games.placement.shuffle')}
        isDisabled={isPending}
        onPress={shuffleShips}
      />
      <NotebookButton
        label={t('games.placement.ready')}
        isDisabled={isPending || hasConflict}
        onPress={() => runRequest(placeFleet(client, game, ships))}
      />
    </>
  );
  return (
    <NotebookPage buttons={buttons}>
      <LabeledGrid
        cellSize={cellSize}
        marks={<SnapTargets ships={ships} conflictingIndexes={conflictingIndexes} />}
      >
        {ships.map((ship, index) => (
          <DraggableShip
            key={index}
            ship={ship}
            index={index}
            cellSize={cellSize}
            hasConflict={conflictingIndexes.includes(index)}
            onChange={(changedShip) => updateShip(index, changedShip)}
          />
        ))}
      </LabeledGrid>
      <Text variant="subhead" color={hasConflict ? 'danger' : 'text'} style={notebookStyles.caption}>
        {t('games.placement.conflict')}
      </Text>
      <PlayerChips game={game} />
    </NotebookPage>
  );
}

/** The placement phase for a spectator, or for a player who is ready. */
export function PlacementStatusPage({ game }: { game: GameView }): ReactNode {
  const { colors } = useTheme();
  const cellSize = useFullCellSize();
  const ownBoard = findOwnBoard(game);
  return (
    <NotebookPage>
      {ownBoard?.status === 'ready' ? (
        <View accessible role="img" aria-label={describeBoard(game, ownBoard)}>
          <LabeledGrid cellSize={cellSize} marks={<ShipMarks ships={ownBoard.ships} color={colors.text} />} />
        </View>
      ) : (
        <ShipIllustration />
      )}
      <PlayerChips game={game} />
    </NotebookPage>
  );
}
