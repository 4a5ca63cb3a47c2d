import { openGame } from '@messenger/client';
import { canManageGames } from '@messenger/protocol';
import { isGameOpen } from '@messenger/sea-battle';
import ShipIcon from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { Section } from '../../../ui/Section';
import { SectionRow } from '../../../ui/SectionRow';
import type { ChatProps } from '../../chats/ChatRoute';
import { getStatusTitle } from '../game-status';
import { navigateToGame, useGame, useGameRequest } from '../use-game';

/** The row in a group's info, which leads to the open game or lets an admin open one. */
export function GameSection({ chat }: ChatProps): ReactNode {
  const client = useClient();
  const game = useGame(chat.id);
  const { isPending, runRequest } = useGameRequest();

  function createGame(): void {
    if (!isPending) runRequest(openGame(client, chat.id).then(() => navigateToGame(chat.id)));
  }

  if (game && isGameOpen(game)) {
    return (
      <Section>
        <SectionRow
          icon={ShipIcon}
          label={t('games.name')}
          value={getStatusTitle(game)}
          onPress={() => navigateToGame(chat.id)}
        />
      </Section>
    );
  }
  if (game === undefined || !canManageGames(chat)) return null;
  return (
    <Section>
      <SectionRow icon={ShipIcon} label={t('games.create')} onPress={createGame} />
    </Section>
  );
}
