import type { ReactNode } from 'react';
import { EffectAnimation } from '../effects/EffectAnimation';
import { StickerZoom } from '../stickers/StickerZoom';
import type { QueuedEffect } from './use-effect-queue';

/** Plays the effect of one message over the chat. */
export function EffectLayer({
  effect,
  sticker,
  onFinished,
}: QueuedEffect & { onFinished: () => void }): ReactNode {
  return (
    <>
      <EffectAnimation effect={effect} onFinished={onFinished} />
      {sticker && <StickerZoom sticker={sticker} />}
    </>
  );
}
