import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import { type RateLimiterAbstract, RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import type { Namespace } from 'socket.io';
import { ConfigError } from '../config';
import type { Gateway } from '../gateway/gateway-types';
import type { Cluster, LimiterOptions } from './cluster';
import { OrderedRedisAdapter } from './ordered-redis-adapter';
import { RedisPublisher } from './redis-publisher';

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 500;
const RESPONSE_TIMEOUT_MS = 5000;

/**
 * While Redis is unreachable, a node serves its own sockets and counts rate limits in memory, and gatewayJobs
 * applies the revocations and membership changes of other nodes. Afterwards, every node that may have missed an
 * event closes its connections, so that the clients authenticate, join their rooms and sync again.
 */
class RedisCluster implements Cluster {
  private readonly publisher: RedisPublisher;
  private readonly subscriber: Redis;
  private pingTimer: NodeJS.Timeout | undefined;

  constructor(
    redisUrl: string,
    private readonly logger: Logger,
  ) {
    const options = { lazyConnect: true, retryStrategy: () => RECONNECT_DELAY_MS };
    // Commands fail instead of queueing, so an outage uses no memory and replays no stale event.
    this.publisher = new RedisPublisher(redisUrl, {
      ...options,
      enableOfflineQueue: false,
      autoResendUnfulfilledCommands: false,
      maxRetriesPerRequest: 0,
      commandTimeout: RESPONSE_TIMEOUT_MS,
    });
    // Commands never fail, because neither RedisAdapter nor ioredis handles the rejection of a subscription.
    this.subscriber = new Redis(redisUrl, {
      ...options,
      maxRetriesPerRequest: null,
      socketTimeout: RESPONSE_TIMEOUT_MS,
    });
    for (const client of [this.publisher, this.subscriber]) {
      client.on('error', (error) => logger.warn(`Redis connection failed: ${String(error)}`));
    }
  }

  async connect(): Promise<void> {
    await Promise.all([this.publisher.connect(), this.subscriber.connect()]);
  }

  attachGateway(gateway: Gateway): void {
    const { publisher, subscriber } = this;
    // Socket.IO calls this function with `new`.
    gateway.adapter(function createAdapter(namespace: Namespace) {
      return new OrderedRedisAdapter(namespace, publisher, subscriber);
    });
    gateway.on('eventsLost', () => this.closeConnections(gateway));
    subscriber.on('ready', () => {
      // The response to this ping follows those of the renewed subscriptions.
      void this.pingSubscriber().then(() => this.closeConnections(gateway));
    });
    // Without traffic, a connection that died without closing would never time out.
    this.pingTimer = setInterval(() => {
      if (subscriber.status === 'ready') void this.pingSubscriber();
      if (publisher.status === 'ready') void this.pingPublisher(gateway);
    }, PING_INTERVAL_MS);
  }

  createLimiter(options: LimiterOptions): RateLimiterAbstract {
    return new RateLimiterRedis({
      ...options,
      storeClient: this.publisher,
      rejectIfRedisNotReady: true,
      insuranceLimiter: new RateLimiterMemory(options),
    });
  }

  isConnected(): boolean {
    return this.publisher.status === 'ready' && this.subscriber.status === 'ready';
  }

  close(): void {
    clearInterval(this.pingTimer);
    this.publisher.disconnect();
    this.subscriber.disconnect();
  }

  private async pingSubscriber(): Promise<void> {
    await this.subscriber
      .ping()
      .catch((error: unknown) => this.logger.debug({ err: error }, 'Redis ping failed'));
  }

  private async pingPublisher(gateway: Gateway): Promise<void> {
    const { publisher } = this;
    try {
      await publisher.ping();
    } catch (error) {
      this.logger.warn({ err: error }, 'Redis ping failed');
      // The argument makes the client connect again.
      if (publisher.status === 'ready') publisher.disconnect(true);
      return;
    }
    if (publisher.hasLostMessages) {
      publisher.hasLostMessages = false;
      gateway.serverSideEmit('eventsLost');
    }
  }

  private closeConnections(gateway: Gateway): void {
    const { sockets } = gateway.sockets;
    this.logger.warn({ socketCount: sockets.size }, 'closing all connections after a Redis outage');
    sockets.forEach((socket) => socket.conn.close(true));
  }
}

/** Throws a ConfigError if Redis is unreachable or refuses the login. */
export async function connectToRedis(redisUrl: string, logger: Logger): Promise<Cluster> {
  const cluster = new RedisCluster(redisUrl, logger);
  try {
    await cluster.connect();
    return cluster;
  } catch (error) {
    cluster.close();
    const message = `Cannot connect to Redis at ${new URL(redisUrl).host}. Start it, or correct REDIS_URL.`;
    throw new ConfigError(message, { cause: error });
  }
}
