import { authEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { resetPassword, signInWithCode, verifyEmail } from './code-auth';
import { sendCode } from './codes';
import { changePassword, signInWithPassword, signUp } from './password-auth';
import { refreshSession, revokeSession } from './sessions';
import { verifyRefreshToken } from './tokens';

export function registerAuthRoutes(http: HttpServer, context: ServerContext): void {
  const { rateLimiter } = context;

  http.route({
    ...authEndpoints.signUp,
    handler: async ({ body, ip }) => {
      await rateLimiter.consumePoint('signUpPerAddress', ip);
      await rateLimiter.consumePoint('signUpPerLogin', body.login);
      return signUp(context, body);
    },
  });

  http.route({
    ...authEndpoints.signIn,
    handler: async ({ body, ip }) => {
      await rateLimiter.consumePoint('credentialsPerAddress', ip);
      await rateLimiter.consumePoint('passwordPerAccount', body.login);
      return signInWithPassword(context, body);
    },
  });

  http.route({
    ...authEndpoints.requestCode,
    handler: async ({ body, ip }) => {
      await rateLimiter.consumePoint('codeRequestPerAddress', ip);
      await rateLimiter.consumePoint('codeRequestPerEmail', body.email);
      await sendCode(context, body.email, body.purpose);
      return {};
    },
  });

  http.route({
    ...authEndpoints.signInWithCode,
    handler: async ({ body, ip }) => {
      await rateLimiter.consumePoint('credentialsPerAddress', ip);
      return signInWithCode(context, body);
    },
  });

  http.route({
    ...authEndpoints.resetPassword,
    handler: async ({ body, ip }) => {
      await rateLimiter.consumePoint('credentialsPerAddress', ip);
      return resetPassword(context, body);
    },
  });

  http.route({
    ...authEndpoints.verifyEmail,
    handler: async ({ body, identity, ip }) => {
      await rateLimiter.consumePoint('credentialsPerAddress', ip);
      return { user: await verifyEmail(context, identity.userId, body.code) };
    },
  });

  http.route({
    ...authEndpoints.changePassword,
    handler: async ({ body, identity }) => ({ user: await changePassword(context, identity, body) }),
  });

  http.route({
    ...authEndpoints.refreshTokens,
    handler: ({ body }) => refreshSession(context, body.refreshToken),
  });

  http.route({
    ...authEndpoints.signOut,
    handler: async ({ body }) => {
      const { userId, sessionId } = await verifyRefreshToken(context, body.refreshToken);
      await revokeSession(context, userId, sessionId);
      return {};
    },
  });
}
