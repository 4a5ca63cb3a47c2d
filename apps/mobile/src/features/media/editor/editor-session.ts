import { type Client, discardMedia, type LocalMedia, startCompression } from '@messenger/client';
import { BehaviorSubject } from 'rxjs';
import type { MediaProcessor } from '../../../platform/media-processor';
import { createHistory, type EditHistory } from './edits';
import { compressPhoto, exportMedia, type Quality } from './export-media';
import { type PreparedMedia, prepareMedia } from './prepare-media';

export interface EditorItem {
  source: PreparedMedia;
  history: EditHistory;
  compressedPhoto?: Promise<PreparedMedia>;
}

type SubmitMedia = (media: LocalMedia[]) => Promise<void>;

/** Owns photos and videos from their import until they are submitted or discarded. */
export class EditorSession {
  readonly items = new BehaviorSubject<EditorItem[]>([]);
  readonly quality = new BehaviorSubject<Quality>('standard');
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly client: Client,
    private readonly processor: MediaProcessor,
  ) {}

  /** Imports media, appends it to `items` and starts its compression. */
  addMedia(media: LocalMedia): Promise<void> {
    return this.enqueueTask(async () => {
      const source = await prepareMedia(this.client, this.processor, media);
      const item: EditorItem = { source, history: createHistory(source) };
      if (source.type === 'video') this.compressVideo(source);
      else item.compressedPhoto = this.enqueueTask(() => compressPhoto(this.processor, source));
      this.items.next([...this.items.value, item]);
    });
  }

  setHistory(index: number, history: EditHistory): void {
    this.items.next(
      this.items.value.map((item, itemIndex) => (itemIndex === index ? { ...item, history } : item)),
    );
  }

  setQuality(quality: Quality): void {
    this.quality.next(quality);
    for (const { source } of this.items.value) {
      if (source.type === 'video') this.compressVideo(source);
    }
  }

  /** Passes the items, with their edits applied, to submitMedia. */
  async submitItems(submitMedia: SubmitMedia): Promise<void> {
    const [items, quality] = [this.items.value, this.quality.value];
    await this.enqueueTask(async () => {
      const media: LocalMedia[] = [];
      for (const { history, ...item } of items) {
        media.push(await exportMedia(this.processor, { ...item, edits: history.edits, quality }));
      }
      await submitMedia(media);
    });
  }

  /** Deletes the imported files that are not queued, such as the original of an edited photo. */
  close(): Promise<void> {
    return this.enqueueTask(async () => {
      const sources = this.items.value.map(({ source }) => source);
      await discardMedia(this.client, sources);
    });
  }

  private compressVideo(video: PreparedMedia): void {
    startCompression(this.client, { ...video, videoQuality: this.quality.value });
  }

  /** Tasks run in sequence: only one photo is decoded at a time, and no file is deleted during a submission. */
  private enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(runTask);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }
}
