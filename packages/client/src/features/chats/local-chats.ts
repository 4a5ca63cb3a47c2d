import { type Chat, getDirectChatId, type User } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { createLocalChat } from '../../sync/chat-state';
import type { LocalChat } from './chats-table';

/** Applies the fields that getChanges returns. Does nothing if the chat is not cached. */
export function updateLocalChat(
  { database }: ClientContext,
  chatId: string,
  getChanges: (chat: LocalChat) => Partial<LocalChat>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const chat = await database.chats.findById(chatId);
    if (chat) transaction.saveValue(database.chats, { ...chat, ...getChanges(chat) });
  });
}

export function saveDraft(context: ClientContext, chatId: string, text: string): Promise<void> {
  const draft = text.trim() === '' ? '' : text;
  return updateLocalChat(context, chatId, (chat) =>
    draft === '' || draft === chat.draft ? { draft } : { draft, lastLocalActivityAt: context.clock.now() },
  );
}

export function buildEmptyDirectChat(id: string, peerId: string, createdAt: number): LocalChat {
  const snapshot: Chat = {
    id,
    type: 'direct',
    title: null,
    description: '',
    username: null,
    avatarKey: null,
    peer: null,
    role: 'member',
    memberCount: 2,
    createdAt,
    settings: { isMuted: false, isPinned: false, isHidden: false, clearedSeq: 0 },
    settingsVersion: 0,
    lastMessage: null,
    pinnedMessage: null,
    version: 0,
    lastSeq: 0,
    unreadCount: 0,
    lastDeliveredSeq: 0,
    lastReadSeq: 0,
    peerDeliveredSeq: 0,
    peerReadSeq: 0,
  };
  return { ...createLocalChat(snapshot, 0), peerId, existsOnServer: false };
}

/** Returns the id of the direct chat with peer, without using the network. The first message creates it on the server. */
export async function openDirectChat(
  { database, clock, userId }: ClientContext,
  peer: User,
): Promise<string> {
  const chatId = getDirectChatId(userId, peer.id);
  await database.runTransaction(async (transaction) => {
    if (await database.chats.findById(chatId)) return;
    transaction.saveValue(database.chats, buildEmptyDirectChat(chatId, peer.id, clock.now()));
    if (!(await database.users.findById(peer.id))) transaction.saveValue(database.users, peer);
  });
  return chatId;
}
