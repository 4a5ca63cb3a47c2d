import { once } from 'node:events';
import { createServer } from 'node:http2';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import { createApnsProvider, createApnsSender } from '../../src/adapters/apns-sender';
import { ALERT_PUSH, CALL_PUSH, CHAT_READ_PUSH, generateKeys } from './sample-pushes';

const { privateKeyPem, publicKey } = generateKeys('ec');

/** Starts a mock of APNs without TLS that always gives one response. A status of null drops the connection. */
async function startMockApns(status = 200, reason?) {
  const requests = [];
  const mock = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await json(request) });
    if (status === null) request.stream.session.destroy();
    else response.writeHead(status).end(reason && JSON.stringify({ reason }));
  });
  await once(mock.listen(0, '127.0.0.1'), 'listening');
  const provider = createApnsProvider({
    token: { key: Buffer.from(privateKeyPem), keyId: 'KEY', teamId: 'TEAM' },
    address: '127.0.0.1',
    port: mock.address().port,
    createConnection: () => connect(mock.address().port, '127.0.0.1'),
  });
  onTestFinished(() => provider.shutdown(() => mock.close()));
  const sender = createApnsSender(provider, 'app.example');
  return {
    requests,
    sendPush: (push = ALERT_PUSH) => sender.sendPush({ type: 'apns', token: 'abc123' }, push),
  };
}

it('sends an alert that the service extension can add the image to', async () => {
  const { requests, sendPush } = await startMockApns();

  await sendPush();

  expect(requests[0]).toMatchObject({
    headers: { ':path': '/3/device/abc123', 'apns-topic': 'app.example', 'apns-push-type': 'alert' },
    body: {
      aps: { alert: { title: 'Alice', body: 'Photo' }, badge: 3, 'mutable-content': 1 },
      body: ALERT_PUSH.data,
      imageUrl: ALERT_PUSH.imageUrl,
    },
  });
});

it('sends a call as a VoIP push that is never stored', async () => {
  const { requests, sendPush } = await startMockApns();

  await sendPush(CALL_PUSH);

  expect(requests[0]).toMatchObject({
    headers: { 'apns-topic': 'app.example.voip', 'apns-push-type': 'voip', 'apns-expiration': '0' },
    body: { incomingCall: CALL_PUSH.incomingCall },
  });
});

it('sends chatRead as a background push', async () => {
  const { requests, sendPush } = await startMockApns();

  await sendPush(CHAT_READ_PUSH);

  expect(requests[0]).toMatchObject({
    headers: { 'apns-push-type': 'background', 'apns-priority': '5' },
    body: { aps: { 'content-available': 1 }, body: CHAT_READ_PUSH.data },
  });
});

it("signs the provider token with the team's key", async () => {
  const { requests, sendPush } = await startMockApns();

  await sendPush();

  expect(await jwtVerify(requests[0].headers.authorization.replace('bearer ', ''), publicKey)).toMatchObject({
    payload: { iss: 'TEAM' },
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
  });
});

it.each([
  [200, undefined, 'sent'],
  [400, 'BadDeviceToken', 'invalidToken'],
  [410, 'Unregistered', 'invalidToken'],
  [410, 'ExpiredToken', 'invalidToken'],
  [400, 'DeviceTokenNotForTopic', 'rejected'],
  [413, 'PayloadTooLarge', 'rejected'],
  [400, 'IdleTimeout', 'retryable'],
  [403, 'ExpiredProviderToken', 'retryable'],
  [403, 'InvalidProviderToken', 'retryable'],
  [429, 'TooManyRequests', 'retryable'],
  [500, 'InternalServerError', 'retryable'],
  [503, 'ServiceUnavailable', 'retryable'],
  [null, undefined, 'retryable'],
])('maps the response %s %s to %s', async (status, reason, expectedStatus) => {
  const { sendPush } = await startMockApns(status, reason);

  expect((await sendPush()).status).toBe(expectedStatus);
});

it('uses a new provider token after ExpiredProviderToken', async () => {
  const { requests, sendPush } = await startMockApns(403, 'ExpiredProviderToken');

  await sendPush();
  await sendPush();

  expect(requests[1].headers.authorization).not.toBe(requests[0].headers.authorization);
});
