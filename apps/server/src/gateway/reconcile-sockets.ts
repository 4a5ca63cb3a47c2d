import type { ServerContext } from '../context';
import type { PeriodicJob } from '../periodic-jobs';
import type { GatewaySocket } from './gateway-types';
import { getChatRoom, isChatRoom } from './rooms';
import { SESSION_BATCH_SIZE } from './session-chats';

/** Makes the chat rooms of socket equal to its user's memberships, or disconnects it if its session is revoked. */
export async function reconcileSocket(context: ServerContext, socket: GatewaySocket): Promise<void> {
  // Reading the rooms before the query preserves a join or leave that happens while the query runs.
  const joinedRooms = new Set([...socket.rooms].filter(isChatRoom));
  const chatIds = await context.sessionChatsBatcher.processInput(socket.data.sessionId);
  if (!chatIds) {
    socket.disconnect(true);
    return;
  }
  const expectedRooms = new Set(chatIds.map(getChatRoom));
  await socket.join([...expectedRooms].filter((room) => !joinedRooms.has(room)));
  for (const room of joinedRooms) {
    if (!expectedRooms.has(room)) await socket.leave(room);
  }
}

/** Queues one batch at a time, so that a handshake never waits behind all of the node's sockets. */
async function reconcileAllSockets(context: ServerContext): Promise<void> {
  const sockets = [...context.gateway.sockets.sockets.values()];
  for (let index = 0; index < sockets.length; index += SESSION_BATCH_SIZE) {
    const batch = sockets.slice(index, index + SESSION_BATCH_SIZE);
    await Promise.all(batch.map((socket) => reconcileSocket(context, socket)));
  }
}

async function reconcileSocketsDuringOutage(context: ServerContext): Promise<void> {
  if (!context.cluster.isConnected()) await reconcileAllSockets(context);
}

/**
 * A revocation or membership change does not reach this node while Redis is unreachable. It is also lost, without
 * any sign on this node, if the node that committed it is killed or cannot publish.
 */
export const gatewayJobs: PeriodicJob[] = [
  { intervalMs: 2000, runJob: reconcileSocketsDuringOutage },
  { intervalMs: 60_000, runJob: reconcileAllSockets },
];
