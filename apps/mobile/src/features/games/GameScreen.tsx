import { type GameView, openGame } from '@messenger/client';
import { canManageGames } from '@messenger/protocol';
import { isEliminated } from '@messenger/sea-battle';
import ShipIcon from 'lucide-react-native/icons/ship';
import { type ReactNode, useState } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { ConnectionBanner } from '../../shell/ConnectionBanner';
import { useAppSelector } from '../../store/store';
import { EdgeBackGesture } from '../../ui/EdgeBackGesture';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ThemeContext } from '../../ui/theme';
import type { ChatProps } from '../chats/ChatRoute';
import { useGameFeedback } from './game-feedback';
import { findOwnBoard, needsOwnFleet } from './game-status';
import { GameHeader } from './GameHeader';
import { LobbyPage } from './LobbyPage';
import { useNotebookTheme } from './notebook/notebook-theme';
import { PlacementPage, PlacementStatusPage } from './placement/PlacementPage';
import { PlayerPage } from './play/PlayerPage';
import { SpectatorPage } from './play/SpectatorPage';
import { ResultPage, type ResultPageProps } from './ResultPage';
import { useGame, useGameRequest } from './use-game';

function NewGamePrompt({ chat, title }: ChatProps & { title: string }): ReactNode {
  const client = useClient();
  const { isPending, runRequest } = useGameRequest();
  if (!canManageGames(chat)) {
    return <EmptyState icon={ShipIcon} title={title} description={t('games.adminStartsNext')} />;
  }
  const action = {
    label: t('games.create'),
    isDisabled: isPending,
    onPress: () => runRequest(openGame(client, chat.id)),
  };
  return <EmptyState icon={ShipIcon} title={title} action={action} />;
}

function PhasePage({ chat, game, ...resultProps }: ResultPageProps): ReactNode {
  const ownBoard = findOwnBoard(game);
  switch (game.phase) {
    case 'lobby':
      return <LobbyPage chat={chat} game={game} />;
    case 'placing':
      return needsOwnFleet(game) ? <PlacementPage game={game} /> : <PlacementStatusPage game={game} />;
    case 'playing':
      if (!ownBoard || isEliminated(ownBoard)) return <SpectatorPage game={game} />;
      return <PlayerPage game={game} ownBoard={ownBoard} />;
    case 'finished':
      return <ResultPage chat={chat} game={game} {...resultProps} />;
    case 'cancelled':
      return <NewGamePrompt chat={chat} title={t('games.status.cancelled')} />;
  }
}

/** A result stays on the screen when the next game opens, until the user moves on. */
function GameContent({ chat, latestGame }: ChatProps & { latestGame: GameView }): ReactNode {
  const [game, setGame] = useState(latestGame);
  const [dismissedGameId, setDismissedGameId] = useState<string>();
  const keepsResult = game.phase === 'finished' && game.id !== latestGame.id && game.id !== dismissedGameId;
  if (game !== latestGame && !keepsResult) setGame(latestGame);
  useGameFeedback(game);
  return (
    <>
      <GameHeader chat={chat} game={game} />
      <ConnectionBanner />
      <PhasePage
        key={game.id}
        chat={chat}
        game={game}
        hasNextGame={keepsResult}
        onDismiss={() => setDismissedGameId(game.id)}
      />
    </>
  );
}

export function GameScreen({ chat }: ChatProps): ReactNode {
  const theme = useNotebookTheme();
  const game = useGame(chat.id);
  const hasSyncedChats = useAppSelector((state) => state.session.hasSyncedChats);
  return (
    <ThemeContext value={theme}>
      <EdgeBackGesture />
      <Screen backgroundColor={theme.colors.background}>
        {game && <GameContent chat={chat} latestGame={game} />}
        {game === null && (
          <>
            <Header title={t('games.name')} />
            <ConnectionBanner />
            {hasSyncedChats ? <NewGamePrompt chat={chat} title={t('games.empty')} /> : <LoadingState />}
          </>
        )}
      </Screen>
    </ThemeContext>
  );
}
