import { ApiError, type ClientEvents, handshakeSchema, MAX_PAYLOAD_BYTES } from '@messenger/protocol';
import { Server } from 'socket.io';
import type { Cluster } from '../cluster/cluster';
import type { ServerContext } from '../context';
import { createRevokedSessionError } from '../features/auth/sessions';
import { verifyAccessToken } from '../features/auth/tokens';
import { toApiError } from '../http/error-handler';
import type { HttpServer } from '../http/http-server';
import { enforceConnectionLimits } from './connection-limits';
import { dispatchEvent, type EventHandlers } from './event-dispatch';
import type { Gateway, GatewaySocket } from './gateway-types';
import { reconcileSocket } from './reconcile-sockets';
import { getChatRoom, getSessionRoom, getUserRoom } from './rooms';

// Both sides detect a connection that died without closing within the sum of these two values.
const PING_INTERVAL_MS = 15_000;
const PING_TIMEOUT_MS = 10_000;

export function createGateway(http: HttpServer, cluster: Cluster): Gateway {
  const gateway: Gateway = new Server(http.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });
  cluster.attachGateway(gateway);
  // Closing the transports makes clients reconnect. disconnectSockets() would tell them not to.
  http.addHook('preClose', (done) => {
    gateway.engine.close();
    done();
  });
  return gateway;
}

/** Runs before the client sees `connect`, so a client that then fetches the chat list misses no change. */
async function authenticateSocket(context: ServerContext, socket: GatewaySocket): Promise<void> {
  const handshake = handshakeSchema.safeParse(socket.handshake.auth);
  if (!handshake.success) throw new ApiError('invalid_access_token', 'auth.accessToken must be a string');
  const identity = await verifyAccessToken(context, handshake.data.accessToken);
  const chatIds = await context.sessionChatsBatcher.processInput(identity.sessionId);
  if (!chatIds) throw createRevokedSessionError(identity.sessionId);
  socket.data = {
    ...identity,
    deviceKind: handshake.data.deviceKind,
    isForeground: handshake.data.isForeground,
  };
  await socket.join([
    getUserRoom(identity.userId),
    getSessionRoom(identity.sessionId),
    ...chatIds.map(getChatRoom),
  ]);
}

/** Engine.IO writes each buffered packet separately. Corking makes them one system call. */
function combineBufferedWrites(connection: GatewaySocket['conn']): void {
  const tcpSocket = connection.request.socket;
  connection.on('flush', () => tcpSocket.cork());
  connection.on('drain', () => tcpSocket.uncork());
}

export function acceptConnections(context: ServerContext, handlers: EventHandlers<ClientEvents>): void {
  context.gateway.engine.on('connection', (connection: GatewaySocket['conn']) => {
    enforceConnectionLimits(context, connection);
    combineBufferedWrites(connection);
  });

  context.gateway.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      (error: unknown) => {
        const apiError = toApiError(error, context.logger);
        next(Object.assign(new Error(apiError.code), { data: apiError.toResponse() }));
      },
    );
  });

  context.gateway.on('connection', (socket) => {
    socket.onAny((eventName: unknown, ...eventArguments: unknown[]) => {
      void dispatchEvent(context, handlers, socket, String(eventName), eventArguments);
    });
    // socketsJoin, socketsLeave and disconnectSockets skip a socket that is still in its handshake.
    reconcileSocket(context, socket).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'closing a socket whose rooms could not be reconciled');
      socket.conn.close();
    });
  });
}
