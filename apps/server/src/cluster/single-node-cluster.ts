import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Adapter } from 'socket.io-adapter';
import type { Cluster } from './cluster';

class SingleNodeAdapter extends Adapter {
  override serverSideEmit(): void {
    // There is no other node to receive the event. The inherited method prints a warning.
  }
}

export const singleNodeCluster: Cluster = {
  attachGateway: (gateway) => gateway.adapter(SingleNodeAdapter),
  createLimiter: (options) => new RateLimiterMemory(options),
  isConnected: () => true,
  close: () => undefined,
};
