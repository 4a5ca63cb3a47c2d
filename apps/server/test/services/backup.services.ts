import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { authEndpoints } from '@messenger/protocol';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createDirectChat,
  createHttpClient,
  downloadMedia,
  getChat,
  listMessages,
  sendMediaMessage,
} from '../support';
import { createDeployment } from '../support/deployment';

// The commands of docs/deployment.md.
const BACKUP_SCRIPT = `
  pg_dump --format=custom --file="$BACKUP_DIRECTORY/database.dump" "$DATABASE_URL"
  tar --create --file="$BACKUP_DIRECTORY/media.tar" --directory="$MEDIA_DIRECTORY" .
`;
const RESTORE_SCRIPT = `
  pg_restore --no-owner --single-transaction --dbname="$DATABASE_URL" "$BACKUP_DIRECTORY/database.dump"
  tar --extract --file="$BACKUP_DIRECTORY/media.tar" --directory="$MEDIA_DIRECTORY"
  psql --set=ON_ERROR_STOP=1 --file=deploy/after-restore.sql "$DATABASE_URL"
`;

const backupDirectory = await mkdtemp(join(tmpdir(), 'messenger-backup-'));
const [originalDeployment, restoredDeployment] = [await createDeployment(), await createDeployment()];
afterAll(() =>
  Promise.all([
    originalDeployment.close(),
    restoredDeployment.close(),
    rm(backupDirectory, { recursive: true }),
  ]),
);

function runScript(script, { variables }) {
  return promisify(execFile)('sh', ['-ec', script], {
    cwd: resolve(import.meta.dirname, '../../../..'),
    env: { ...process.env, ...variables, BACKUP_DIRECTORY: backupDirectory },
  });
}

async function refreshTokens(node, { refreshToken }) {
  return createHttpClient(node).callEndpoint(authEndpoints.refreshTokens, { body: { refreshToken } });
}

describe('a deployment that was restored from a backup', () => {
  let node, chatId, sender, client, mediaMessage, lostMessage, newestTokens;
  beforeAll(async () => {
    const originalNode = await originalDeployment.startNode();
    ({ chatId, sender } = await createDirectChat(originalNode));
    mediaMessage = await sendMediaMessage(sender, chatId, { type: 'file', content: Buffer.from('Report') });
    await runScript(BACKUP_SCRIPT, originalDeployment);
    lostMessage = await sender.sendMessage({ chatId });
    newestTokens = await refreshTokens(originalNode, sender);

    await runScript(RESTORE_SCRIPT, restoredDeployment);
    node = await restoredDeployment.startNode();
    client = createHttpClient(node, sender.accessToken);
  }, 90_000);

  it('has the messages from before the backup', async () => {
    expect(await listMessages(client, chatId)).toEqual([mediaMessage.message]);
  });

  it('serves their files', async () => {
    expect(String((await downloadMedia(node, sender, mediaMessage.key)).content)).toBe('Report');
  });

  it('reports a chat version above those of the lost messages', async () => {
    expect((await getChat(client, chatId)).version).toBeGreaterThan(lostMessage.version);
  });

  it('accepts a refresh token that was issued after the backup', async () => {
    expect(await refreshTokens(node, newestTokens)).toHaveProperty('accessToken');
  });
});
