import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { FileStore } from './adapters/file-store';
import type { PushSender } from './adapters/push-sender';
import type { Mailer } from './adapters/smtp-mailer';
import type { Cluster } from './cluster/cluster';
import type { Config } from './config';
import type { Database } from './database/connection';
import type { UploadProcessor } from './features/media/processing/upload-processor';
import type { ReactionBatcher } from './features/messages/reactions';
import type { MessageBatcher } from './features/messages/send-message';
import type { PresenceTracker } from './features/presence/presence-tracker';
import type { Gateway } from './gateway/gateway-types';
import type { SessionChatsBatcher } from './gateway/session-chats';
import type { Metrics } from './metrics';
import type { RateLimiter } from './rate-limiter';

export interface Clock {
  now: () => Date;
}

/** What an entry point passes to createServer. */
export interface ServerDependencies {
  config: Config;
  databasePool: Pool;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  cluster: Cluster;
  fileStore: FileStore;
  logger: Logger;
}

export interface ServerServices extends ServerDependencies {
  database: Database;
  gateway: Gateway;
}

/** The first parameter of every feature function. */
export interface ServerContext extends ServerServices {
  metrics: Metrics;
  rateLimiter: RateLimiter;
  messageBatcher: MessageBatcher;
  reactionBatcher: ReactionBatcher;
  sessionChatsBatcher: SessionChatsBatcher;
  presenceTracker: PresenceTracker;
  uploadProcessor: UploadProcessor;
}
