import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import { createFcmClient, createFcmSender } from '../../src/adapters/fcm-sender';
import { ALERT_PUSH, CALL_PUSH, generateKeys } from './sample-pushes';

const { privateKeyPem, publicKey } = generateKeys('rsa');

/** Starts a mock of Google's token endpoint and of FCM, which always gives one response. */
async function startMockFcm(status = 200, errorCode?, headers = {}) {
  const assertions = [];
  const requests = [];
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  const responseBody =
    status === 200 ? { name: '1' } : { error: { code: status, message: 'Failed', details } };
  const mock = createServer(async (request, response) => {
    const body = await text(request);
    response.setHeader('content-type', 'application/json');
    if (request.url === '/token') {
      assertions.push(new URLSearchParams(body).get('assertion'));
      response.end(JSON.stringify({ access_token: `access-${assertions.length}`, expires_in: 3600 }));
    } else {
      requests.push({ path: request.url, authorization: request.headers.authorization, ...JSON.parse(body) });
      response.writeHead(status, headers).end(JSON.stringify(responseBody));
    }
  });
  await once(mock.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void mock.close());

  const client = createFcmClient('push@example.com', privateKeyPem);
  client.transporter.defaults.fetchImplementation = (url, { method, headers, body }) =>
    fetch(`http://127.0.0.1:${mock.address().port}${new URL(url).pathname}`, { method, headers, body });
  const sender = createFcmSender(client, 'example');
  const sendPush = (push = ALERT_PUSH) => sender.sendPush({ type: 'fcm', token: 'abc123' }, push);
  return { assertions, requests, sendPush };
}

it('sends an alert with its image, channel and tag', async () => {
  const { requests, sendPush } = await startMockFcm();

  await sendPush();

  const tag = `messages.${ALERT_PUSH.data.chatId}`;
  expect(requests[0]).toMatchObject({
    path: '/v1/projects/example/messages:send',
    message: {
      token: 'abc123',
      data: ALERT_PUSH.data,
      android: { notification: { title: 'Alice', image: ALERT_PUSH.imageUrl, channel_id: 'messages', tag } },
    },
  });
});

it('sends a call as a high-priority data message that is never stored', async () => {
  const { requests, sendPush } = await startMockFcm();

  await sendPush(CALL_PUSH);

  expect(requests[0].message).toEqual({
    token: 'abc123',
    data: { messageType: 'incomingCall', incomingCall: JSON.stringify(CALL_PUSH.incomingCall) },
    android: { priority: 'HIGH', ttl: '0s' },
  });
});

it("signs the token request with the service account's key", async () => {
  const { assertions, sendPush } = await startMockFcm();

  await sendPush();

  expect((await jwtVerify(assertions[0], publicKey)).payload).toMatchObject({
    iss: 'push@example.com',
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

it.each([
  [200, undefined, 'sent'],
  [404, 'UNREGISTERED', 'invalidToken'],
  [400, 'INVALID_ARGUMENT', 'rejected'],
  [403, 'SENDER_ID_MISMATCH', 'rejected'],
  [401, undefined, 'retryable'],
  [404, undefined, 'retryable'],
  [429, 'QUOTA_EXCEEDED', 'retryable'],
  [500, 'INTERNAL', 'retryable'],
  [503, 'UNAVAILABLE', 'retryable'],
])('maps the response %i %s to %s', async (status, errorCode, expectedStatus) => {
  const { sendPush } = await startMockFcm(status, errorCode);

  expect((await sendPush()).status).toBe(expectedStatus);
});

it.each([
  [120_000, { 'retry-after': '120' }],
  [60_000, {}],
])('asks for a delay of %i ms when throttled with the headers %o', async (expectedDelayMs, headers) => {
  const { sendPush } = await startMockFcm(429, 'QUOTA_EXCEEDED', headers);

  expect((await sendPush()).minRetryDelayMs).toBe(expectedDelayMs);
});

it.each([
  ['access-1', 200],
  ['access-2', 401],
])('uses the token %s after a response with status %i', async (expectedToken, status) => {
  const { requests, sendPush } = await startMockFcm(status);

  await sendPush();
  await sendPush();

  expect(requests[1].authorization).toBe(`Bearer ${expectedToken}`);
});
