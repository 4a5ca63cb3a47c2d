import type { Chat, ChatPreview } from '@messenger/protocol';
import { t } from '../../i18n/translate';
import type { AvatarSubject } from '../../ui/Avatar';
import { getUserAvatar } from '../users/user-display';

export function getChatAvatar(chat: ChatPreview & Partial<Pick<Chat, 'peer'>>): AvatarSubject {
  return chat.peer
    ? getUserAvatar(chat.peer)
    : { id: chat.id, name: chat.title ?? '', avatarKey: chat.avatarKey };
}

export function formatMemberCount({ type, memberCount }: ChatPreview): string {
  return t(type === 'channel' ? 'chats.subscriberCount' : 'chats.memberCount', { count: memberCount });
}
