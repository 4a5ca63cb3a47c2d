import { afterAll, beforeAll } from 'vitest';
import { createTestServer, type TestServer } from './test-server';

/**
 * Runs one server for the enclosing file or describe block. The result is populated before the first test.
 * A reused database is empty but keeps its planner statistics, so a test of query plans sets reusesDatabase to false.
 */
export function setUpServer(environment = {}, options = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await createTestServer(environment, { reusesDatabase: true, ...options }));
  });
  afterAll(() => server.close());
  return server;
}
