import { tmpdir } from 'node:os';
import { checkPort, findFreePorts, startProcess } from './child-process';

/** Starts a Redis instance without persistence. To restart one at the same url, pass its port. */
export async function startRedisServer(previousPort?) {
  const port = previousPort ?? (await findFreePorts(1))[0];
  const redisProcess = await startProcess(
    'redis-server',
    ['--bind', '127.0.0.1', '--port', port, '--save', ''],
    { cwd: tmpdir() },
    () => checkPort(port),
  );
  return { ...redisProcess, port, url: `redis://127.0.0.1:${port}` };
}
