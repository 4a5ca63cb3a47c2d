import type { GameView } from '@messenger/client';
import type { Board, User } from '@messenger/protocol';
import { isEliminated, MAX_PLAYER_COUNT } from '@messenger/sea-battle';
import { t } from '../../i18n/translate';
import { formatMove, formatPlayerNames, formatShortName } from './game-text';

export function findOwnBoard(game: GameView): Board | undefined {
  return game.boards.find((board) => board.userId === game.viewerId);
}

export function listOpponentBoards(game: GameView): Board[] {
  return game.boards.filter((board) => board.userId !== game.viewerId);
}

export function isOwnTurn(game: GameView): boolean {
  return game.turnUserId === game.viewerId;
}

export function needsOwnFleet(game: GameView): boolean {
  return game.phase === 'placing' && findOwnBoard(game)?.status === 'placing';
}

export function canJoinGame(game: GameView): boolean {
  return game.phase === 'lobby' && !findOwnBoard(game) && game.boards.length < MAX_PLAYER_COUNT;
}

export function formatWinner(winner: User | undefined, isViewer: boolean): string {
  return isViewer ? t('games.status.ownWin') : t('games.status.otherWin', { name: formatShortName(winner) });
}

export function getStatusTitle(game: GameView): string {
  const { phase, turnUserId, winnerId, userById } = game;
  if (winnerId) return formatWinner(userById[winnerId], winnerId === game.viewerId);
  if (isOwnTurn(game)) return t('games.status.ownTurn');
  if (turnUserId) return t('games.status.otherTurn', { name: formatShortName(userById[turnUserId]) });
  if (phase === 'placing') return t(needsOwnFleet(game) ? 'games.status.placeFleet' : 'games.status.placing');
  return t(phase === 'lobby' ? 'games.status.lobby' : 'games.status.cancelled');
}

function getPlayingDetail(game: GameView): string {
  const ownBoard = findOwnBoard(game);
  if (!ownBoard) return t('games.status.watching');
  if (isEliminated(ownBoard)) return t('games.status.eliminated');
  const [lastMove] = game.recentMoves;
  if (!lastMove) return t(isOwnTurn(game) ? 'games.status.aim' : 'games.status.firstShot');
  if (lastMove.shooterId === game.viewerId && lastMove.result !== 'miss') {
    return t(`games.status.${lastMove.result}`);
  }
  return formatMove(game, lastMove, 'moveDescription');
}

export function getStatusDetail(game: GameView): string {
  switch (game.phase) {
    case 'lobby':
      return t('games.status.lobbyDetail', {
        playerCount: game.boards.length,
        maxPlayerCount: MAX_PLAYER_COUNT,
      });
    case 'placing': {
      if (needsOwnFleet(game)) return t('games.status.placeFleetDetail');
      const pendingBoards = game.boards.filter((board) => board.status === 'placing');
      return t('games.status.placingDetail', { names: formatPlayerNames(game, pendingBoards) });
    }
    case 'playing':
      return getPlayingDetail(game);
    case 'finished':
      return t('games.status.finishedDetail', { count: game.moveCount });
    case 'cancelled':
      return t('games.name');
  }
}
