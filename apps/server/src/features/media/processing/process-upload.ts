import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { ApiError, type Attachment } from '@messenger/protocol';
import type { ServerServices } from '../../../context';
import type { Database } from '../../../database/connection';
import { deleteObsoletePath, markPathObsolete } from '../cleanup';
import { getPartsDirectory, readParts } from '../parts';
import type { Upload } from '../tables';
import { convertPhoto, createThumbnail } from './images';
import { detectMimeType } from './mime-type';
import { convertVideo, convertVoice } from './recordings';
import type { ConvertedMedia, ProcessingTask } from './task';
import { runInTemporaryDirectory } from './temporary-directories';

const SIGNATURE_SIZE_BYTES = 64 * 1024;

type ProcessingResult = Partial<Pick<Upload, 'attachment' | 'outputDirectory' | 'error'>>;

async function describeFile(services: ServerServices, upload: Upload): Promise<Attachment> {
  const { sizeBytes, fileName } = upload.request;
  const range = { start: 0, end: Math.min(sizeBytes, SIGNATURE_SIZE_BYTES) - 1 };
  const mimeType = await detectMimeType(await buffer(readParts(services, upload, range)));
  return { key: upload.key, type: 'file', mimeType, sizeBytes, fileName };
}

async function convertMedia(task: ProcessingTask): Promise<ConvertedMedia> {
  const { type } = task.upload.request;
  if (type === 'voice') return convertVoice(task);
  if (type === 'video' || type === 'circle') return convertVideo(task);

  const { data, info } = await convertPhoto(await buffer(readParts(task.services, task.upload)));
  const path = join(task.temporaryDirectory, 'photo.jpg');
  await writeFile(path, data);
  const properties = { mimeType: 'image/jpeg', width: info.width, height: info.height };
  return { path, properties, thumbnail: await createThumbnail(data) };
}

async function storeVariants(
  { services: { fileStore }, upload }: ProcessingTask,
  outputDirectory: string,
  { path, properties, thumbnail }: ConvertedMedia,
): Promise<Attachment> {
  const content = createReadStream(path);
  await fileStore.writeFile(`${outputDirectory}/original`, content).finally(() => content.destroy());
  if (thumbnail) await fileStore.writeFile(`${outputDirectory}/thumbnail`, Readable.from(thumbnail.content));
  const { size: sizeBytes } = await stat(path);
  return {
    key: upload.key,
    type: upload.request.type,
    sizeBytes,
    placeholder: thumbnail?.placeholder,
    ...properties,
  };
}

/** Returns an error of the upload itself as the result. Throws an error after which another attempt can succeed. */
async function runTask(task: ProcessingTask): Promise<ProcessingResult> {
  const outputDirectory = `${task.upload.directory}/${randomUUID()}`;
  try {
    return {
      attachment: await storeVariants(task, outputDirectory, await convertMedia(task)),
      outputDirectory,
    };
  } catch (error) {
    await task.services.fileStore.deleteFiles(outputDirectory);
    if (!(error instanceof ApiError) || error.code === 'storage_full') throw error;
    return { error: { code: error.code, message: error.message } };
  }
}

/** Returns false if the upload was deleted, or if another attempt finished first. */
async function saveResult(
  database: Database,
  { directory }: Upload,
  result: ProcessingResult,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('uploads')
    .set(result)
    .where('directory', '=', directory)
    .where('attachment', 'is', null)
    .where('error', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** Saves result and deletes the uploaded source, which can hold a location or content that edits removed. */
async function replaceSource(
  services: ServerServices,
  upload: Upload,
  result: ProcessingResult,
): Promise<void> {
  const isSaved = await services.database.transaction().execute(async (transaction) => {
    if (!(await saveResult(transaction, upload, result))) return false;
    await transaction.deleteFrom('uploadParts').where('directory', '=', upload.directory).execute();
    await markPathObsolete(transaction, getPartsDirectory(upload));
    return true;
  });
  if (isSaved) await deleteObsoletePath(services, getPartsDirectory(upload));
  else if (result.outputDirectory) await services.fileStore.deleteFiles(result.outputDirectory);
}

/** Sets the attachment or error of upload. Concurrent attempts write separate files, and the first result is kept. */
export async function processUpload(
  services: ServerServices,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  if (upload.request.type === 'file') {
    await saveResult(services.database, upload, { attachment: await describeFile(services, upload) });
    return;
  }
  const result = await runInTemporaryDirectory(services, (temporaryDirectory) =>
    runTask({ services, upload, temporaryDirectory, signal }),
  );
  await replaceSource(services, upload, result);
}
