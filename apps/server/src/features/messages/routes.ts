import { messageEndpoints, receiptEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { deleteMessage } from './delete-message';
import { editMessage } from './edit-message';
import { listChanges } from './list-changes';
import { getMessage, listMessages } from './message-queries';
import { setReaction } from './reactions';
import { updateReceipts } from './receipts';
import { searchMessages } from './search-messages';

export function registerMessageRoutes(http: HttpServer, context: ServerContext): void {
  const { database } = context;

  http.route({
    ...messageEndpoints.listMessages,
    handler: ({ identity, params, query }) => listMessages(database, identity.userId, params.chatId, query),
  });

  http.route({
    ...messageEndpoints.editMessage,
    handler: async ({ identity: { userId }, params, body }) => {
      await editMessage(context, userId, params, body.text);
      return { message: await getMessage(database, userId, params) };
    },
  });

  http.route({
    ...messageEndpoints.deleteMessage,
    handler: async ({ identity: { userId }, params, query }) => {
      await deleteMessage(context, userId, params, query.scope);
      return { message: await getMessage(database, userId, params) };
    },
  });

  http.route({
    ...messageEndpoints.setReaction,
    handler: async ({ identity: { userId }, params, body }) => {
      await setReaction(context, userId, params, body.emoji);
      return { message: await getMessage(database, userId, params) };
    },
  });

  http.route({
    ...messageEndpoints.searchMessages,
    handler: ({ identity, query }) => searchMessages(database, identity.userId, query),
  });

  http.route({
    ...messageEndpoints.syncMessages,
    handler: async ({ identity, body }) => ({
      changes: await listChanges(database, identity.userId, body.cursors),
    }),
  });

  http.route({
    ...receiptEndpoints.updateReceipts,
    handler: async ({ identity, body }) => {
      await updateReceipts(context, identity.userId, body.receipts);
      return {};
    },
  });
}
