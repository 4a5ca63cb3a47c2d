import type { ServerServices } from '../../../context';
import { rethrowStorageError } from '../media-errors';
import type { Upload } from '../tables';
import { processUpload } from './process-upload';

/** Tracks the uploads that this node is processing, since processing can outlast the request that starts it. */
export class UploadProcessor {
  private readonly attemptByDirectory = new Map<string, Promise<void>>();
  private readonly stopController = new AbortController();
  private renderQueue: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: ServerServices) {}

  /** Starts processing upload, or returns the attempt that is in progress. */
  processOnce(upload: Upload): Promise<void> {
    let attempt = this.attemptByDirectory.get(upload.directory);
    if (!attempt) {
      attempt = this.scheduleAttempt(upload)
        .catch(rethrowStorageError)
        .finally(() => this.attemptByDirectory.delete(upload.directory));
      this.attemptByDirectory.set(upload.directory, attempt);
    }
    return attempt;
  }

  /** An interrupted upload stays unfinished, and keeps its parts. */
  async stopProcessing(): Promise<void> {
    this.stopController.abort();
    await Promise.allSettled(this.attemptByDirectory.values());
  }

  /** ffmpeg uses every core, so videos with edits are rendered one at a time. */
  private scheduleAttempt(upload: Upload): Promise<void> {
    const runAttempt = (): Promise<void> => processUpload(this.services, upload, this.stopController.signal);
    if (!upload.request.videoEdits) return runAttempt();
    const attempt = this.renderQueue.then(runAttempt);
    this.renderQueue = Promise.allSettled([attempt]);
    return attempt;
  }
}
