import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDatabase } from '../../dev/development-database';
import { type ReceivedMail, startMailbox } from '../../dev/mailbox';
import { connectToDatabase, createDatabase } from '../../src/database/connection';
import { createLogger } from '../../src/logger';
import { findFreePorts, startProcess } from './child-process';

const SERVER_DIRECTORY = resolve(import.meta.dirname, '../..');

/** Each build has its own directory, so that concurrent runs do not overwrite each other. */
async function buildServer() {
  const outputDirectory = join(SERVER_DIRECTORY, 'dist', randomUUID());
  await promisify(execFile)('npm', ['run', 'build', '--', outputDirectory], { cwd: SERVER_DIRECTORY });
  return outputDirectory;
}

/** A developer's own server settings, such as REDIS_URL, must not reach the nodes. */
function getInheritedVariables() {
  return Object.fromEntries(Object.entries(process.env).filter(([name]) => /^(PATH|HOME|PG\w+)$/.test(name)));
}

/** Makes the production build, with an empty database, a mailbox and a media directory for its nodes to share. */
export async function createDeployment(sharedVariables = {}) {
  const buildDirectory = await buildServer();
  const temporaryDatabase = await createTemporaryDatabase();
  const databasePool = await connectToDatabase(temporaryDatabase.url, createLogger('silent', process.stdout));
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'messenger-media-'));
  const mails: ReceivedMail[] = [];
  const mailbox = await startMailbox((mail) => mails.push(mail));
  const variables = {
    HOST: '127.0.0.1',
    DATABASE_URL: temporaryDatabase.url,
    TOKEN_SECRET: 'test-secret-that-has-32-characters',
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'codes@example.com',
    MEDIA_DIRECTORY: mediaDirectory,
    RATE_LIMIT_MULTIPLIER: '10000',
    ...sharedVariables,
  };
  const context = {
    config: variables,
    databasePool,
    database: createDatabase(databasePool),
    clock: { now: () => new Date() },
  };
  const serverProcesses: Awaited<ReturnType<typeof startProcess>>[] = [];

  /**
   * Starts a server process, and resolves when it is ready. The result serves as the `server` of createTestUser
   * and the other fixtures. To restart a node at the same url, pass its port as PORT.
   */
  async function startNode(
    nodeVariables: Record<string, string | number> = {},
    entryPath = join(buildDirectory, 'main.js'),
  ) {
    const port = nodeVariables.PORT ?? (await findFreePorts(1))[0];
    const url = `http://127.0.0.1:${port}`;
    const serverProcess = await startProcess(
      process.execPath,
      ['--enable-source-maps', entryPath],
      { env: { ...getInheritedVariables(), ...variables, ...nodeVariables, PORT: String(port) } },
      async () => {
        const response = await fetch(`${url}/ready`);
        const body = await response.text();
        if (!response.ok) throw new Error(`/ready returned ${body}`);
      },
    );
    serverProcesses.push(serverProcess);
    return { ...serverProcess, url, port, context, mails };
  }

  async function closeDeployment() {
    await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stopProcess('SIGKILL')));
    await Promise.all([databasePool.end(), mailbox.close()]);
    await temporaryDatabase.dropDatabase();
    await Promise.all([mediaDirectory, buildDirectory].map((path) => rm(path, { recursive: true })));
  }

  return { variables, startNode, close: closeDeployment };
}
