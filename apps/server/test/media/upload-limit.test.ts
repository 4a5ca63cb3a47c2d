import { beforeEach, expect, it } from 'vitest';
import { RATE_LIMITS } from '../../src/rate-limiter';
import { createTestUser, setUpServer, startUpload } from '../support';

const RATE_LIMIT_MULTIPLIER = 1 / 16;
const DAILY_LIMIT_BYTES = RATE_LIMITS.uploadMebibytesPerUser.points * RATE_LIMIT_MULTIPLIER * 1024 ** 2;

const server = setUpServer({ RATE_LIMIT_MULTIPLIER: String(RATE_LIMIT_MULTIPLIER) });
let user, key;
// Each test starts with one upload that has used all of the user's limit.
beforeEach(async () => {
  user = await createTestUser(server);
  ({ key } = await startUpload(user, { sizeBytes: DAILY_LIMIT_BYTES }));
});

it('refuses a new upload past the daily limit', async () => {
  await expect(startUpload(user, { sizeBytes: 1 })).rejects.toThrow('upload_limit_reached');
});

it("accepts another user's upload", async () => {
  expect((await startUpload(await createTestUser(server))).missingParts).toHaveLength(1);
});

it('does not count a refused upload', async () => {
  const otherUser = await createTestUser(server);
  await expect(startUpload(otherUser, { sizeBytes: DAILY_LIMIT_BYTES + 1 })).rejects.toThrow(
    'upload_limit_reached',
  );

  await expect(startUpload(otherUser, { sizeBytes: 1 })).resolves.toHaveProperty('uploadToken');
});

it('does not count a resumed upload again', async () => {
  await expect(startUpload(user, { key, sizeBytes: DAILY_LIMIT_BYTES })).resolves.toHaveProperty(
    'uploadToken',
  );
});

it('does not count a restarted upload of the same size again', async () => {
  const request = { key, sizeBytes: DAILY_LIMIT_BYTES, fileName: 'renamed' };

  await expect(startUpload(user, request)).resolves.toHaveProperty('uploadToken');
});

it('counts the added bytes of a restarted upload', async () => {
  await expect(startUpload(user, { key, sizeBytes: DAILY_LIMIT_BYTES + 1 })).rejects.toThrow(
    'upload_limit_reached',
  );
});
