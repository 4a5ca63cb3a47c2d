import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { connectToDatabase } from '../../src/database/connection';
import { createLogger } from '../../src/logger';
import { findFreePorts, startProcess } from './child-process';

async function runCommand(command, commandArguments, options = {}) {
  return (await promisify(execFile)(command, commandArguments, options)).stdout.trim();
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
async function getProcessOwner() {
  const { uid, gid } = userInfo();
  if (uid !== 0) return { uid, gid };
  return {
    uid: Number(await runCommand('id', ['-u', 'postgres'])),
    gid: Number(await runCommand('id', ['-g', 'postgres'])),
  };
}

/** Starts a PostgreSQL instance with default durability in a temporary directory. It listens on loopback only. */
export async function startPostgresServer() {
  const binaryDirectory = await runCommand('pg_config', ['--bindir']);
  const owner = await getProcessOwner();
  const directory = await mkdtemp(join(tmpdir(), 'messenger-postgres-'));
  const password = randomUUID();
  await writeFile(join(directory, 'password'), password);
  for (const path of [directory, join(directory, 'password')]) await chown(path, owner.uid, owner.gid);

  const spawnOptions = { ...owner, cwd: directory, env: { LC_ALL: 'C' } };
  await runCommand(
    join(binaryDirectory, 'initdb'),
    ['-D', 'data', '-U', 'postgres', '-E', 'UTF8', '--auth=scram-sha-256', '--pwfile=password'],
    spawnOptions,
  );
  const [port] = await findFreePorts(1);
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;

  function startPostmaster() {
    return startProcess(
      join(binaryDirectory, 'postgres'),
      ['-D', 'data', '-h', '127.0.0.1', '-p', port, '--unix_socket_directories='],
      spawnOptions,
      async () => (await connectToDatabase(url, createLogger('silent', process.stdout))).end(),
    );
  }
  let postmaster = await startPostmaster();

  return {
    url,
    /** SIGQUIT ends every backend without a checkpoint, so the next start runs crash recovery. */
    async crashAndRestart() {
      await postmaster.stopProcess('SIGQUIT');
      postmaster = await startPostmaster();
    },
    async close() {
      await postmaster.stopProcess('SIGQUIT');
      await rm(directory, { recursive: true });
    },
  };
}
