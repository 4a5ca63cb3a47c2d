import type { ClientEvents, DeviceKind, ServerEvents } from '@messenger/protocol';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Identity } from '../features/auth/tokens';

export interface SocketData extends Identity {
  deviceKind: DeviceKind;
  isForeground: boolean;
}

export type Gateway = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type GatewaySocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
