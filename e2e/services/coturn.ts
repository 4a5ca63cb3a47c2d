import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import retry from 'p-retry';

const HOST = '127.0.0.1';
const CONFIGURATION_PATH = fileURLToPath(new URL('../../deploy/coturn.conf', import.meta.url));

async function findFreePort() {
  const server = createServer();
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function checkPort(port) {
  const socket = connect(port, HOST);
  await once(socket, 'connect');
  socket.destroy();
}

/** Runs coturn with the production configuration, changed only to listen and relay on loopback. */
export async function startCoturn() {
  const port = await findFreePort();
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
  const child = spawn('turnserver', ['-c', CONFIGURATION_PATH, ...options], { stdio: 'ignore' });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  await retry(() => checkPort(port), { retries: 8, minTimeout: 50 });
  return {
    environment: { TURN_URLS: `turn:${HOST}:${port}`, TURN_SECRET: secret },
    async close() {
      child.kill('SIGKILL');
      await exit;
      rmSync(stateDirectory, { recursive: true });
    },
  };
}
