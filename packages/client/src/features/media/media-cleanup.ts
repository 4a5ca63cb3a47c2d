import { mediaEndpoints } from '@messenger/protocol';
import { concatMap, skip } from 'rxjs';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';
import type { OutboxActionOfType } from '../../outbox/outbox-action';
import { enqueueAction, listActionMedia, observeOutboxItems } from '../../outbox/outbox-items';
import type { OutboxItem } from '../../outbox/outbox-table';
import { listVoiceDraftPaths } from '../recording/voice-drafts';
import { listDerivedPaths, listStagedFiles } from './local-media';
import { evictMedia, trimMediaCache } from './media-cache';
import { cacheSentMedia, deleteStagedMedia } from './release-media';

export async function executeCancelUpload(
  { api }: ClientContext,
  { key }: OutboxActionOfType<'cancelUpload'>,
): Promise<void> {
  await api.sendRequest(mediaEndpoints.cancelUpload, { params: { key } });
}

/** Registers the uploads of the stored outbox, and deletes the files that an earlier launch left behind. */
async function restoreUploads({ database, files, media }: ClientContext, items: OutboxItem[]): Promise<void> {
  for (const staged of items.flatMap((item) => listActionMedia(item.action))) media.registerUpload(staged);
  const referencedPaths = new Set(media.listStagedPaths().flatMap(listDerivedPaths));
  try {
    for (const path of await listVoiceDraftPaths(database)) referencedPaths.add(path);
    const [unsentPaths] = await Promise.all([files.listUnsentPaths(), files.deletePath('temporary')]);
    for (const path of unsentPaths) {
      if (!referencedPaths.has(path)) await files.deletePath(path);
    }
  } finally {
    media.isRestored.next(true);
  }
}

/** An item leaves the outbox because the server has stored its message, or because the user has deleted it. */
async function releaseItemMedia(context: ClientContext, item: OutboxItem): Promise<void> {
  const stagedItems = listActionMedia(item.action).filter(({ key }) => context.media.uploadByKey.has(key));
  if (stagedItems.length === 0) return;

  const message = await context.database.messages.findById(item.id);
  const story = await context.database.stories.findById(item.id);
  if (story !== undefined || (message && !message.isDeleted)) {
    await Promise.all(stagedItems.map((staged) => cacheSentMedia(context, staged)));
    return;
  }
  await Promise.all(stagedItems.map((staged) => deleteStagedMedia(context, staged)));
  for (const { key } of stagedItems.flatMap(listStagedFiles)) {
    await enqueueAction(context, item.queueId, { type: 'cancelUpload', key });
  }
}

function watchOutbox(context: ClientContext): void {
  const { database, lifetime, reportError } = context;
  let previousItems: OutboxItem[] = [];

  async function handleItems(items: OutboxItem[], emissionIndex: number): Promise<void> {
    if (emissionIndex === 0) await restoreUploads(context, items).catch(reportError);
    const ids = new Set(items.map((item) => item.id));
    for (const item of previousItems) {
      if (!ids.has(item.id)) releaseItemMedia(context, item).catch(reportError);
    }
    previousItems = items;
  }
  lifetime.add(observeOutboxItems(database).pipe(concatMap(handleItems)).subscribe({ error: reportError }));
}

/** Keeps the stored files consistent with the outbox, the messages and the cache's size limit. */
export function startMediaCleanup(context: ClientContext): void {
  const { database, media, lifetime, reportError } = context;
  watchOutbox(context);

  const trimTask = new BackgroundTask(context, lifetime, () => trimMediaCache(context));
  lifetime.add(
    database
      .observeCommits([database.mediaCache])
      .pipe(skip(1))
      .subscribe(() => trimTask.requestRun()),
  );
  lifetime.add(
    media.messagesDeleted.subscribe((messages) => {
      const keys = messages.flatMap((message) => message.attachments ?? []).map(({ key }) => key);
      if (keys.length > 0) evictMedia(context, keys).catch(reportError);
    }),
  );
  lifetime.add(() => {
    const transfers = [...media.uploadByKey.values(), ...media.downloadByCacheId.values()];
    for (const { abortController } of transfers) abortController.abort();
  });
}
