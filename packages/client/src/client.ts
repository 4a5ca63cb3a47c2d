import type { Session } from '@messenger/protocol';
import type { BehaviorSubject, Subject, Subscription } from 'rxjs';
import type { ApiClient } from './api/api-client';
import type { GatewayConnection } from './api/gateway-connection';
import type { LocalDatabase } from './database/local-database';
import type { ClientDependencies } from './dependencies';
import type { MediaState } from './features/media/media-state';
import type { TypingTracker } from './features/messages/typing-tracker';
import type { PresenceWatcher } from './features/presence/presence-watcher';
import type { StorySync } from './features/stories/story-sync';
import type { Outbox } from './outbox/outbox';

/** The resources of one signed-in session. It is the first parameter of every feature function. */
export interface ClientContext extends ClientDependencies {
  userId: string;
  session: BehaviorSubject<Session>;
  database: LocalDatabase;
  api: ApiClient;
  gateway: GatewayConnection;
  media: MediaState;
  /** Receives the id of a chat whose local copy may be out of date. The chat sync then fetches it. */
  chatInvalidated: Subject<string>;
  /** Receives the ids of users that stored or displayed data refers to. The user sync then fetches their profiles. */
  usersReferenced: Subject<string[]>;
  /** Receives the ids of users whose cached profiles may be out of date. The user sync then fetches them. */
  usersInvalidated: Subject<string[]>;
  /** Closed when the session ends or the app stops. Background work adds its teardown to it. */
  lifetime: Subscription;
}

/** A ClientContext with its running background services. */
export interface Client extends ClientContext {
  hasSyncedChats: BehaviorSubject<boolean>;
  outbox: Outbox;
  typing: TypingTracker;
  presence: PresenceWatcher;
  storySync: StorySync;
  stop: () => Promise<void>;
}
