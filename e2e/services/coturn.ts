import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { checkPort, findFreePorts, startProcess } from '@messenger/server/test/support/child-process';

const HOST = '127.0.0.1';
const CONFIGURATION_PATH = fileURLToPath(new URL('../../deploy/coturn.conf', import.meta.url));

/** Runs coturn with the production configuration, changed only to listen and relay on loopback. */
export async function startCoturn() {
  const [port] = await findFreePorts(1);
  const secret = randomUUID();
  const stateDirectory = mkdtempSync(join(tmpdir(), 'messenger-coturn-'));
  const options = [
    `--static-auth-secret=${secret}`,
    `--listening-ip=${HOST}`,
    `--listening-port=${port}`,
    `--relay-ip=${HOST}`,
    '--allow-loopback-peers',
    `--pidfile=${join(stateDirectory, 'pid')}`,
    `--userdb=${join(stateDirectory, 'users')}`,
  ];
  const { stopProcess } = await startProcess('turnserver', ['-c', CONFIGURATION_PATH, ...options], {}, () =>
    checkPort(port),
  );
  return {
    environment: { TURN_URLS: `turn:${HOST}:${port}`, TURN_SECRET: secret },
    async close() {
      await stopProcess('SIGKILL');
      rmSync(stateDirectory, { recursive: true });
    },
  };
}
