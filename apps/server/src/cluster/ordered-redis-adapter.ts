import { RedisAdapter } from '@socket.io/redis-adapter';
import type { Redis } from 'ioredis';
import type { Namespace } from 'socket.io';
import type { BroadcastOptions } from 'socket.io-adapter';
import type { RedisPublisher } from './redis-publisher';

interface SocketSelector {
  rooms: string[];
  except: string[];
}

function toSelector({ rooms, except }: BroadcastOptions): SocketSelector {
  return { rooms: [...rooms], except: [...(except ?? [])] };
}

function toLocalOptions({ rooms, except }: SocketSelector): BroadcastOptions {
  return { rooms: new Set(rooms), except: new Set(except), flags: { local: true } };
}

/**
 * RedisAdapter emits to its own node at once, but applies a join, leave or disconnection only when Redis echoes
 * it, so a later event overtakes it. This adapter applies them at once too, and sends them to the other nodes
 * with serverSideEmit, which has no echo. Every node then sees one node's operations in their original order.
 */
export class OrderedRedisAdapter extends RedisAdapter {
  constructor(namespace: Namespace, publisher: RedisPublisher, subscriber: Redis) {
    super(namespace, publisher, subscriber);
    namespace.on('addSockets', (selector: SocketSelector, rooms: string[]) =>
      this.addSockets(toLocalOptions(selector), rooms),
    );
    namespace.on('delSockets', (selector: SocketSelector, rooms: string[]) =>
      this.delSockets(toLocalOptions(selector), rooms),
    );
    namespace.on('disconnectSockets', (selector: SocketSelector, closesTransport: boolean) =>
      this.disconnectSockets(toLocalOptions(selector), closesTransport),
    );
  }

  override addSockets(options: BroadcastOptions, rooms: string[]): void {
    const selector = toSelector(options);
    if (!options.flags?.local) this.serverSideEmit(['addSockets', selector, rooms]);
    super.addSockets(toLocalOptions(selector), rooms);
  }

  override delSockets(options: BroadcastOptions, rooms: string[]): void {
    const selector = toSelector(options);
    if (!options.flags?.local) this.serverSideEmit(['delSockets', selector, rooms]);
    super.delSockets(toLocalOptions(selector), rooms);
  }

  override disconnectSockets(options: BroadcastOptions, closesTransport: boolean): void {
    const selector = toSelector(options);
    if (!options.flags?.local) this.serverSideEmit(['disconnectSockets', selector, closesTransport]);
    super.disconnectSockets(toLocalOptions(selector), closesTransport);
  }
}
