import { existsSync } from 'node:fs';
import { chatEndpoints, mediaEndpoints, userEndpoints } from '@messenger/protocol';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import {
  runInTemporaryDirectory,
  TEMPORARY_DIRECTORY_LIFETIME_MS,
} from '../../src/features/media/processing/temporary-directories';
import { findUpload, UPLOAD_LIFETIME_MS } from '../../src/features/media/uploads';
import { sendMessage } from '../../src/features/messages/send-message';
import {
  buildSendRequest,
  countStoredFiles,
  createGroup,
  createTestSession,
  createTitledChat,
  deleteMessage,
  downloadMedia,
  sendMediaMessage,
  setUpServer,
  startUpload,
  uploadMedia,
  uploadParts,
  waitForBlockedQueries,
} from '../support';

const server = setUpServer();
let chatId, owner, member, initialFileCount;
beforeEach(async () => {
  server.advanceClock(UPLOAD_LIFETIME_MS);
  await server.runJobs();
  initialFileCount = countStoredFiles(server);
  ({ chatId, owner, member } = await createGroup(server));
});

/** Counts the files of the current test. A photo has two. */
async function countFilesAfterJobs() {
  await server.runJobs();
  return countStoredFiles(server) - initialFileCount;
}

function cancelUpload(key) {
  return owner.callEndpoint(mediaEndpoints.cancelUpload, { params: { key } });
}

it.each([
  ['an unfinished upload', uploadParts],
  ['a completed upload that was never sent', uploadMedia],
])('deletes %s after its lifetime', async (_description, createUpload) => {
  await createUpload(owner);

  server.advanceClock(UPLOAD_LIFETIME_MS);

  expect(await countFilesAfterJobs()).toBe(0);
});

it('restarts the lifetime when an upload is resumed', async () => {
  const { key } = await startUpload(owner);
  server.advanceClock(UPLOAD_LIFETIME_MS / 2);

  await startUpload(await createTestSession(server, owner), { key });
  server.advanceClock(UPLOAD_LIFETIME_MS / 2);
  await server.runJobs();

  expect(await findUpload(server.context.database, key)).toBeDefined();
});

it('keeps a sent photo after the lifetime', async () => {
  await sendMediaMessage(owner, chatId);

  server.advanceClock(UPLOAD_LIFETIME_MS);

  expect(await countFilesAfterJobs()).toBe(2);
});

it('deletes a cancelled upload', async () => {
  await cancelUpload(await uploadParts(owner));

  expect(await countFilesAfterJobs()).toBe(0);
});

it('ignores the cancellation of a sent photo', async () => {
  await cancelUpload((await sendMediaMessage(owner, chatId)).key);

  expect(await countFilesAfterJobs()).toBe(2);
});

it('deletes the files of a deleted message', async () => {
  await deleteMessage(owner, (await sendMediaMessage(owner, chatId)).message);

  expect(await countFilesAfterJobs()).toBe(0);
});

it('deletes the files of a deleted chat', async () => {
  const chat = await createTitledChat(owner, 'group', [], { avatarKey: (await uploadMedia(owner)).key });
  await sendMediaMessage(owner, chat.id);

  await owner.callEndpoint(chatEndpoints.deleteChat, { params: { chatId: chat.id } });

  expect(await countFilesAfterJobs()).toBe(0);
});

it.each([
  ['user', userEndpoints.updateAccount],
  ['chat', chatEndpoints.updateChat],
])('deletes the replaced avatar of a %s', async (_name, endpoint) => {
  const photos = [await uploadMedia(owner), await uploadMedia(owner)];

  for (const { key } of photos) {
    await owner.callEndpoint(endpoint, { params: { chatId }, body: { avatarKey: key } });
  }

  expect(await countFilesAfterJobs()).toBe(2);
  expect((await downloadMedia(server, member, photos[1].key)).status).toBe(200);
});

it('keeps a photo whose message is deleted during a forward', async () => {
  const { key, message } = await sendMediaMessage(owner, chatId);
  const targetChat = await createTitledChat(member, 'group');
  // This lock stops the forward at its insert's foreign key check, after it has read the source message.
  const transaction = await server.context.database.startTransaction().execute();
  onTestFinished(() => transaction.isCommitted || transaction.rollback().execute());
  await transaction.selectFrom('users').select('id').where('id', '=', member.id).forUpdate().execute();
  const forward = sendMessage(
    server.context,
    member.id,
    buildSendRequest({ chatId: targetChat.id, forwardedFromId: message.id }),
  );
  await waitForBlockedQueries(server, 1);

  await deleteMessage(owner, message);
  const jobs = server.runJobs();
  await waitForBlockedQueries(server, 2);
  await transaction.commit().execute();
  await Promise.all([forward, jobs]);

  expect((await downloadMedia(server, member, key)).status).toBe(200);
});

it.each([
  ['keeps a temporary directory that is in use', 0, true],
  ['deletes a temporary directory after its lifetime', TEMPORARY_DIRECTORY_LIFETIME_MS + 1, false],
])('%s', (_description, ageMs, isKept) =>
  runInTemporaryDirectory(server.context, async (directory) => {
    server.advanceClock(ageMs);
    await server.runJobs();

    expect(existsSync(directory)).toBe(isKept);
  }),
);
