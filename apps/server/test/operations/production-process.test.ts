import { once } from 'node:events';
import { Agent, request as sendHttpRequest } from 'node:http';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createDirectChat, createHttpClient, createTestUser, getChat } from '../support';
import { findFreePorts } from '../support/child-process';
import { createDeployment } from '../support/deployment';

const deployment = await createDeployment();
afterAll(() => deployment.close());

describe('the production build', () => {
  let node, metricsPort;
  beforeAll(async () => {
    [metricsPort] = await findFreePorts(1);
    node = await deployment.startNode({ METRICS_PORT: metricsPort });
  });

  async function fetchMetrics() {
    return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  }

  it('creates no account', async () => {
    const query = node.context.database
      .selectFrom('users')
      .select('id')
      .where('displayName', '<>', 'Test User');

    expect(await query.execute()).toEqual([]);
  });

  it('refuses to start without TOKEN_SECRET', async () => {
    await expect(deployment.startNode({ TOKEN_SECRET: '' })).rejects.toThrow(/exit code 1.*TOKEN_SECRET/s);
  });

  it('logs JSON lines', () => {
    const entries = node.outputLines.map((line) => JSON.parse(line));

    expect(entries).toContainEqual(expect.objectContaining({ msg: `Server listening at ${node.url}` }));
  });

  it('has no metrics on the public port', async () => {
    expect(await createHttpClient(node).sendRawRequest('GET', '/metrics')).toMatchObject({ status: 404 });
  });

  it('labels a request in the metrics with its route pattern', async () => {
    const { chatId, sender } = await createDirectChat(node);

    await getChat(sender, chatId);

    expect(await fetchMetrics()).toContain('_count{method="GET",route="/chats/:chatId",status="200"} 1');
  });

  it('keeps the name of an unknown event out of the metrics', async () => {
    const user = await createTestUser(node);

    await user.emitEvent('misspelledEvent', {});

    expect(await fetchMetrics()).toContain('events_total{event="unknown",result="route_not_found"} 1');
  });
});

describe('SIGTERM during a request', () => {
  let response, disconnectReason, exitCode;
  beforeAll(async () => {
    const node = await deployment.startNode();
    const user = await createTestUser(node);
    const { socket } = await user.connectSocket();
    const request = sendHttpRequest(`${node.url}/auth/refresh`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
      agent: new Agent({ keepAlive: true }),
    });
    await once(request, 'continue');

    exitCode = node.stopProcess('SIGTERM');
    disconnectReason = await new Promise((resolve) => socket.once('disconnect', resolve));
    request.end(JSON.stringify({ refreshToken: user.refreshToken }));
    [response] = await once(request, 'response');
    response.resume();
  });

  it('closes the sockets so that their clients reconnect', () => {
    expect(disconnectReason).toBe('transport close');
  });

  it('lets the request finish', () => {
    expect(response.statusCode).toBe(200);
  });

  it('ends the process with exit code 0', async () => {
    expect(await exitCode).toBe(0);
  });
});
