import type { GameView } from '@messenger/client';
import type { Board, Move, Ship, User } from '@messenger/protocol';
import { getPosition, listShipCells } from '@messenger/sea-battle';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { t } from '../../i18n/translate';
import { isolateDirection } from '../messages/bubble/text-format';
import { getFirstName } from '../users/user-display';

export const COLUMN_LETTERS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J'];
const MAX_NAME_GRAPHEME_COUNT = 12;

export function formatCell(cell: number): string {
  const { row, column } = getPosition(cell);
  return `${COLUMN_LETTERS[column]}${row + 1}`;
}

/** Returns the first name for use in a sentence, truncated so that the rest of the sentence stays visible. */
export function formatShortName(user: User | undefined): string {
  const graphemes = [...splitGraphemes(getFirstName(user))];
  const ellipsis = graphemes.length > MAX_NAME_GRAPHEME_COUNT ? '…' : '';
  return isolateDirection(graphemes.slice(0, MAX_NAME_GRAPHEME_COUNT).join('') + ellipsis);
}

function getPlayerName(game: GameView, userId: string): string {
  return userId === game.viewerId ? t('games.you') : formatShortName(game.userById[userId]);
}

function getMidSentenceName(game: GameView, userId: string): string {
  return userId === game.viewerId ? t('games.youMidSentence') : getPlayerName(game, userId);
}

export function formatPlayerNames(game: GameView, boards: Board[]): string {
  const names = boards.map(({ userId }, index) =>
    index === 0 ? getPlayerName(game, userId) : getMidSentenceName(game, userId),
  );
  const lastName = names.pop() ?? '';
  return names.length > 0 ? t('games.nameList', { names: names.join(', '), lastName }) : lastName;
}

export function formatPlayerLabel(game: GameView, board: Board): string {
  const status =
    board.status === 'ready' && game.phase !== 'placing'
      ? t('games.player.shipCount', { count: board.remainingShipCount })
      : t(`games.player.${board.status}`);
  return t('games.player.label', { name: getPlayerName(game, board.userId), status });
}

export function formatMove(game: GameView, move: Move, format: 'move' | 'moveDescription'): string {
  return t(`games.${format}`, {
    shooter: getPlayerName(game, move.shooterId),
    target: getMidSentenceName(game, move.targetId),
    cell: formatCell(move.cell),
    result: t(`games.result.${move.result}`),
  });
}

export function describeShip(ship: Ship, hasConflict: boolean): string {
  const cells = listShipCells(ship);
  const text = t('games.placement.ship', {
    count: ship.length,
    firstCell: formatCell(Math.min(...cells)),
    lastCell: formatCell(Math.max(...cells)),
  });
  return hasConflict ? t('games.placement.conflictingShip', { ship: text }) : text;
}

export function describeBoard(game: GameView, board: Board): string {
  return t('games.boardDescription', {
    player: formatPlayerLabel(game, board),
    ships:
      board.ships.map((ship) => listShipCells(ship).map(formatCell).join(' ')).join(', ') || t('games.none'),
    hitCells: board.hitCells.map(formatCell).join(', ') || t('games.none'),
  });
}
