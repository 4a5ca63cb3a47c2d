import { chatEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { getChat, listChats } from './chat-queries';
import { createChat } from './create-chat';
import { removeMember } from './remove-member';

export function registerChatRoutes(http: HttpServer, context: ServerContext): void {
  http.route({
    ...chatEndpoints.createChat,
    handler: async ({ identity, body }) => ({ chat: await createChat(context, identity.userId, body) }),
  });

  http.route({
    ...chatEndpoints.listChats,
    handler: ({ identity, query }) => listChats(context.database, identity.userId, query),
  });

  http.route({
    ...chatEndpoints.getChat,
    handler: async ({ identity, params }) => ({
      chat: await getChat(context.database, identity.userId, params.chatId),
    }),
  });

  http.route({
    ...chatEndpoints.removeMember,
    handler: async ({ identity, params }) => {
      await removeMember(context, identity.userId, params.chatId, params.userId);
      return {};
    },
  });
}
