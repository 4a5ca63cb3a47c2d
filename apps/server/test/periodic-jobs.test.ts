import { once } from 'node:events';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import fastify from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../src/logger';
import { schedulePeriodicJobs } from '../src/periodic-jobs';

async function startServer(job) {
  const http = fastify();
  schedulePeriodicJobs(http, { logger: createLogger('silent', process.stdout) }, [job]);
  await http.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => http.close());
  return http;
}

it('runs a job again after it fails', async () => {
  const runJob = vi.fn().mockRejectedValue(new Error('connection refused'));

  await startServer({ intervalMs: 1, runJob });

  await expect.poll(() => runJob.mock.calls.length).toBeGreaterThan(1);
});

it('closes without waiting for the interval', async () => {
  const http = await startServer({ intervalMs: 3_600_000, runJob: () => Promise.resolve() });

  await expect(http.close()).resolves.toBeUndefined();
});

it('closes after the run in progress has finished', async () => {
  let finishRun;
  const runJob = () => new Promise((resolve) => (finishRun = resolve));
  const http = await startServer({ intervalMs: 1, runJob });
  const onClosed = vi.fn();
  onTestFinished(() => finishRun());

  void http.close().then(onClosed);
  await once(http.server, 'close');
  await waitForImmediate();

  expect(onClosed).not.toHaveBeenCalled();
});
