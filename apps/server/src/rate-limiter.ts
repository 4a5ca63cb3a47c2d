import { ApiError } from '@messenger/protocol';
import ipaddr from 'ipaddr.js';
import { type RateLimiterAbstract, RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Cluster } from './cluster/cluster';

/** Each limit allows `points` operations per key in `duration` seconds. A PerAddress key is an IP address. */
export const RATE_LIMITS = {
  signUpPerAddress: { points: 20, duration: 3600 },
  signUpPerLogin: { points: 10, duration: 3600 },
  credentialsPerAddress: { points: 100, duration: 900 },
  passwordPerAccount: { points: 10, duration: 900 },
  codeRequestPerAddress: { points: 30, duration: 3600 },
  codeRequestPerEmail: { points: 5, duration: 3600 },
  lookupPerAddress: { points: 600, duration: 60 },
  lookupPerUser: { points: 60, duration: 60 },
  phoneMatchPerUser: { points: 20_000, duration: 86_400 },
  phoneMatchPerAddress: { points: 100_000, duration: 86_400 },
  loginChangePerUser: { points: 10, duration: 3600 },
  exportPerUser: { points: 5, duration: 3600 },
  reportPerUser: { points: 50, duration: 86_400 },
  callPerUser: { points: 30, duration: 600 },
  uploadMebibytesPerUser: { points: 20_480, duration: 86_400 },
  requestPerSession: { points: 1200, duration: 60 },
  socketEventPerSession: { points: 600, duration: 10 },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

/** One subscriber controls a whole IPv6 /64 network, so all of its addresses share one key. */
export function getAddressKey(address: string): string {
  if (!ipaddr.isValid(address)) return 'invalid';
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress instanceof ipaddr.IPv4) return parsedAddress.toString();
  return new ipaddr.IPv6([...parsedAddress.parts.slice(0, 4), 0, 0, 0, 0]).toString();
}

function getLimiterKey(name: RateLimitName, key: string): string {
  return name.endsWith('PerAddress') ? getAddressKey(key) : key;
}

export class RateLimiter {
  private readonly limiterByName = new Map<RateLimitName, RateLimiterAbstract>();

  constructor(
    private readonly multiplier: number,
    private readonly cluster: Cluster,
  ) {}

  /** Counts an operation, and throws rate_limited when key is over the limit. */
  async consumePoint(name: RateLimitName, key: string, pointCount = 1): Promise<void> {
    try {
      await this.getLimiter(name).consume(getLimiterKey(name, key), pointCount);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ApiError('rate_limited', `rate limit ${name} exceeded: retry in ${error.msBeforeNext} ms`);
    }
  }

  /** Reverts consumePoint, which counts its points even when it throws. */
  async restorePoints(name: RateLimitName, key: string, pointCount: number): Promise<void> {
    await this.getLimiter(name).reward(getLimiterKey(name, key), pointCount);
  }

  private getLimiter(name: RateLimitName): RateLimiterAbstract {
    let limiter = this.limiterByName.get(name);
    if (!limiter) {
      const { points, duration } = RATE_LIMITS[name];
      const options = { keyPrefix: name, points: Math.ceil(points * this.multiplier), duration };
      // A socket stays on one node, and a shared counter would add a round trip to every message.
      limiter =
        name === 'socketEventPerSession'
          ? new RateLimiterMemory(options)
          : this.cluster.createLimiter(options);
      this.limiterByName.set(name, limiter);
    }
    return limiter;
  }
}
