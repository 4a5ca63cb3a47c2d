import type { MessageView } from '@messenger/client';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { useIsScreenVisible } from '../../shell/use-is-screen-visible';
import { EffectAnimation } from '../effects/EffectAnimation';

const MAX_QUEUED_EFFECT_COUNT = 3;

export interface EffectLayerHandle {
  /** Does nothing for a message without an effect. */
  playEffect: (message: MessageView) => void;
}

/** Plays the effects of messages one after another, over the chat, while the screen is visible. */
export function EffectLayer({ ref }: { ref: Ref<EffectLayerHandle> }): ReactNode {
  const isVisible = useIsScreenVisible();
  const [queue, setQueue] = useState<MessageView[]>([]);

  useImperativeHandle(ref, () => ({
    playEffect(message) {
      if (!message.effect) return;
      setQueue((messages) =>
        messages.some(({ id }) => id === message.id)
          ? messages
          : [...messages, message].slice(0, MAX_QUEUED_EFFECT_COUNT),
      );
    },
  }));

  const [message] = queue;
  if (!isVisible || !message?.effect) return null;
  return (
    <EffectAnimation
      key={message.id}
      effect={message.effect}
      onFinished={() => setQueue((messages) => messages.slice(1))}
    />
  );
}
