import { createTestServer } from '@messenger/server/test/support/test-server';
import { expect } from '@playwright/test';
import { connectCall, expectIncomingAudio, readCallStats } from '../support/calls';
import { test as baseTest } from '../support/fixtures';
import { startCoturn } from './coturn';

const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const coturn = await startCoturn();
      try {
        const server = await createTestServer(coturn.environment);
        await provide(server);
        await server.close();
      } finally {
        await coturn.close();
      }
    },
    { scope: 'worker' },
  ],
});

test('a relay-only call carries audio through coturn in both directions', async ({ createUser }) => {
  const pages = await connectCall(createUser, { iceTransportPolicy: 'relay' });

  for (const page of pages) {
    await expectIncomingAudio(page);
    expect((await readCallStats(page)).localCandidate.candidateType).toBe('relay');
  }
});
