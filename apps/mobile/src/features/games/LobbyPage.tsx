import { sendGameCommand } from '@messenger/client';
import { canManageGames } from '@messenger/protocol';
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '@messenger/sea-battle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { useClient } from '../../shell/app-services';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { getUserName } from '../users/user-display';
import { canJoinGame } from './game-status';
import { notebookStyles } from './notebook/notebook-theme';
import { NotebookButton, NotebookPage } from './notebook/NotebookPage';
import { ShipIllustration } from './notebook/ShipIllustration';
import { PlayerAvatar } from './PlayerChips';
import { type GameProps, useGameRequest } from './use-game';

const AVATAR_SIZE = 34;

function PlayerSlot({ game, index }: Pick<GameProps, 'game'> & { index: number }): ReactNode {
  const { colors } = useTheme();
  const board = game.boards[index];
  return (
    <View style={[styles.slot, { borderColor: colors.separator }]}>
      {board ? (
        <PlayerAvatar game={game} board={board} size={AVATAR_SIZE} />
      ) : (
        <View style={[styles.emptyAvatar, { borderColor: colors.secondaryText }]} />
      )}
      <Text
        color={board ? 'text' : 'secondaryText'}
        numberOfLines={1}
        style={[notebookStyles.italic, styles.name]}
      >
        {board ? getUserName(game.userById[board.userId]) : t('games.lobby.openSlot')}
      </Text>
    </View>
  );
}

export function LobbyPage({ chat, game }: GameProps): ReactNode {
  const client = useClient();
  const { isPending, runRequest } = useGameRequest();
  const buttons = (
    <>
      {canJoinGame(game) && (
        <NotebookButton
          label={t('games.join')}
          isSecondary={canManageGames(chat)}
          isDisabled={isPending}
          onPress={() => runRequest(sendGameCommand(client, game, 'joinGame'))}
        />
      )}
      {canManageGames(chat) && (
        <NotebookButton
          label={t('games.start')}
          isDisabled={isPending || game.boards.length < MIN_PLAYER_COUNT}
          onPress={() => runRequest(sendGameCommand(client, game, 'startGame'))}
        />
      )}
    </>
  );
  return (
    <NotebookPage buttons={buttons}>
      <ShipIllustration />
      <Text variant="subhead" style={notebookStyles.caption}>
        {t('games.lobby.rules')}
      </Text>
      <View>
        {Array.from({ length: MAX_PLAYER_COUNT }, (_, index) => (
          <PlayerSlot key={index} game={game} index={index} />
        ))}
      </View>
      {!canManageGames(chat) && (
        <Text variant="footnote" style={notebookStyles.caption}>
          {t('games.lobby.waitingForAdmin')}
        </Text>
      )}
    </NotebookPage>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8, borderBottomWidth: 1 },
  emptyAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  name: { flexShrink: 1 },
});
