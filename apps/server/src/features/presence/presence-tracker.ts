import { randomUUID } from 'node:crypto';
import type { ServerServices } from '../../context';
import type { GatewaySocket } from '../../gateway/gateway-types';
import { invalidateLocalPresence } from './presence-queries';
import { updatePresences } from './update-presences';

const MAX_BATCH_SIZE = 500;

/** Mirrors this node's foreground sockets into the connections table. */
export class PresenceTracker {
  readonly nodeId = randomUUID();

  private readonly changedSockets = new Set<GatewaySocket>();
  private pendingFlush = Promise.resolve();

  constructor(private readonly services: ServerServices) {
    services.gateway.on('presenceInvalidated', (userId) => invalidateLocalPresence(services.gateway, userId));
    services.gateway.on('connection', (socket) => {
      this.trackForegroundSocket(socket);
      socket.on('disconnect', () => this.trackForegroundSocket(socket));
    });
  }

  setForeground(socket: GatewaySocket, isForeground: boolean): Promise<void> {
    if (socket.data.isForeground !== isForeground) this.changedSockets.add(socket);
    socket.data.isForeground = isForeground;
    return this.flushChanges();
  }

  /** Writes every socket again. Another node deletes their rows when this node misses its heartbeats. */
  restoreConnections(): void {
    this.services.gateway.sockets.sockets.forEach((socket) => this.trackForegroundSocket(socket));
  }

  /** Never rejects. A change that cannot be written stays queued for the next call. */
  flushChanges(): Promise<void> {
    this.pendingFlush = this.pendingFlush.then(() => this.writeChanges());
    return this.pendingFlush;
  }

  private trackForegroundSocket(socket: GatewaySocket): void {
    if (!socket.data.isForeground) return;
    this.changedSockets.add(socket);
    if (this.changedSockets.size === 1) void this.flushChanges();
  }

  private async writeChanges(): Promise<void> {
    while (this.changedSockets.size > 0) {
      const sockets = [...this.changedSockets].slice(0, MAX_BATCH_SIZE);
      sockets.forEach((socket) => this.changedSockets.delete(socket));
      try {
        await this.writeConnections(sockets);
      } catch (error) {
        sockets.forEach((socket) => this.changedSockets.add(socket));
        this.services.logger.warn({ err: error }, `${sockets.length} connections could not be written`);
        return;
      }
    }
  }

  private writeConnections(sockets: GatewaySocket[]): Promise<void> {
    const now = this.services.clock.now();
    const rows = sockets.map(({ id, connected, data: { userId, sessionId, deviceKind, isForeground } }) => ({
      id,
      nodeId: this.nodeId,
      userId,
      sessionId,
      deviceKind,
      leftAt: connected && isForeground ? null : now,
    }));
    return updatePresences(this.services, async (transaction) => {
      await transaction
        .insertInto('connections')
        .values(rows)
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet((builder) => ({ leftAt: builder.ref('excluded.leftAt') })),
        )
        .execute();
      return rows.map(({ userId }) => ({ userId, seenAt: now }));
    });
  }
}
