import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { Gateway } from '../gateway/gateway-types';

export interface LimiterOptions {
  keyPrefix: string;
  points: number;
  duration: number;
}

/** The short-lived state that the nodes of one deployment share: gateway events and rate limit counters. */
export interface Cluster {
  /** Extends the rooms and serverSideEmit of gateway to all nodes. */
  attachGateway: (gateway: Gateway) => void;
  createLimiter: (options: LimiterOptions) => RateLimiterAbstract;
  isConnected: () => boolean;
  close: () => void;
}
