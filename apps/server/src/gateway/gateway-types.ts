import type { ClientEvents, DeviceKind, ServerEvents } from '@messenger/protocol';
import type { Server, Socket } from 'socket.io';
import type { Identity } from '../features/auth/tokens';

export interface SocketData extends Identity {
  deviceKind: DeviceKind;
  isForeground: boolean;
}

/** The events that a node sends to all other nodes with serverSideEmit. */
interface NodeEvents {
  presenceInvalidated: (userId: string) => void;
  /** Some of the sender's earlier events did not reach Redis. */
  eventsLost: () => void;
}

export type Gateway = Server<ClientEvents, ServerEvents, NodeEvents, SocketData>;
export type GatewaySocket = Socket<ClientEvents, ServerEvents, NodeEvents, SocketData>;
