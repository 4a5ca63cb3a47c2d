import { chatEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { getChat, listChats } from './chat-queries';
import { createChat } from './create-chat';
import { deleteChat } from './delete-chat';
import { setPinnedMessage, updateChatInfo, updateChatSettings } from './update-chat';

export function registerChatRoutes(http: HttpServer, context: ServerContext): void {
  http.route({
    ...chatEndpoints.createChat,
    handler: async ({ identity, body }) => ({ chat: await createChat(context, identity.userId, body) }),
  });

  http.route({
    ...chatEndpoints.listChats,
    handler: ({ identity, query }) => listChats(context, identity.userId, query),
  });

  http.route({
    ...chatEndpoints.getChat,
    handler: async ({ identity, params }) => ({
      chat: await getChat(context, identity.userId, params.chatId),
    }),
  });

  http.route({
    ...chatEndpoints.updateChat,
    handler: async ({ identity: { userId }, params: { chatId }, body }) => {
      await updateChatInfo(context, userId, chatId, body);
      return { chat: await getChat(context, userId, chatId) };
    },
  });

  http.route({
    ...chatEndpoints.deleteChat,
    handler: async ({ identity, params }) => {
      await deleteChat(context, identity.userId, params.chatId);
      return {};
    },
  });

  http.route({
    ...chatEndpoints.updateChatSettings,
    handler: async ({ identity: { userId }, params: { chatId }, body }) => {
      await updateChatSettings(context, userId, chatId, body);
      return { chat: await getChat(context, userId, chatId) };
    },
  });

  http.route({
    ...chatEndpoints.setPinnedMessage,
    handler: async ({ identity: { userId }, params: { chatId }, body }) => {
      await setPinnedMessage(context, userId, chatId, body.messageId);
      return { chat: await getChat(context, userId, chatId) };
    },
  });
}
