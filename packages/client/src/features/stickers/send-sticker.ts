import type { Observable } from 'rxjs';
import type { ClientContext } from '../../client';
import type { LocalDatabase } from '../../database/local-database';
import { applySendOptions, enqueueMessages, type SendOptions } from '../messages/send-message';

export const MAX_RECENT_STICKER_COUNT = 12;
const RECENT_STICKERS_ENTRY_ID = 'recentStickerIds';

async function listRecentStickerIds(database: LocalDatabase): Promise<string[]> {
  const entry = await database.metadata.findById(RECENT_STICKERS_ENTRY_ID);
  return entry?.value.split(',') ?? [];
}

/** Emits the stickers sent from this device, most recent first. */
export function observeRecentStickerIds({ database }: ClientContext): Observable<string[]> {
  return database.observeQuery([database.metadata], () => listRecentStickerIds(database));
}

function saveRecentSticker(database: LocalDatabase, stickerId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const stickerIds = new Set([stickerId, ...(await listRecentStickerIds(database))]);
    transaction.saveValue(database.metadata, {
      id: RECENT_STICKERS_ENTRY_ID,
      value: [...stickerIds].slice(0, MAX_RECENT_STICKER_COUNT).join(','),
    });
  });
}

export async function sendSticker(
  context: ClientContext,
  chatId: string,
  stickerId: string,
  options: SendOptions = {},
): Promise<void> {
  const messages = applySendOptions(
    [{ request: { kind: 'sticker', stickerId }, preview: { stickerId } }],
    options,
  );
  await enqueueMessages(context, chatId, messages);
  await saveRecentSticker(context.database, stickerId);
}
