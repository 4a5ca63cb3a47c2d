import { afterAll, beforeAll } from 'vitest';
import { createTestServer, type TestServer } from './test-server';

/** Runs one server for the enclosing file or describe block. The result is populated before the first test. */
export function setUpServer(environment = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await createTestServer(environment));
  });
  afterAll(() => server.close());
  return server;
}
