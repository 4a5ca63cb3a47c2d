export * from './api/errors';
export type { ConnectionState } from './api/gateway-connection';
export * from './client';
export * from './clock';
export { DatabaseClosedError } from './database/local-database';
export { databaseAdapterOptions } from './database/schema';
export * from './dependencies';
export * from './features/auth/session-manager';
export * from './features/auth/sign-in';
export * from './features/blocks/blocks';
export type * from './features/calls/call-dependencies';
export { CallManager } from './features/calls/call-manager';
export type { CallSession } from './features/calls/call-session';
export type * from './features/calls/call-view';
export { clearChat, setPinnedMessage, updateChatSettings } from './features/chats/chat-actions';
export * from './features/chats/chat-administration';
export * from './features/chats/chat-list';
export type { ChatView } from './features/chats/chat-view';
export { openDirectChat, saveDraft } from './features/chats/local-chats';
export * from './features/contacts/contact-suggestions';
export { setContactName } from './features/contacts/edit-contacts';
export * from './features/contacts/local-search';
export * from './features/contacts/remote-search';
export * from './features/games/games';
export * from './features/media';
export * from './features/media/shared-media';
export {
  clearDiscardedMessages,
  type DiscardedMessage,
  observeDiscardedMessages,
} from './features/messages/discarded-messages';
export * from './features/messages/forward-message';
export { deleteMessage, editMessage, setReaction } from './features/messages/message-actions';
export type { MessageStatus, MessageView } from './features/messages/message-view';
export { markChatRead } from './features/messages/receipt-sync';
export * from './features/messages/search-messages';
export { type SendOptions, sendText } from './features/messages/send-message';
export * from './features/messages/timeline';
export * from './features/messages/timeline-window';
export type { Typist } from './features/messages/typing-tracker';
export * from './features/notifications/push-token-sync';
export * from './features/notifications/read-chats';
export type { PresenceByUserId } from './features/presence/presence-watcher';
export * from './features/recording/voice-drafts';
export * from './features/settings/change-login';
export * from './features/settings/download-export';
export * from './features/stickers/send-sticker';
export * from './features/stories';
export { changePassword, updateAccount, verifyEmail } from './features/users/account';
export { observeUsers, type UserById } from './features/users/user-queries';
export {
  listActionMedia,
  observeOutboxItems,
  queryOutboxItems,
  requeueOutboxItem,
} from './outbox/outbox-items';
export { RETRY_TIMEOUT_CODE } from './outbox/retry-policy';
export * from './stored-value';
