import swagger from '@fastify/swagger';
import { ApiError, emptyResponseSchema, MAX_PAYLOAD_BYTES } from '@messenger/protocol';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerDependencies } from '../context';
import { handleConnectionError, handleRequestError } from './error-handler';
import { openApiOptions } from './openapi';
import { createResponseSerializer } from './response-serializer';

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

// Fastify has no timeout by default, so a stalled upload would keep its socket and its file open forever.
export const IDLE_TIMEOUT_MS = 120_000;

// Fastify's own request log holds the URL, whose query string can contain a phone number or search text.
function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const { method, routeOptions } = request;
  request.log.info(
    { method, route: routeOptions.url, status: reply.statusCode, durationMs: reply.elapsedTime },
    'request completed',
  );
  done();
}

// iOS would keep responses in its URL cache, where they outlive a sign-out. A route can replace the header.
function disableCaching(_request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  reply.header('cache-control', 'no-store');
  done();
}

export async function createHttpServer({
  config,
  databasePool,
  logger,
}: ServerDependencies): Promise<HttpServer> {
  const loggerInstance: FastifyBaseLogger = logger;
  const http = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_PAYLOAD_BYTES,
    connectionTimeout: IDLE_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    frameworkErrors: handleRequestError,
    clientErrorHandler: handleConnectionError,
  }).withTypeProvider<ZodTypeProvider>();

  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(createResponseSerializer);
  http.setErrorHandler(handleRequestError);
  http.setNotFoundHandler((request) => {
    throw new ApiError('route_not_found', `no route matches ${request.method} ${request.url}`);
  });
  http.addHook('onRequest', disableCaching);
  http.addHook('onResponse', logResponse);
  await http.register(swagger, openApiOptions);

  http.get(
    '/health',
    {
      config: { isPublic: true },
      schema: { summary: 'Check that the process is running', response: { 200: emptyResponseSchema } },
    },
    () => ({}),
  );
  http.get(
    '/ready',
    {
      config: { isPublic: true },
      schema: { summary: 'Check that the node can serve requests', response: { 200: emptyResponseSchema } },
    },
    // Redis is not checked: a node still works without it, and an outage would make every node unready.
    async () => {
      await databasePool.query('select 1').catch((error: unknown) => {
        throw new ApiError('database_unavailable', 'PostgreSQL is unreachable', { cause: error });
      });
      return {};
    },
  );
  return http;
}
