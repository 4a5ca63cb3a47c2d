import type { Chat } from '@messenger/protocol';
import type { AvatarSubject } from '../../ui/Avatar';
import { getUserAvatar } from '../users/user-display';

export function getChatAvatar(chat: Chat): AvatarSubject {
  return chat.peer ? getUserAvatar(chat.peer) : { id: chat.id, name: chat.title ?? '' };
}
