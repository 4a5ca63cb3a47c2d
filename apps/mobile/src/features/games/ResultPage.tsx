import { openGame } from '@messenger/client';
import { canManageGames } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { Text } from '../../ui/Text';
import { getStatusDetail, getStatusTitle } from './game-status';
import { notebookStyles } from './notebook/notebook-theme';
import { NotebookButton, NotebookPage } from './notebook/NotebookPage';
import { ShipIllustration } from './notebook/ShipIllustration';
import { AllBoards } from './SmallBoard';
import { type GameProps, useGameRequest } from './use-game';

export interface ResultPageProps extends GameProps {
  hasNextGame: boolean;
  /** Lets the next game replace this result. */
  onDismiss: () => void;
}

export function ResultPage({ chat, game, hasNextGame, onDismiss }: ResultPageProps): ReactNode {
  const client = useClient();
  const { isPending, runRequest } = useGameRequest();

  function openRematch(): void {
    onDismiss();
    runRequest(openGame(client, chat.id, { isRematch: true }));
  }

  const rematchButton = canManageGames(chat) && (
    <NotebookButton label={t('games.rematch')} isDisabled={isPending} onPress={openRematch} />
  );
  return (
    <NotebookPage
      buttons={
        hasNextGame ? <NotebookButton label={t('games.openNext')} onPress={onDismiss} /> : rematchButton
      }
    >
      <ShipIllustration />
      <Text
        role="heading"
        variant="largeTitle"
        color={game.winnerId === game.viewerId ? 'danger' : 'text'}
        style={notebookStyles.caption}
      >
        {getStatusTitle(game)}
      </Text>
      <Text variant="subhead" style={notebookStyles.caption}>
        {getStatusDetail(game)}
      </Text>
      <AllBoards game={game} />
    </NotebookPage>
  );
}
