import { type GameView, type MessageView, openGame, sendGameCommand } from '@messenger/client';
import { canManageGames, type GameSummary } from '@messenger/protocol';
import { isGameOpen, MIN_PLAYER_COUNT } from '@messenger/sea-battle';
import ShipIcon from 'lucide-react-native/icons/ship';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import type { ButtonProps } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { useChat } from '../../chats/use-chat';
import { BubbleButton } from '../../messages/bubble/BubbleButton';
import { type BubbleColors, useBubbleColors } from '../../messages/bubble/use-bubble-colors';
import { useUser } from '../../users/use-user';
import { canJoinGame, findOwnBoard, formatWinner, getStatusTitle } from '../game-status';
import { formatPlayerNames } from '../game-text';
import { navigateToGame, useGame, useGameRequest } from '../use-game';

const CONTENT_WIDTH = 210;

function useGameButtons(game: GameView): ButtonProps[] {
  const client = useClient();
  const chat = useChat(game.chatId);
  const { isPending, runRequest } = useGameRequest();
  const isAdmin = chat ? canManageGames(chat) : false;
  const canStart = isAdmin && game.phase === 'lobby' && game.boards.length >= MIN_PLAYER_COUNT;
  const isSpectator = game.phase === 'playing' && !findOwnBoard(game);
  const buildButton = (label: string, sendRequest: () => Promise<void>): ButtonProps => ({
    label,
    isDisabled: isPending,
    onPress: () => runRequest(sendRequest()),
  });
  return [
    canJoinGame(game) && buildButton(t('games.join'), () => sendGameCommand(client, game, 'joinGame')),
    canStart &&
      buildButton(t('games.start'), () =>
        sendGameCommand(client, game, 'startGame').then(() => navigateToGame(game.chatId)),
      ),
    isAdmin &&
      game.phase === 'finished' &&
      buildButton(t('games.rematch'), () => openGame(client, game.chatId, { isRematch: true })),
    game.phase !== 'cancelled' && {
      label: t(isSpectator ? 'games.watch' : 'games.openBoard'),
      onPress: () => navigateToGame(game.chatId),
    },
  ].filter((button) => button !== false);
}

function GameControls({ game, colors }: { game: GameView; colors: BubbleColors }): ReactNode {
  const buttons = useGameButtons(game);
  return (
    <>
      <Text variant="footnote" style={{ color: colors.secondaryText }}>
        {formatPlayerNames(game, game.boards)}
      </Text>
      {buttons.map(({ label, isDisabled, onPress }, index) => (
        <BubbleButton
          key={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.button, { backgroundColor: index === 0 ? colors.accent : colors.accentTint }]}
        >
          <Text
            variant="label"
            style={[styles.buttonLabel, { color: index === 0 ? colors.onAccent : colors.accent }]}
          >
            {label}
          </Text>
        </BubbleButton>
      ))}
    </>
  );
}

function useSummaryText(summary: GameSummary): string {
  const { userId } = useClient();
  const winner = useUser(summary.winnerId);
  if (summary.winnerId) return formatWinner(winner, summary.winnerId === userId);
  return isGameOpen(summary)
    ? t('games.playerCount', { count: summary.playerIds.length })
    : t('games.status.cancelled');
}

/** The chat's latest game is live and has buttons. An earlier one shows the summary that its message holds. */
export function GameMessage({ message, summary }: { message: MessageView; summary: GameSummary }): ReactNode {
  const colors = useBubbleColors(message);
  const { fontScale } = useWindowDimensions();
  const latestGame = useGame(message.chatId);
  const summaryText = useSummaryText(summary);
  const game = latestGame?.id === message.id ? latestGame : undefined;
  const Icon = summary.winnerId ? Trophy : ShipIcon;
  return (
    <View style={[styles.content, { width: CONTENT_WIDTH * fontScale }]}>
      <View style={styles.heading}>
        <View style={[styles.icon, { backgroundColor: colors.accentTint }]}>
          <Icon size={22} color={colors.accent} />
        </View>
        <View style={styles.labels}>
          <Text variant="headline" style={{ color: colors.text }}>
            {t('games.name')}
          </Text>
          <Text variant="footnote" style={{ color: colors.secondaryText }}>
            {game ? getStatusTitle(game) : summaryText}
          </Text>
        </View>
      </View>
      {game && <GameControls game={game} colors={colors} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, maxWidth: '100%', paddingTop: 3 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  icon: { padding: 10, borderRadius: 21 },
  labels: { flexShrink: 1 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    padding: 6,
    borderRadius: 12,
  },
  buttonLabel: { textAlign: 'center' },
});
