import { createDeployment } from '@messenger/server/test/support/deployment';
import { startPostgresServer } from '@messenger/server/test/support/postgres-server';
import { startRedisServer } from '@messenger/server/test/support/redis-server';
import { afterAll, beforeAll, vi } from 'vitest';

/** Production server processes with a PostgreSQL and a Redis instance that nothing else uses. */
class IsolatedDeployment {
  nodes = [];
  /** The number of server processes that exited without being killed. */
  crashCount = 0;
  private postgres;
  private redis;
  private deployment;

  async start(nodeCount) {
    this.postgres = await startPostgresServer();
    this.redis = await startRedisServer();
    vi.stubEnv('DATABASE_URL', this.postgres.url);
    this.deployment = await createDeployment({ REDIS_URL: this.redis.url, LOG_LEVEL: 'warn' });
    this.nodes = await Promise.all(Array.from({ length: nodeCount }, () => this.startNode()));
  }

  async killAndRestartNode(nodeIndex) {
    const { port, stopProcess } = this.nodes[nodeIndex];
    await stopProcess('SIGKILL');
    this.nodes[nodeIndex] = await this.startNode({ PORT: port });
  }

  crashAndRestartPostgres() {
    return this.postgres.crashAndRestart();
  }

  async killAndRestartRedis() {
    await this.redis.stopProcess('SIGKILL');
    this.redis = await startRedisServer(this.redis.port);
  }

  async close() {
    try {
      await this.deployment?.close();
    } finally {
      await Promise.all([this.redis?.stopProcess('SIGKILL'), this.postgres?.close()]);
    }
  }

  private async startNode(variables = {}) {
    const node = await this.deployment.startNode(variables);
    node.child.once('close', () => {
      if (node.child.killed) return;
      this.crashCount += 1;
      console.error(`a server process crashed:\n${node.outputLines.slice(-30).join('\n')}`);
    });
    return node;
  }
}

/** Runs one deployment for the calling test file. It is started before the first test. */
export function setUpIsolatedDeployment(nodeCount) {
  const deployment = new IsolatedDeployment();
  beforeAll(() => deployment.start(nodeCount));
  afterAll(() => deployment.close());
  return deployment;
}
