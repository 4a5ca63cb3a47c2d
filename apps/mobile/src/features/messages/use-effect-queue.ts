import type { MessageView } from '@messenger/client';
import { useCallback, useState } from 'react';
import { useServices } from '../../shell/app-services';
import { getEffectByKey } from '../effects/effect-catalog';
import type { Sticker } from '../stickers/sticker-store';

const MAX_QUEUED_EFFECT_COUNT = 3;

export interface QueuedEffect {
  messageId: string;
  effect: number;
  sticker?: Sticker;
}

interface EffectQueue {
  activeEffect?: QueuedEffect;
  /** Does nothing for a message that has neither an effect nor a premium sticker. */
  enqueueEffect: (message: MessageView) => void;
  dequeueEffect: () => void;
}

/** Orders the effects of messages, so that they play one after another. */
export function useEffectQueue(): EffectQueue {
  const { stickerStore } = useServices();
  const [queue, setQueue] = useState<QueuedEffect[]>([]);

  const enqueueEffect = useCallback(
    (message: MessageView) => {
      const sticker = stickerStore.findSticker(message.stickerId);
      const effect = sticker?.effectKey ? getEffectByKey(sticker.effectKey) : message.effect;
      if (!effect) return;
      setQueue((entries) =>
        entries.some(({ messageId }) => messageId === message.id)
          ? entries
          : [...entries, { messageId: message.id, effect, sticker }].slice(0, MAX_QUEUED_EFFECT_COUNT),
      );
    },
    [stickerStore],
  );

  return {
    activeEffect: queue[0],
    enqueueEffect,
    dequeueEffect: () => setQueue((entries) => entries.slice(1)),
  };
}
