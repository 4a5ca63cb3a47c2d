import type { MessageView } from '@messenger/client';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { t } from '../../../i18n/translate';
import { useOverlay } from '../../../ui/OverlayProvider';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useToggleReaction } from './use-toggle-reaction';

const REACTION_EMOJIS = '❤️ 👍 😂 🔥 😮 😢 🎉 🙏 👎 👏 🤔 😍 🤯 👌 💯 😡 👀 🤝 😴 🏆'.split(' ');

export function ReactionBar({ message }: { message: MessageView }): ReactNode {
  const styles = useStyles();
  const { hideOverlay } = useOverlay();
  const toggleReaction = useToggleReaction(message);

  function selectEmoji(emoji: string): void {
    hideOverlay();
    toggleReaction(emoji);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {REACTION_EMOJIS.map((emoji) => (
        <Touchable
          key={emoji}
          aria-label={t('messages.reactWith', { emoji })}
          aria-selected={emoji === message.ownReaction}
          onPress={() => selectEmoji(emoji)}
          style={[styles.button, emoji === message.ownReaction && styles.selected]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Half of the seventh emoji is visible, which shows that the bar scrolls.
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    width: MIN_TOUCH_SIZE * 6.6,
    borderRadius: 26,
    backgroundColor: colors.card,
  },
  content: { padding: 4 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.accentTint },
  emoji: { fontSize: 26 },
}));
