import { APP_URL_SCHEME, inviteCodeSchema, memberEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { addMembers } from './add-members';
import { getChat } from './chat-queries';
import { getInviteCode, joinChat, previewInvite, replaceInviteCode, searchChannels } from './invites';
import { listMembers } from './list-members';
import { removeMember, setMemberRole } from './manage-members';

function registerInviteRoutes(http: HttpServer, context: ServerContext): void {
  const { database } = context;

  http.route({
    ...memberEndpoints.getInviteCode,
    handler: async ({ identity, params }) => ({
      inviteCode: await getInviteCode(database, identity.userId, params.chatId),
    }),
  });

  http.route({
    ...memberEndpoints.replaceInviteCode,
    handler: async ({ identity, params }) => ({
      inviteCode: await replaceInviteCode(context, identity.userId, params.chatId),
    }),
  });

  http.route({
    ...memberEndpoints.previewInvite,
    handler: async ({ params }) => ({ chat: await previewInvite(database, params.inviteCode) }),
  });

  http.route({
    ...memberEndpoints.joinChat,
    handler: async ({ identity, params }) => ({
      chat: await joinChat(context, identity.userId, params.inviteCode),
    }),
  });

  http.route({
    ...memberEndpoints.searchChannels,
    handler: async ({ query }) => ({ channels: await searchChannels(database, query.query) }),
  });

  // Other apps make an https link tappable, but not a link with the app's own scheme.
  http.route({
    method: 'GET',
    url: '/join/:inviteCode',
    config: { isPublic: true },
    schema: { summary: 'Redirect an invite link to the app', params: inviteCodeSchema },
    handler: ({ params }, reply) =>
      reply.redirect(`${APP_URL_SCHEME}://join/${encodeURIComponent(params.inviteCode)}`),
  });
}

export function registerMemberRoutes(http: HttpServer, context: ServerContext): void {
  http.route({
    ...memberEndpoints.listMembers,
    handler: ({ identity, params, query }) =>
      listMembers(context.database, identity.userId, params.chatId, query.cursor),
  });

  http.route({
    ...memberEndpoints.addMembers,
    handler: async ({ identity: { userId }, params: { chatId }, body }) => {
      await addMembers(context, userId, chatId, body.userIds);
      return { chat: await getChat(context, userId, chatId) };
    },
  });

  http.route({
    ...memberEndpoints.setMemberRole,
    handler: async ({ identity, params, body }) => {
      await setMemberRole(context, identity.userId, params, body.isAdmin);
      return {};
    },
  });

  http.route({
    ...memberEndpoints.removeMember,
    handler: async ({ identity, params }) => {
      await removeMember(context, identity.userId, params.chatId, params.userId);
      return {};
    },
  });

  registerInviteRoutes(http, context);
}
