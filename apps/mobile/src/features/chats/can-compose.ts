import type { ChatView } from '@messenger/client';
import { canPost } from '@messenger/protocol';

/** True if the chat's screen has a composer, which replying and editing need. */
export function canCompose(chat: ChatView): boolean {
  return canPost(chat) && !chat.peer?.isDeleted && !chat.peer?.isBlocked;
}
