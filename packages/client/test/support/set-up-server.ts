import { createTestServer } from '@messenger/server/test/support/test-server';
import { afterAll, afterEach } from 'vitest';
import { closeTestDevices } from './test-device';

/** Starts one server for the calling test file, and closes each test's devices after it. */
export async function setUpServer() {
  const server = await createTestServer({}, { reusesDatabase: true });
  afterEach(closeTestDevices);
  afterAll(() => server.close());
  return server;
}
