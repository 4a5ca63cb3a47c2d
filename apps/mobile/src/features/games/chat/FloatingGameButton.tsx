import { observeGame } from '@messenger/client';
import { isGameOpen } from '@messenger/sea-battle';
import ShipIcon from 'lucide-react-native/icons/ship';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { distinctUntilChanged, map, skipWhile } from 'rxjs';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useObservable } from '../../../store/use-observable';
import { Gradient } from '../../../ui/Gradient';
import { createThemedStyles, FLOATING_SHADOW, palette } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { getStatusTitle, isOwnTurn, needsOwnFleet } from '../game-status';
import { navigateToGame, useGame } from '../use-game';

const BUTTON_SIZE = 56;
const BUTTON_MARGIN = 8;

/** Returns the height that the button covers at the bottom of the chat, which is 0 without an open game. */
export function useGameButtonInset(chatId: string): number {
  const client = useClient();
  // Only opening or closing a game re-renders the chat screen.
  const hasOpenGame = useObservable(
    useMemo(
      () =>
        observeGame(client, chatId).pipe(
          map((game) => game !== null && isGameOpen(game)),
          skipWhile((isOpen) => !isOpen),
          distinctUntilChanged(),
        ),
      [client, chatId],
    ),
  );
  return hasOpenGame ? BUTTON_SIZE + BUTTON_MARGIN : 0;
}

export function FloatingGameButton({ chatId }: { chatId: string }): ReactNode {
  const styles = useStyles();
  const game = useGame(chatId);
  if (!game || !isGameOpen(game)) return null;
  return (
    <Touchable
      feedback="dim"
      aria-label={t('games.open')}
      aria-valuetext={getStatusTitle(game)}
      onPress={() => navigateToGame(chatId)}
      style={styles.button}
    >
      <Gradient style={styles.disc}>
        <ShipIcon size={26} color={palette.white} />
      </Gradient>
      {(isOwnTurn(game) || needsOwnFleet(game)) && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: BUTTON_MARGIN,
    bottom: BUTTON_MARGIN,
    borderRadius: BUTTON_SIZE / 2,
    boxShadow: FLOATING_SHADOW,
  },
  disc: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 15,
    height: 15,
    borderRadius: 8,
    backgroundColor: colors.danger,
  },
}));
