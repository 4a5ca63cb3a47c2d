import type { Session } from '@messenger/protocol';
import { BehaviorSubject, distinctUntilChanged, filter, skip, Subject, Subscription } from 'rxjs';
import { ApiClient } from './api/api-client';
import { GatewayConnection } from './api/gateway-connection';
import type { Client, ClientContext } from './client';
import { LocalDatabase } from './database/local-database';
import type { ClientDependencies } from './dependencies';
import { startContactSync } from './features/contacts/contact-sync';
import { startGameSync } from './features/games/game-sync';
import { startMediaCleanup } from './features/media/media-cleanup';
import { MediaState } from './features/media/media-state';
import { startReceiptSync } from './features/messages/receipt-sync';
import { TypingTracker } from './features/messages/typing-tracker';
import { PresenceWatcher } from './features/presence/presence-watcher';
import { StorySync } from './features/stories/story-sync';
import { startAccountSync } from './features/users/account';
import { startUserSync } from './features/users/user-sync';
import { startCancelledSendCleanup } from './outbox/cancelled-sends';
import { Outbox } from './outbox/outbox';
import { startChatSync } from './sync/chat-sync';

function keepConnected({ gateway, hasNetwork, isForeground, lifetime }: ClientContext): void {
  lifetime.add(hasNetwork.pipe(distinctUntilChanged(), skip(1)).subscribe(() => gateway.reconnect()));
  lifetime.add(isForeground.pipe(skip(1), filter(Boolean)).subscribe(() => gateway.connect()));
  gateway.connect();
}

/** Opens the local database and starts the background services. Returns without waiting for the network. */
export function startClient(
  dependencies: ClientDependencies,
  initialSession: Session,
  onSessionRevoked: () => void,
): Client {
  const lifetime = new Subscription();
  const session = new BehaviorSubject(initialSession);
  const api = new ApiClient(dependencies, session, lifetime, () => {
    if (!lifetime.closed) onSessionRevoked();
  });
  const context: ClientContext = {
    ...dependencies,
    userId: initialSession.user.id,
    session,
    database: new LocalDatabase(dependencies.databaseAdapter),
    api,
    gateway: new GatewayConnection(dependencies, api),
    media: new MediaState(),
    chatInvalidated: new Subject(),
    usersReferenced: new Subject(),
    usersInvalidated: new Subject(),
    // Work that is in progress when the client stops fails on the closed database.
    reportError(error) {
      if (!lifetime.closed) dependencies.reportError(error);
    },
    lifetime,
  };

  startAccountSync(context);
  startUserSync(context);
  startContactSync(context);
  startGameSync(context);
  startReceiptSync(context);
  startMediaCleanup(context);
  startCancelledSendCleanup(context);
  keepConnected(context);

  return {
    ...context,
    hasSyncedChats: startChatSync(context),
    outbox: new Outbox(context),
    typing: new TypingTracker(context),
    presence: new PresenceWatcher(context),
    storySync: new StorySync(context),
    stop() {
      lifetime.unsubscribe();
      context.gateway.close();
      return context.database.close();
    },
  };
}
