import type { Message, User } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import type { Entity } from '../../database/table';
import type { TableStore } from '../../database/table-store';
import type { OutboxAction } from '../../outbox/outbox-action';
import { queryOutboxItems } from '../../outbox/outbox-items';
import type { OutboxItem } from '../../outbox/outbox-table';
import { findLastCachedMessage } from '../messages/message-queries';
import {
  attachUsers,
  buildMessageViews,
  listReferencedUserIds,
  type MessageView,
} from '../messages/message-view';
import { queryUsers } from '../users/user-queries';
import type { LocalChat } from './chats-table';

/** A chat with the user's unconfirmed actions applied. */
export interface ChatView extends LocalChat {
  peer: User | null;
  previewMessage: MessageView | null;
  pinnedMessageView: MessageView | null;
}

/** The tables on which a ChatView depends. */
export function getChatViewStores({ database }: ClientContext): TableStore<Entity>[] {
  return [database.chats, database.outbox, database.users];
}

export function isListed(chat: ChatView): boolean {
  return (
    chat.type !== 'direct' || chat.previewMessage !== null || chat.draft !== '' || chat.settings.isHidden
  );
}

function applyAction(chat: LocalChat, action: OutboxAction): LocalChat {
  switch (action.type) {
    case 'updateChatSettings': {
      const clearedSeq = Math.max(chat.settings.clearedSeq, action.changes.clearedSeq ?? 0);
      return { ...chat, settings: { ...chat.settings, ...action.changes, clearedSeq } };
    }
    case 'setPinnedMessage':
      return { ...chat, pinnedMessage: action.message };
    default:
      return chat;
  }
}

export function applyOutboxToChat(chat: LocalChat, outboxItems: OutboxItem[]): LocalChat {
  return outboxItems
    .filter((item) => item.queueId === chat.id)
    .map((item) => item.action)
    .reduce(applyAction, chat);
}

/** Returns the newest stored message that none of outboxItems deletes. */
async function findLastVisibleMessage(
  { database }: ClientContext,
  chat: LocalChat,
  outboxItems: OutboxItem[],
): Promise<Message | null> {
  const deletedIds = outboxItems.flatMap(({ action }) =>
    action.type === 'deleteMessage' ? action.messageId : [],
  );
  if (!chat.lastMessage || !deletedIds.includes(chat.lastMessage.id)) return chat.lastMessage;
  return findLastCachedMessage(database, chat.id, deletedIds);
}

/** chat.pinnedMessage is a copy, which can be older than a cached edit or deletion. */
async function findPinnedMessage(
  { database }: ClientContext,
  { pinnedMessage }: LocalChat,
): Promise<Message | null> {
  if (!pinnedMessage) return null;
  const cachedMessage = await database.messages.findById(pinnedMessage.id);
  return cachedMessage && cachedMessage.version > pinnedMessage.version ? cachedMessage : pinnedMessage;
}

async function buildViewWithoutUsers(
  context: ClientContext,
  storedChat: LocalChat,
  outboxItems: OutboxItem[],
): Promise<ChatView> {
  const chatItems = outboxItems.filter((item) => item.queueId === storedChat.id);
  const chat = applyOutboxToChat(storedChat, chatItems);
  const buildViews = (message: Message | null): MessageView[] =>
    buildMessageViews(chat, message ? [message] : [], chatItems, context.userId);
  const pinnedMessage = await findPinnedMessage(context, chat);
  const pinnedMessageView = buildViews(pinnedMessage).find((view) => view.id === pinnedMessage?.id) ?? null;
  return {
    ...chat,
    peer: null,
    previewMessage: buildViews(await findLastVisibleMessage(context, chat, chatItems)).at(-1) ?? null,
    pinnedMessage: pinnedMessageView && pinnedMessage,
    pinnedMessageView,
  };
}

export async function queryChatViews(context: ClientContext, chats: LocalChat[]): Promise<ChatView[]> {
  if (chats.length === 0) return [];
  const outboxItems = await queryOutboxItems(context.database);
  const views = await Promise.all(chats.map((chat) => buildViewWithoutUsers(context, chat, outboxItems)));
  const userById = await queryUsers(context, [
    ...views.flatMap((view) => view.peerId ?? []),
    ...views.flatMap((view) => view.previewMessage ?? []).flatMap(listReferencedUserIds),
    ...views.flatMap((view) => view.pinnedMessageView ?? []).flatMap(listReferencedUserIds),
  ]);
  return views.map((view) => ({
    ...view,
    peer: userById[view.peerId ?? ''] ?? null,
    previewMessage: view.previewMessage && attachUsers(view.previewMessage, userById),
    pinnedMessageView: view.pinnedMessageView && attachUsers(view.pinnedMessageView, userById),
  }));
}
