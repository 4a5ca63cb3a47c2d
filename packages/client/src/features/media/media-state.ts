import type { Message } from '@messenger/protocol';
import { BehaviorSubject, filter, firstValueFrom, Subject } from 'rxjs';
import { listStagedFiles, type StagedMedia } from './local-media';

/** Fractions from 0 to 1, by attachment key. */
export type ProgressByKey = Partial<Record<string, number>>;

export interface PendingUpload {
  staged: StagedMedia;
  abortController: AbortController;
  /** The number of parts that the server has accepted since the client started. */
  storedPartCount: number;
}

export interface RunningDownload {
  uri: Promise<string>;
  abortController: AbortController;
}

/** The in-memory state of one session's transfers. */
export class MediaState {
  readonly progressByKey = new BehaviorSubject<ProgressByKey>({});
  /** Emits the key of an attachment whose local URI has changed. */
  readonly uriChanged = new Subject<string>();
  /** Receives messages as they were before their deletion. Their cached files are then deleted. */
  readonly messagesDeleted = new Subject<Message[]>();
  /** True once the stored outbox has been read and the orphaned files have been deleted. */
  readonly isRestored = new BehaviorSubject(false);
  readonly uploadByKey = new Map<string, PendingUpload>();
  readonly downloadByCacheId = new Map<string, RunningDownload>();
  readonly compressionByPath = new Map<string, Promise<void>>();
  /** The moves of sent files into the cache that are in progress. */
  readonly cacheMoveByKey = new Map<string, Promise<void>>();

  async waitUntilRestored(): Promise<void> {
    await firstValueFrom(this.isRestored.pipe(filter(Boolean)));
  }

  registerUpload(staged: StagedMedia): void {
    this.uploadByKey.set(staged.key, { staged, abortController: new AbortController(), storedPartCount: 0 });
  }

  listStagedPaths(): string[] {
    return [...this.uploadByKey.values()]
      .flatMap(({ staged }) => listStagedFiles(staged))
      .map(({ path }) => path);
  }

  /** Publishes whole percents only, so that a transfer causes at most 100 renders. */
  setProgress(key: string, fraction: number): void {
    const progress = Math.floor(Math.min(fraction, 1) * 100) / 100;
    if (progress === this.progressByKey.value[key]) return;
    this.progressByKey.next({ ...this.progressByKey.value, [key]: progress });
  }

  clearProgress(key: string): void {
    const { [key]: progress, ...remainingProgress } = this.progressByKey.value;
    if (progress !== undefined) this.progressByKey.next(remainingProgress);
  }
}
