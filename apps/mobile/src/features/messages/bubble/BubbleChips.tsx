import type { MessageView } from '@messenger/client';
import { createElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../../i18n/translate';
import { Text } from '../../../ui/Text';
import { getEffectIcon, getEffectName } from '../../effects/effect-catalog';
import { useToggleReaction } from '../actions/use-toggle-reaction';
import { useChatControls } from '../chat-controls';
import { BubbleButton } from './BubbleButton';
import type { BubbleColors } from './use-bubble-colors';

const HIT_SLOP = { top: 8, bottom: 8 };

export function hasChips({ reactions = [], effect }: MessageView): boolean {
  return reactions.length > 0 || Boolean(effect);
}

/** The reactions of a message, and the button that replays its effect. */
export function BubbleChips({ message, colors }: { message: MessageView; colors: BubbleColors }): ReactNode {
  const toggleReaction = useToggleReaction(message);
  const { playEffect } = useChatControls();
  const { reactions, ownReaction, effect = 0 } = message;
  return (
    <>
      {reactions?.map(({ emoji, count }) => (
        <BubbleButton
          key={emoji}
          aria-selected={emoji === ownReaction}
          hitSlop={HIT_SLOP}
          onPress={() => toggleReaction(emoji)}
          style={[
            styles.chip,
            { backgroundColor: emoji === ownReaction ? colors.accent : colors.accentTint },
          ]}
        >
          <Text variant="label" style={{ color: emoji === ownReaction ? colors.onAccent : colors.accent }}>
            {emoji} {count}
          </Text>
        </BubbleButton>
      ))}
      {effect > 0 && (
        <BubbleButton
          aria-label={t('messages.replayEffect', { name: getEffectName(effect) })}
          hitSlop={HIT_SLOP}
          onPress={() => playEffect(message)}
          style={[styles.chip, { backgroundColor: colors.accentTint }]}
        >
          {createElement(getEffectIcon(effect), { size: 16, color: colors.accent })}
        </BubbleButton>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: 44,
    minHeight: 28,
    paddingHorizontal: 8,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
