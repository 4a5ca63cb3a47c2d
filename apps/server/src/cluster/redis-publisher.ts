import { Redis } from 'ioredis';

/** RedisAdapter ignores the promise that publish returns, so a rejection would end the process. */
export class RedisPublisher extends Redis {
  /** Set when a message may not have reached Redis. */
  hasLostMessages = false;

  override publish(channel: string | Buffer, message: string | Buffer): Promise<number> {
    return super.publish(channel, message).catch(() => {
      this.hasLostMessages = true;
      return 0;
    });
  }
}
