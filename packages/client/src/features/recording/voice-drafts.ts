import { type Observable, switchMap } from 'rxjs';
import { z } from 'zod';
import type { ClientContext } from '../../client';
import type { LocalDatabase } from '../../database/local-database';
import { discardMedia, importMedia } from '../media/import-media';
import type { LocalMedia } from '../media/local-media';
import { sendMedia } from '../media/send-media';
import type { SendOptions } from '../messages/send-message';

const VOICE_DRAFTS_KEY = 'voiceDrafts';

const storedDraftSchema = z.object({
  path: z.string(),
  durationMs: z.number(),
  waveform: z.array(z.int()),
});
const draftByChatIdSchema = z.record(z.string(), storedDraftSchema);
type StoredDraft = z.infer<typeof storedDraftSchema>;

async function readDrafts(database: LocalDatabase): Promise<Record<string, StoredDraft>> {
  const entry = await database.metadata.findById(VOICE_DRAFTS_KEY);
  return entry ? draftByChatIdSchema.parse(JSON.parse(entry.value)) : {};
}

/** An undefined draft removes the entry of chatId. */
function writeDraft(database: LocalDatabase, chatId: string, draft: StoredDraft | undefined): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const value = JSON.stringify({ ...(await readDrafts(database)), [chatId]: draft });
    transaction.saveValue(database.metadata, { id: VOICE_DRAFTS_KEY, value });
  });
}

export async function listVoiceDraftPaths(database: LocalDatabase): Promise<string[]> {
  return Object.values(await readDrafts(database)).map((draft) => draft.path);
}

/** Copies the recording into the app's storage. media requires durationMs and waveform. */
export async function saveVoiceDraft(
  context: ClientContext,
  chatId: string,
  media: LocalMedia,
): Promise<void> {
  const { uri } = await importMedia(context, media);
  const draft = storedDraftSchema.parse({ ...media, path: context.files.findUnsentPath(uri) });
  await writeDraft(context.database, chatId, draft);
}

export function observeVoiceDraft(
  { database, files }: ClientContext,
  chatId: string,
): Observable<LocalMedia | null> {
  async function resolveDraft(draft: StoredDraft | undefined): Promise<LocalMedia | null> {
    if (!draft) return null;
    const file = await files.findFile(draft.path);
    return file && { type: 'voice', uri: file.uri, durationMs: draft.durationMs, waveform: draft.waveform };
  }
  return database
    .observeQuery([database.metadata], async () => (await readDrafts(database))[chatId])
    .pipe(switchMap(resolveDraft));
}

export async function deleteVoiceDraft(
  context: ClientContext,
  chatId: string,
  draft: LocalMedia,
): Promise<void> {
  await writeDraft(context.database, chatId, undefined);
  await discardMedia(context, [draft]);
}

export async function sendVoiceDraft(
  context: ClientContext,
  chatId: string,
  draft: LocalMedia,
  options: SendOptions,
): Promise<void> {
  await sendMedia(context, chatId, [draft], options);
  await writeDraft(context.database, chatId, undefined);
}
