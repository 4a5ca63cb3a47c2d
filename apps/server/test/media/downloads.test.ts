import { randomBytes, randomUUID } from 'node:crypto';
import contentDisposition from 'content-disposition';
import { beforeAll, describe, expect, it } from 'vitest';
import { PART_SIZE_BYTES } from '../../src/features/media/parts';
import {
  createSignedThumbnailPath,
  SIGNED_THUMBNAIL_LIFETIME_MS,
} from '../../src/features/media/signed-thumbnails';
import {
  createDirectChat,
  createTestUser,
  createTitledChat,
  deleteMessage,
  downloadMedia,
  sendMediaMessage,
  setUpServer,
  updateChatSettings,
  uploadMedia,
  uploadParts,
} from '../support';

const server = setUpServer();
let user;
beforeAll(async () => {
  user = await createTestUser(server);
});

describe('a Range request', () => {
  const content = randomBytes(PART_SIZE_BYTES + 100);
  const lastOffset = content.length - 1;
  let key;
  beforeAll(async () => {
    ({ key } = await uploadMedia(user, { type: 'file', content }));
  });

  it.each([
    ['0-1', 0, 1],
    [`${PART_SIZE_BYTES - 5}-${PART_SIZE_BYTES + 5}`, PART_SIZE_BYTES - 5, PART_SIZE_BYTES + 5],
    [`${PART_SIZE_BYTES}-`, PART_SIZE_BYTES, lastOffset],
    ['-10', lastOffset - 9, lastOffset],
  ])('returns bytes=%s', async (range, start, end) => {
    const response = await downloadMedia(server, user, key, { headers: { range: `bytes=${range}` } });

    expect(response).toMatchObject({
      status: 206,
      headers: { 'content-range': `bytes ${start}-${end}/${content.length}` },
      content: content.subarray(start, end + 1),
    });
  });

  it('returns 416 past the end', async () => {
    expect(
      (await downloadMedia(server, user, key, { headers: { range: `bytes=${content.length}-` } })).status,
    ).toBe(416);
  });

  it('returns the whole file when If-Range does not match', async () => {
    const headers = { range: 'bytes=0-1', 'if-range': '"other"' };

    expect((await downloadMedia(server, user, key, { headers })).content.length).toBe(content.length);
  });

  it('reads from a converted video', async () => {
    const video = await uploadMedia(user, { type: 'video' });

    const response = await downloadMedia(server, user, video.key, { headers: { range: 'bytes=4-7' } });

    expect(String(response.content)).toBe('ftyp');
  });
});

it('serves an HTML file as a private download that cannot execute', async () => {
  const { key } = await uploadMedia(user, {
    type: 'file',
    fileName: 'a.html',
    content: Buffer.from('<html></html>'),
  });

  expect((await downloadMedia(server, user, key)).headers).toMatchObject({
    'cache-control': expect.stringMatching(/^private/),
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': "default-src 'none'; sandbox",
    'content-type': 'application/octet-stream',
    'x-content-type-options': 'nosniff',
  });
});

it.each([
  ['Смета 50% #2.txt', 'Смета 50% #2.txt'],
  ['résumé 🎉.pdf', 'résumé 🎉.pdf'],
  ['two\r\n"lines"', 'two\r\n"lines"'],
  ['../a', 'a'],
])('keeps the file name %j', async (fileName, expectedHeaderName) => {
  const attachment = await uploadMedia(user, { type: 'file', fileName });

  const { headers } = await downloadMedia(server, user, attachment.key);

  expect(attachment.fileName).toBe(fileName);
  expect(contentDisposition.parse(headers['content-disposition']).parameters.filename).toBe(
    expectedHeaderName,
  );
});

it('responds to an unauthorized key exactly as to an unknown one', async () => {
  const key = randomUUID();
  const expected = await user.sendRawRequest('GET', `/media/${key}/original`);

  await uploadMedia(await createTestUser(server), { key });

  expect(await user.sendRawRequest('GET', `/media/${key}/original`)).toEqual({ ...expected, status: 404 });
});

it('returns 404 for an upload that is not processed', async () => {
  expect((await downloadMedia(server, user, await uploadParts(user))).status).toBe(404);
});

it('returns 404 for the thumbnail of a file', async () => {
  const { key } = await uploadMedia(user, { type: 'file' });

  expect((await downloadMedia(server, user, key, { variant: 'thumbnail' })).status).toBe(404);
});

it.each([
  ['deleted the message', (recipient, message) => deleteMessage(recipient, message, 'self')],
  [
    'cleared the history',
    (recipient, { chatId, seq }) => updateChatSettings(recipient, chatId, { clearedSeq: seq }),
  ],
])('returns 404 to a member who has %s', async (_description, hideMessage) => {
  const { chatId, sender, recipient } = await createDirectChat(server);
  const { key, message } = await sendMediaMessage(sender, chatId);

  await hideMessage(recipient, message);

  expect((await downloadMedia(server, recipient, key)).status).toBe(404);
});

it("serves a public channel's avatar to a non-member", async () => {
  const { key } = await uploadMedia(user);
  await createTitledChat(user, 'channel', [], { username: 'public_channel', avatarKey: key });

  expect((await downloadMedia(server, await createTestUser(server), key)).status).toBe(200);
});

describe('a signed thumbnail', () => {
  it('expires', async () => {
    const { key } = await uploadMedia(user);
    const clock = { now: () => new Date(Date.now() - SIGNED_THUMBNAIL_LIFETIME_MS) };

    const path = await createSignedThumbnailPath({ ...server.context, clock }, key);

    expect((await user.sendRawRequest('GET', path)).errorCode).toBe('media_not_found');
  });

  it('refuses a malformed token', async () => {
    expect((await user.sendRawRequest('GET', '/thumbnail.jpg?token=a.b.c')).errorCode).toBe(
      'media_not_found',
    );
  });

  it('refuses a token of another secret', async () => {
    const { key } = await uploadMedia(user);

    const path = await createSignedThumbnailPath(
      { ...server.context, config: { TOKEN_SECRET: 'other' } },
      key,
    );

    expect((await user.sendRawRequest('GET', path)).errorCode).toBe('media_not_found');
  });
});
