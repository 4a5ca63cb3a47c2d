import type { GameView } from '@messenger/client';
import { isEliminated } from '@messenger/sea-battle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { getUserAvatar } from '../users/user-display';
import { listOpponentBoards } from './game-status';
import { formatPlayerLabel } from './game-text';
import type { BoardProps } from './SmallBoard';

export function PlayerAvatar({ game, board, size }: BoardProps & { size: number }): ReactNode {
  const user = game.userById[board.userId];
  return <Avatar subject={user ? getUserAvatar(user) : { id: board.userId, name: '' }} size={size} />;
}

function PlayerChip({ game, board, isSelected }: BoardProps & { isSelected?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.chip, { borderColor: colors.accent }, isSelected && { backgroundColor: colors.accent }]}
    >
      <PlayerAvatar game={game} board={board} size={26} />
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        color={isSelected ? 'onAccent' : 'accent'}
        style={[styles.label, isEliminated(board) && styles.eliminated]}
      >
        {formatPlayerLabel(game, board)}
      </Text>
    </View>
  );
}

/** Shows the status of every player except the viewer. */
export function PlayerChips({ game }: { game: GameView }): ReactNode {
  return (
    <View style={styles.row}>
      {listOpponentBoards(game).map((board) => (
        <View key={board.userId} style={styles.item}>
          <PlayerChip game={game} board={board} />
        </View>
      ))}
    </View>
  );
}

interface OpponentTabsProps {
  game: GameView;
  selectedId: string;
  onSelect: (userId: string) => void;
}

export function OpponentTabs({ game, selectedId, onSelect }: OpponentTabsProps): ReactNode {
  return (
    <View role="tablist" style={styles.row}>
      {listOpponentBoards(game).map((board) => (
        <Touchable
          key={board.userId}
          role="tab"
          aria-selected={board.userId === selectedId}
          onPress={() => onSelect(board.userId)}
          style={styles.item}
        >
          <PlayerChip game={game} board={board} isSelected={board.userId === selectedId} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  item: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    padding: 4,
    paddingRight: 10,
    borderRadius: 19,
    borderWidth: 1,
  },
  label: { flexShrink: 1, minWidth: 0 },
  eliminated: { textDecorationLine: 'line-through' },
});
