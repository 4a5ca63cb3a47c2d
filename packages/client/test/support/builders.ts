import type { Chat, Message } from '@messenger/protocol';

export function buildMessage(seq: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${seq}`,
    clientId: `client-${seq}`,
    chatId: 'chat',
    senderId: 'peer',
    seq,
    version: seq,
    kind: 'text',
    text: 'hello',
    createdAt: 0,
    ...fields,
  };
}

export function buildChat(fields: Partial<Chat> = {}): Chat {
  return {
    id: 'chat',
    type: 'group',
    title: 'Group',
    description: '',
    username: null,
    memberCount: 2,
    pinnedMessage: null,
    settings: { isMuted: false, isPinned: false, isHidden: false, clearedSeq: 0 },
    settingsVersion: 0,
    peer: null,
    role: 'member',
    createdAt: 0,
    version: 0,
    lastSeq: 0,
    lastMessage: null,
    unreadCount: 0,
    lastDeliveredSeq: 0,
    lastReadSeq: 0,
    peerDeliveredSeq: 0,
    peerReadSeq: 0,
    ...fields,
  };
}
