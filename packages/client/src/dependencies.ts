import type { DeviceKind } from '@messenger/protocol';
import type { DatabaseAdapter } from '@nozbe/watermelondb';
import type { BehaviorSubject } from 'rxjs';
import type { Clock } from './clock';
import type { DeviceFiles } from './features/media/device-files';
import type { VideoQuality } from './features/media/local-media';

/** Synchronous, encrypted storage for small values. */
export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
}

/** What the client needs from the device. An entry point or a test supplies all of it. */
export interface ClientDependencies {
  serverUrl: string;
  deviceKind: DeviceKind;
  deviceName: string;
  clock: Clock;
  keyValueStore: KeyValueStore;
  /** An adapter that was created with databaseAdapterOptions. */
  databaseAdapter: DatabaseAdapter;
  /** A hint from the operating system. Only the socket's heartbeat shows whether the server is reachable. */
  hasNetwork: BehaviorSubject<boolean>;
  isForeground: BehaviorSubject<boolean>;
  files: DeviceFiles;
  /** Returns the URI of a temporary H.264 MP4, which the client deletes, or uri itself. */
  compressVideo: (uri: string, quality: VideoQuality) => Promise<string>;
  createUuid: () => string;
  /** Receives unexpected errors from background work. */
  reportError: (error: unknown) => void;
}
