import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { expect, it } from 'vitest';
import { IDLE_TIMEOUT_MS } from '../../src/http/http-server';
import { setUpServer } from '../support';

const server = setUpServer();

it('closes a connection whose request body stalls for IDLE_TIMEOUT_MS', async () => {
  const request = sendHttpRequest(`${server.url}/auth/refresh`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  request.write('{');
  const [{ socket: serverSocket }] = await once(server.http.server, 'request');
  expect(serverSocket.timeout).toBe(IDLE_TIMEOUT_MS);

  // Fake timers do not control the timer of a socket.
  serverSocket.emit('timeout');

  await expect(once(request, 'response')).rejects.toMatchObject({ code: 'ECONNRESET' });
});
