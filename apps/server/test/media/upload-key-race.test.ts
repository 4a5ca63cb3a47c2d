import { randomUUID } from 'node:crypto';
import { mediaEndpoints } from '@messenger/protocol';
import { expect, it } from 'vitest';
import { createTestUser, setUpServer } from '../support';

const server = setUpServer();

it('gives a key to one of several users who start it concurrently', async () => {
  const users = await Promise.all(Array.from({ length: 5 }, () => createTestUser(server)));
  const request = { params: { key: randomUUID() }, body: { type: 'file', sizeBytes: 1 } };

  const responses = await Promise.all(
    users.map((user) => user.sendRequest(mediaEndpoints.startUpload, request)),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 404, 404, 404, 404]);
});
