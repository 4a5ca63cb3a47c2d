import { authEndpoints, type Session, sessionSchema } from '@messenger/protocol';
import { BehaviorSubject, Subject, Subscription } from 'rxjs';
import { z } from 'zod';
import { hasErrorCode } from '../../api/errors';
import { sendRequest } from '../../api/send-request';
import { BackgroundTask } from '../../background-task';
import type { Client } from '../../client';
import { LocalDatabase } from '../../database/local-database';
import type { ClientDependencies } from '../../dependencies';
import { startClient } from '../../start-client';
import { createStoredValue } from '../../stored-value';
import { deleteAllMedia } from '../media/device-files';

/** Owns the stored session. It starts a Client at sign-in or launch, and deletes the local data at sign-out. */
export class SessionManager {
  /** null while signed out. */
  readonly client = new BehaviorSubject<Client | null>(null);
  /** Emits when the server, rather than the user, ends the session. */
  readonly sessionRevoked = new Subject<void>();

  private readonly storedSession: BehaviorSubject<Session | null>;
  /** The refresh tokens of sign-outs that the server has not confirmed. */
  private readonly tokensToRevoke: BehaviorSubject<string[]>;
  private readonly revocationTask: BackgroundTask;
  private readonly lifetime = new Subscription();
  /** The latest deletion of the local data. */
  private deletion = Promise.resolve();

  constructor(readonly dependencies: ClientDependencies) {
    const { keyValueStore, hasNetwork, reportError } = dependencies;
    const { lifetime } = this;
    this.storedSession = createStoredValue(keyValueStore, 'session', sessionSchema.nullable(), null);
    this.tokensToRevoke = createStoredValue(keyValueStore, 'tokensToRevoke', z.array(z.string()), []);
    this.revocationTask = new BackgroundTask(dependencies, lifetime, () => this.revokeTokens());
    lifetime.add(hasNetwork.subscribe(() => this.revocationTask.requestRun()));

    if (this.storedSession.value) {
      this.startSession(this.storedSession.value);
    } else {
      // The app can be killed between removing the session and deleting its data.
      this.deletion = this.deleteLocalData();
      this.deletion.catch(reportError);
    }
  }

  /** Stores a session that the server has just created, and starts its client with an empty database. */
  async beginSession(session: Session): Promise<void> {
    await this.signOut();
    this.startSession(session);
  }

  /** Deletes the local data. The session is revoked on the server as soon as the server is reachable. */
  signOut(): Promise<void> {
    const client = this.client.value;
    if (client) {
      this.tokensToRevoke.next([...this.tokensToRevoke.value, client.session.value.refreshToken]);
      this.storedSession.next(null);
      this.client.next(null);
      this.revocationTask.requestRun();
      this.deletion = client.stop().then(() => this.deleteLocalData());
    } else {
      // Nothing is stored without a client, so only a failed deletion is repeated.
      this.deletion = this.deletion.catch(() => this.deleteLocalData());
    }
    return this.deletion;
  }

  /** Stops all background work and keeps the stored data. */
  async stop(): Promise<void> {
    this.lifetime.unsubscribe();
    await this.client.value?.stop();
    await Promise.allSettled([this.deletion]);
  }

  private startSession(session: Session): void {
    const client = startClient(this.dependencies, session, () => {
      this.signOut().catch(this.dependencies.reportError);
      this.sessionRevoked.next();
    });
    client.lifetime.add(client.session.subscribe((value) => this.storedSession.next(value)));
    this.client.next(client);
  }

  private async deleteLocalData(): Promise<void> {
    await new LocalDatabase(this.dependencies.databaseAdapter).deleteAllData();
    await deleteAllMedia(this.dependencies.files);
  }

  private async revokeTokens(): Promise<void> {
    for (const refreshToken of this.tokensToRevoke.value) {
      try {
        await sendRequest(this.dependencies, authEndpoints.signOut, { body: { refreshToken } });
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_refresh_token')) throw error;
      }
      this.tokensToRevoke.next(this.tokensToRevoke.value.filter((token) => token !== refreshToken));
    }
  }
}
