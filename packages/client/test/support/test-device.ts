import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '@messenger/server/src/context';
import { insertAccount, TEST_PASSWORD } from '@messenger/server/test/support/test-accounts';
import { BehaviorSubject, firstValueFrom } from 'rxjs';
import { type ClientDependencies, SessionManager, signIn } from '../../src';
import { FakeClock } from './fake-clock';
import { NetworkProxy } from './network-proxy';
import { createNodeFiles } from './node-files';
import { createSqliteAdapter } from './sqlite-adapter';

export { TEST_PASSWORD };

/** One simulated phone: its storage, clock and network outlive each launch of the client. */
export class TestDevice {
  readonly clock = new FakeClock();
  readonly hasNetwork = new BehaviorSubject(true);
  readonly isForeground = new BehaviorSubject(true);
  readonly storedValues = new Map<string, string>();
  readonly reportedErrors: unknown[] = [];
  readonly directory = mkdtempSync(join(tmpdir(), 'messenger-device-'));
  deviceKind: ClientDependencies['deviceKind'] = 'phone';
  readonly files = createNodeFiles(join(this.directory, 'media'));
  compressVideo: ClientDependencies['compressVideo'] = async (uri) => uri;
  sessionManager?: SessionManager;

  constructor(readonly proxy: NetworkProxy) {}

  get client() {
    const client = this.sessionManager?.client.value;
    if (!client) throw new Error('the device is signed out or not launched');
    return client;
  }

  get account() {
    return this.client.session.value.user;
  }

  /** Returns the dependencies for one launch, with a new connection to the device's SQLite file. */
  createDependencies(): ClientDependencies {
    return {
      serverUrl: this.proxy.url,
      deviceKind: this.deviceKind,
      deviceName: 'Test phone',
      clock: this.clock,
      keyValueStore: {
        getString: (key) => this.storedValues.get(key),
        set: (key, value) => this.storedValues.set(key, value),
        remove: (key) => this.storedValues.delete(key),
      },
      databaseAdapter: createSqliteAdapter(this.directory),
      hasNetwork: this.hasNetwork,
      isForeground: this.isForeground,
      files: this.files,
      compressVideo: (uri, quality) => this.compressVideo(uri, quality),
      createUuid: randomUUID,
      reportError: (error) => this.reportedErrors.push(error),
    };
  }

  launchClient() {
    this.sessionManager = new SessionManager(this.createDependencies());
    return this.sessionManager;
  }

  /** Only what the client has committed to storage remains. */
  async killClient() {
    await this.sessionManager?.stop();
    this.sessionManager = undefined;
  }

  async restartClient() {
    await this.killClient();
    this.launchClient();
  }

  /** Airplane mode on. */
  disableNetwork() {
    this.proxy.refuseConnections();
    this.hasNetwork.next(false);
  }

  enableNetwork() {
    this.proxy.acceptConnections();
    this.hasNetwork.next(true);
  }

  /** Throws if the client reported an unexpected error. */
  async close() {
    await this.killClient();
    await this.proxy.close();
    rmSync(this.directory, { recursive: true, force: true });
    if (this.reportedErrors.length > 0) throw this.reportedErrors[0];
  }
}

const QUEUE_WARNING_DELAY_MS = 1500;

const openDevices: TestDevice[] = [];
let lastClosedAt = 0;

export async function createTestDevice(server: { url: string }) {
  const device = new TestDevice(await new NetworkProxy(server.url).start());
  openDevices.push(device);
  return device;
}

/** Call after each test. */
export async function closeTestDevices() {
  await Promise.all(openDevices.splice(0).map((device) => device.close()));
  lastClosedAt = Date.now();
}

/** Outside production, WatermelonDB starts a warning timer for each queued reader or writer, and never clears it. */
export function waitForDatabaseTimers() {
  return sleep(Math.max(0, lastClosedAt + QUEUE_WARNING_DELAY_MS - Date.now()));
}

/** Returns a running device that is signed in to a new account. */
export async function createSignedInDevice(
  server: { url: string; context: ServerContext },
  displayName = 'Test User',
) {
  const device = await createTestDevice(server);
  const username = `user_${randomUUID().slice(0, 8)}`;
  const columns = { displayName, username, email: `${username}@example.com` };
  device.storedValues.set(
    'session',
    JSON.stringify(await insertAccount(server.context, columns, 'Test phone')),
  );
  device.launchClient();
  await firstValueFrom(device.client.gateway.connected);
  return device;
}

/** Returns a running device that is signed in to the same account as existingDevice. */
export async function createSecondDevice(server: { url: string }, existingDevice: TestDevice) {
  const device = await createTestDevice(server);
  await signIn(device.launchClient(), {
    login: String(existingDevice.account.email),
    password: TEST_PASSWORD,
  });
  return device;
}
