import type { MessageView } from '@messenger/client';
import { useState } from 'react';
import { useClient } from '../../../shell/app-services';
import { useChatControls } from '../chat-controls';
import type { UnreadRange } from './timeline-rows';

/**
 * Returns a function to call for each displayed message. It plays the effect of a message that was unread
 * when the chat opened, or was written since. Opening marks the chat read, so no later visit plays it again.
 */
export function useFirstDisplayEffects(unreadRange: UnreadRange): (message: MessageView) => void {
  const { playEffect } = useChatControls();
  const [openedAt] = useState(useClient().clock.now);
  const [displayedIds] = useState(() => new Set<string>());

  function isNewMessage({ seq, status, createdAt }: MessageView): boolean {
    if (seq === null) return createdAt >= openedAt;
    return seq > (status === null ? unreadRange.afterSeq : unreadRange.lastSeq);
  }

  return (message) => {
    if (!displayedIds.has(message.id) && isNewMessage(message)) playEffect(message);
    displayedIds.add(message.id);
  };
}
