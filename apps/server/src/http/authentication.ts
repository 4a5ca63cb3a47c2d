import type { ServerContext } from '../context';
import { assertSessionExists } from '../features/auth/sessions';
import { type Identity, verifyAccessOrUploadToken, verifyAccessToken } from '../features/auth/tokens';
import type { HttpServer } from './http-server';

declare module 'fastify' {
  interface FastifyContextConfig {
    isPublic?: boolean;
    acceptsUploadToken?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    identity: Identity;
  }
}

/** Requires a valid access token on every route that does not declare config.isPublic. */
export function registerAuthentication(http: HttpServer, context: ServerContext): void {
  http.decorateRequest('identity');
  http.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const accessToken = request.headers.authorization?.replace(/^Bearer +/i, '') ?? '';
    const identity = request.routeOptions.config.acceptsUploadToken
      ? await verifyAccessOrUploadToken(context, accessToken)
      : await verifyAccessToken(context, accessToken);
    await context.rateLimiter.consumePoint('requestPerSession', identity.sessionId);
    await assertSessionExists(context.database, identity.sessionId);
    request.identity = identity;
  });
}
