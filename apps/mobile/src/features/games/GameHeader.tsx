import { type GameCommand, sendGameCommand } from '@messenger/client';
import { canManageGames } from '@messenger/protocol';
import { isEliminated, isGameOpen } from '@messenger/sea-battle';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { useRunAction } from '../../shell/use-run-action';
import { ActionSheet, type MenuActions, useWithConfirmation } from '../../ui/ActionSheet';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useOverlay } from '../../ui/OverlayProvider';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { findOwnBoard, getStatusDetail, getStatusTitle } from './game-status';
import type { GameProps } from './use-game';

function useGameMenuActions({ chat, game }: GameProps): MenuActions {
  const client = useClient();
  const runAction = useRunAction();
  const withConfirmation = useWithConfirmation();
  const ownBoard = findOwnBoard(game);
  const isPlaying = ownBoard !== undefined && !isEliminated(ownBoard);
  const createHandler = (command: GameCommand) => () => runAction(sendGameCommand(client, game, command));
  const leaveAction = { icon: Flag, label: t('games.leave'), onPress: createHandler('resignGame') };
  const resignAction = withConfirmation(
    { ...leaveAction, label: t('games.resign'), isDestructive: true },
    t('games.resignQuestion'),
    t('games.resignDescription'),
  );
  const cancelAction = withConfirmation(
    { icon: Ban, label: t('games.cancel'), isDestructive: true, onPress: createHandler('cancelGame') },
    t('games.cancelQuestion'),
    t('games.cancelDescription'),
  );
  return [
    isPlaying && (game.phase === 'lobby' ? leaveAction : resignAction),
    canManageGames(chat) && cancelAction,
  ];
}

export function GameHeader({ chat, game }: GameProps): ReactNode {
  const { showOverlay } = useOverlay();
  const actions = useGameMenuActions({ chat, game });
  if (!isGameOpen(game)) return <Header title={t('games.name')} />;
  return (
    <Header
      actions={
        actions.some(Boolean) && (
          <IconButton
            icon={Flag}
            label={t('games.options')}
            onPress={() => showOverlay(<ActionSheet actions={actions} />)}
          />
        )
      }
    >
      <Text
        role="heading"
        variant="headline"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {getStatusTitle(game)}
      </Text>
      <Text
        variant="footnote"
        // A header whose height changed with each move would shift the board while the player aims.
        numberOfLines={game.phase === 'playing' ? 1 : 2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {getStatusDetail(game)}
      </Text>
    </Header>
  );
}
