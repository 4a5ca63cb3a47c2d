import type { DeviceKind, PresenceStatus } from '@messenger/protocol';
import type { Generated } from 'kysely';

export interface PresenceTables {
  nodes: { id: string; heartbeatAt: Date };
  /** The sockets that are in the foreground, or left it recently. */
  connections: {
    id: string;
    nodeId: string;
    userId: string;
    sessionId: string;
    deviceKind: DeviceKind;
    leftAt: Date | null;
  };
  presences: { userId: string; status: Generated<PresenceStatus>; lastSeenAt: Date };
}
