import { Readable } from 'node:stream';
import { settingsEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { sendUserCode } from '../auth/codes';
import { assertCurrentPassword } from '../auth/credentials';
import { listDevices, revokeSession } from '../auth/sessions';
import { changePhone, confirmEmailChange, removeEmail } from './change-login';
import { deleteAccount } from './delete-account';
import { serializeExport } from './export-data';

export function registerSettingsRoutes(http: HttpServer, context: ServerContext): void {
  const { database, rateLimiter } = context;

  http.route({
    ...settingsEndpoints.listDevices,
    handler: async ({ identity }) => ({ devices: await listDevices(database, identity) }),
  });

  http.route({
    ...settingsEndpoints.revokeSession,
    handler: async ({ identity, params }) => {
      await revokeSession(context, identity.userId, params.sessionId);
      return {};
    },
  });

  http.route({
    ...settingsEndpoints.checkPassword,
    handler: async ({ identity, body }) => {
      await assertCurrentPassword(context, identity.userId, body.password);
      return {};
    },
  });

  http.route({
    ...settingsEndpoints.changePhone,
    handler: async ({ identity, body }) => {
      await rateLimiter.consumePoint('loginChangePerUser', identity.userId);
      await assertCurrentPassword(context, identity.userId, body.password);
      return { user: await changePhone(context, identity, body.phone) };
    },
  });

  http.route({
    ...settingsEndpoints.requestEmailChange,
    handler: async ({ identity: { userId }, body: { email, password }, ip }) => {
      await rateLimiter.consumePoint('loginChangePerUser', userId);
      await assertCurrentPassword(context, userId, password);
      await rateLimiter.consumePoint('codeRequestPerAddress', ip);
      await rateLimiter.consumePoint('codeRequestPerEmail', email);
      await sendUserCode(context, { userId, email, purpose: 'changeEmail' });
      return {};
    },
  });

  http.route({
    ...settingsEndpoints.confirmEmailChange,
    handler: async ({ identity, body, ip }) => {
      await rateLimiter.consumePoint('credentialsPerAddress', ip);
      return { user: await confirmEmailChange(context, identity, body) };
    },
  });

  http.route({
    ...settingsEndpoints.removeEmail,
    handler: async ({ identity, body }) => {
      await assertCurrentPassword(context, identity.userId, body.password);
      return { user: await removeEmail(context, identity) };
    },
  });

  http.route({
    ...settingsEndpoints.exportData,
    handler: async ({ identity }, reply) => {
      await rateLimiter.consumePoint('exportPerUser', identity.userId);
      return reply
        .type('application/json; charset=utf-8')
        .send(Readable.from(serializeExport(context, identity)));
    },
  });

  http.route({
    ...settingsEndpoints.deleteAccount,
    handler: async ({ identity, body }) => {
      await assertCurrentPassword(context, identity.userId, body.password);
      await deleteAccount(context, identity.userId);
      return {};
    },
  });
}
