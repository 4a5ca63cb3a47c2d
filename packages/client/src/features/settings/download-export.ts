import { settingsEndpoints } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { getStoredFile } from '../media/device-files';
import { runTransfer } from '../media/run-transfer';

const EXPORT_FILE_NAME = 'messaging-stories-export.json';

/** Streams the account's data into a file, which the next launch or a sign-out deletes. */
export async function downloadExport(
  context: ClientContext,
): Promise<{ uri: string; mimeType: string; fileName: string }> {
  const { files, lifetime } = context;
  const path = `temporary/${EXPORT_FILE_NAME}`;
  const abortController = new AbortController();
  lifetime.add(() => abortController.abort());
  await runTransfer(context, {
    urlPath: settingsEndpoints.exportData.url,
    signal: abortController.signal,
    sendRequest: (request) => files.downloadFile(path, request),
    onProgress: () => undefined,
  });
  const { uri } = await getStoredFile(files, path);
  return { uri, mimeType: 'application/json', fileName: EXPORT_FILE_NAME };
}
