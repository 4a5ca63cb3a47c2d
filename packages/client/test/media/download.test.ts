import { NEVER } from 'rxjs';
import { expect, it } from 'vitest';
import {
  cancelDownload,
  deleteMessage,
  downloadMedia,
  getStreamSource,
  NetworkError,
  observeMediaUri,
  TransferCancelledError,
} from '../../src';
import { countRequests } from '../support/device-state';
import { createFile, listStoredFiles, readUri } from '../support/media-files';
import { DOWNLOAD_REQUEST, sendAttachment, waitForSentMessage } from '../support/media-transfers';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat } from '../support/test-chats';

const server = await setUpServer();

async function receiveFile(fileName = 'notes.txt') {
  const { sender, recipient, chatId } = await createDirectChat(server);
  const { message, attachment } = await sendAttachment(
    sender,
    chatId,
    createFile(sender, 'content', { fileName }),
  );
  await waitForSentMessage(recipient, chatId);
  const downloadFile = () => downloadMedia(recipient.client, attachment, 'original');
  return { sender, recipient, message, attachment, downloadFile };
}

function invalidateAccessToken({ client: { session } }) {
  session.next({ ...session.value, accessToken: 'expired' });
}

it('stores a file under its own name', async () => {
  const { recipient, downloadFile } = await receiveFile('Смета 50% #2.txt');

  await downloadFile();

  expect(listStoredFiles(recipient)).toEqual(['Смета 50% #2.txt']);
});

it('downloads once for concurrent and later callers', async () => {
  const { recipient, downloadFile } = await receiveFile();

  await Promise.all([downloadFile(), downloadFile()]);
  await downloadFile();

  expect(countRequests(recipient, DOWNLOAD_REQUEST)).toBe(1);
});

it('publishes the progress of a download', async () => {
  const { recipient, attachment, downloadFile } = await receiveFile();
  const progressValues = [];
  recipient.client.media.progressByKey.subscribe((progress) => progressValues.push(progress[attachment.key]));

  await downloadFile();

  expect(progressValues).toEqual([undefined, 0, 1, undefined]);
});

it('refreshes an expired token for a download', async () => {
  const { recipient, downloadFile } = await receiveFile();
  invalidateAccessToken(recipient);

  expect(readUri(await downloadFile()).toString()).toBe('content');
});

it('refreshes an expired token for a stream source', async () => {
  const { recipient, attachment } = await receiveFile();
  invalidateAccessToken(recipient);

  const { uri, headers } = await getStreamSource(recipient.client, attachment.key);

  expect(await (await fetch(uri, { headers })).text()).toBe('content');
});

it('leaves no file after a cancelled download', async () => {
  const { recipient, attachment, downloadFile } = await receiveFile();
  recipient.client.media.progressByKey.subscribe((progress) => {
    if (progress[attachment.key]) cancelDownload(recipient.client, attachment.key);
  });

  await expect(downloadFile()).rejects.toThrow(TransferCancelledError);

  expect(listStoredFiles(recipient)).toEqual([]);
});

it('retries an observed download after a reconnection', async () => {
  const { recipient, attachment } = await receiveFile();
  recipient.disableNetwork();
  const states = [];
  const options = { autoDownload: true, downloadRequested: NEVER };
  observeMediaUri(recipient.client, attachment, 'original', options).subscribe((state) => states.push(state));
  await expect.poll(() => states.at(-1)).toEqual({ error: expect.any(NetworkError) });

  recipient.enableNetwork();

  await expect.poll(() => states.at(-1)).toEqual({ uri: expect.stringContaining('notes.txt') });
});

it('downloads again after the operating system has purged the cache', async () => {
  const { recipient, downloadFile } = await receiveFile();
  await downloadFile();

  await recipient.files.deletePath('cache');

  expect(readUri(await downloadFile()).toString()).toBe('content');
});

it('deletes the file of a deleted message on both devices', async () => {
  const { sender, recipient, message, downloadFile } = await receiveFile();
  await downloadFile();

  await deleteMessage(sender.client, message.chatId, message.id);

  await expect.poll(() => [sender, recipient].flatMap(listStoredFiles)).toEqual([]);
});
