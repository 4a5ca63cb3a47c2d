import type { GameView } from '@messenger/client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { formatMove } from '../game-text';
import { notebookStyles } from '../notebook/notebook-theme';

export function MoveLog({ game }: { game: GameView }): ReactNode {
  const { colors } = useTheme();
  if (game.moveCount === 0) {
    return (
      <Text variant="footnote" style={notebookStyles.caption}>
        {t('games.noMoves')}
      </Text>
    );
  }
  return (
    <View>
      {game.recentMoves.map((move) => (
        <View
          key={move.moveNumber}
          accessible
          aria-label={formatMove(game, move, 'moveDescription')}
          style={[styles.line, { borderColor: colors.separator }]}
        >
          <Text variant="footnote" style={notebookStyles.italic}>
            {formatMove(game, move, 'move')}{' '}
            <Text variant="footnote" style={move.result !== 'miss' && [styles.hit, { color: colors.danger }]}>
              {t(`games.result.${move.result}`)}
            </Text>
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 6, borderBottomWidth: 1 },
  hit: { fontWeight: '700' },
});
