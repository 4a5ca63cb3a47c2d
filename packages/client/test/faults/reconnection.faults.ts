import { memberEndpoints, messageResponseSchema } from '@messenger/protocol';
import { createTitledChat } from '@messenger/server/test/support/test-chats';
import { createTestUser } from '@messenger/server/test/support/test-users';
import { BehaviorSubject, firstValueFrom, Subscription } from 'rxjs';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { systemClock } from '../../src';
import { ApiClient } from '../../src/api/api-client';
import { GatewayConnection } from '../../src/api/gateway-connection';
import { setUpIsolatedDeployment } from './isolated-deployment';
import { RECOVERY_WAIT_OPTIONS, settings } from './settings';

const { FAULT_CONNECTION_COUNT } = settings;
const SETUP_BATCH_SIZE = 100;
const POST_TEXT = 'The server is back';

const deployment = setUpIsolatedDeployment(1);
const clients = [];
let owner;
let chatId;

/** Connects the app's own socket class, with its backoff, but without a local database. */
async function connectClient({ accessToken, refreshToken }) {
  const dependencies = {
    serverUrl: deployment.nodes[0].url,
    deviceKind: 'phone',
    clock: systemClock,
    isForeground: new BehaviorSubject(true),
    reportError: (error) => expect.unreachable(String(error)),
  };
  const session = new BehaviorSubject({ accessToken, refreshToken });
  const api = new ApiClient(dependencies, session, new Subscription(), () =>
    expect.unreachable('session revoked'),
  );
  const gateway = new GatewayConnection(dependencies, api);
  const client = { gateway, handshakeCount: 0, hasPost: false };
  clients.push(client);
  gateway.connected.subscribe(() => (client.handshakeCount += 1));
  gateway.addEventListener('messageAdded', messageResponseSchema, ({ message }) => {
    if (message.text === POST_TEXT) client.hasPost = true;
  });
  gateway.connect();
  await firstValueFrom(gateway.connected);
}

function countReconnectedClients() {
  return clients.filter(({ gateway, handshakeCount }) => handshakeCount > 0 && gateway.isConnected()).length;
}

beforeAll(async () => {
  const [node] = deployment.nodes;
  owner = await createTestUser(node);
  chatId = (await createTitledChat(owner, 'channel')).id;
  const userBatches = [];
  for (let userCount = 0; userCount < FAULT_CONNECTION_COUNT; userCount += SETUP_BATCH_SIZE) {
    const length = Math.min(SETUP_BATCH_SIZE, FAULT_CONNECTION_COUNT - userCount);
    const users = await Promise.all(Array.from({ length }, () => createTestUser(node)));
    const body = { userIds: users.map((user) => user.id) };
    await owner.callEndpoint(memberEndpoints.addMembers, { params: { chatId }, body });
    userBatches.push(users);
  }
  for (const users of userBatches) await Promise.all(users.map(connectClient));
});
afterAll(() => clients.forEach(({ gateway }) => gateway.close()));

it(`reconnects ${FAULT_CONNECTION_COUNT} clients after their server is killed`, async () => {
  for (const client of clients) client.handshakeCount = 0;

  await deployment.killAndRestartNode(0);

  const readyAt = Date.now();
  await expect.poll(countReconnectedClients, RECOVERY_WAIT_OPTIONS).toBe(FAULT_CONNECTION_COUNT);
  console.log(
    `${FAULT_CONNECTION_COUNT} clients reconnected ${Date.now() - readyAt} ms after the server was ready`,
  );
});

it('delivers a channel post to every reconnected client', async () => {
  await owner.sendMessage({ chatId, text: POST_TEXT });

  await expect
    .poll(() => clients.filter((client) => client.hasPost).length, RECOVERY_WAIT_OPTIONS)
    .toBe(FAULT_CONNECTION_COUNT);
});
