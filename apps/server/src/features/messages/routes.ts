import { messageEndpoints, receiptEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { deleteMessage } from './delete-message';
import { listChanges, listMessages } from './message-queries';
import { updateReceipts } from './receipts';

export function registerMessageRoutes(http: HttpServer, context: ServerContext): void {
  http.route({
    ...messageEndpoints.listMessages,
    handler: ({ identity, params, query }) =>
      listMessages(context.database, identity.userId, params.chatId, query),
  });

  http.route({
    ...messageEndpoints.deleteMessage,
    handler: async ({ identity, params }) => ({
      message: await deleteMessage(context, identity.userId, params.chatId, params.messageId),
    }),
  });

  http.route({
    ...messageEndpoints.syncMessages,
    handler: async ({ identity, body }) => ({
      changes: await listChanges(context.database, identity.userId, body.cursors),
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
