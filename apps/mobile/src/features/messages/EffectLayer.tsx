import type { MessageView } from '@messenger/client';
import { Fragment, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { useServices } from '../../shell/app-services';
import { useIsScreenVisible } from '../../shell/use-is-screen-visible';
import { getEffectByKey } from '../effects/effect-catalog';
import { EffectAnimation } from '../effects/EffectAnimation';
import type { Sticker } from '../stickers/sticker-store';
import { StickerZoom } from '../stickers/StickerZoom';

const MAX_QUEUED_EFFECT_COUNT = 3;

interface QueuedEffect {
  messageId: string;
  effect: number;
  sticker?: Sticker;
}

export interface EffectLayerHandle {
  /** Does nothing for a message that has neither an effect nor a premium sticker. */
  playEffect: (message: MessageView) => void;
}

/** Plays the effects of messages one after another, over the chat, while the screen is visible. */
export function EffectLayer({ ref }: { ref: Ref<EffectLayerHandle> }): ReactNode {
  const isVisible = useIsScreenVisible();
  const { stickerStore } = useServices();
  const [queue, setQueue] = useState<QueuedEffect[]>([]);

  useImperativeHandle(ref, () => ({
    playEffect(message) {
      const sticker = stickerStore.findSticker(message.stickerId);
      const effect = sticker?.effectKey ? getEffectByKey(sticker.effectKey) : message.effect;
      if (!effect) return;
      setQueue((entries) =>
        entries.some(({ messageId }) => messageId === message.id)
          ? entries
          : [...entries, { messageId: message.id, effect, sticker }].slice(0, MAX_QUEUED_EFFECT_COUNT),
      );
    },
  }));

  const [entry] = queue;
  if (!isVisible || !entry) return null;
  return (
    <Fragment key={entry.messageId}>
      <EffectAnimation effect={entry.effect} onFinished={() => setQueue((entries) => entries.slice(1))} />
      {entry.sticker && <StickerZoom sticker={entry.sticker} />}
    </Fragment>
  );
}
