import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from './context';
import type { HttpServer } from './http/http-server';

/**
 * A job finds its due work in the tables, by context.clock, so none is lost while the server is down.
 * Every node runs every job, so a job is idempotent, or claims its rows with a lock or one atomic statement.
 */
export interface PeriodicJob {
  intervalMs: number;
  runJob: (context: ServerContext) => Promise<void>;
}

async function repeatJob(
  context: ServerContext,
  { intervalMs, runJob }: PeriodicJob,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await runJob(context).catch((error: unknown) =>
      context.logger.error({ err: error }, `job ${runJob.name} failed`),
    );
    // sleep rejects only when signal aborts, which also ends the loop.
    await sleep(intervalMs, null, { signal }).catch(() => undefined);
  }
}

/** Runs jobs while the server listens. Closing the server waits for the runs in progress. */
export function schedulePeriodicJobs(http: HttpServer, context: ServerContext, jobs: PeriodicJob[]): void {
  for (const job of jobs) {
    const stopController = new AbortController();
    let loop: Promise<void> | undefined;
    http.addHook('onListen', (done) => {
      loop = repeatJob(context, job, stopController.signal);
      done();
    });
    http.addHook('onClose', async () => {
      stopController.abort();
      await loop;
    });
  }
}
