import { isGameOpen } from '@messenger/sea-battle';
import ShipIcon from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { Capsule } from '../../../ui/Capsule';
import { getStatusTitle, listOpponentBoards } from '../game-status';
import { formatPlayerNames } from '../game-text';
import { navigateToGame, useGame } from '../use-game';

export function GameCapsule({ chatId }: { chatId: string }): ReactNode {
  const game = useGame(chatId);
  if (!game || !isGameOpen(game)) return null;
  const names = formatPlayerNames(game, listOpponentBoards(game));
  return (
    <Capsule
      icon={ShipIcon}
      title={getStatusTitle(game)}
      text={names ? t('games.nameWithOpponents', { names }) : t('games.name')}
      onPress={() => navigateToGame(chatId)}
    />
  );
}
