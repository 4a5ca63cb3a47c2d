import { randomUUID } from 'node:crypto';
import { MAX_PAYLOAD_BYTES } from '@messenger/protocol';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestUser, setUpServer } from '../support';

const server = setUpServer();
const chatId = randomUUID();

async function sendRawRequest(method, path, options?) {
  return (await createTestUser(server)).sendRawRequest(method, path, options);
}

describe('an invalid request', () => {
  it.each([
    ['truncated JSON', { body: '{"cursors":' }],
    ['an empty body', { body: '' }],
    ['a NUL byte', { body: '{"cursors":"\0"}' }],
    ['binary data', { body: Buffer.from([0xff, 0xfe, 0x00, 0x80]) }],
    ['a __proto__ key', { body: '{"__proto__":{"cursors":[]}}' }],
    ['an unsupported content type', { body: '<a/>', headers: { 'content-type': 'application/xml' } }],
  ])('returns malformed_request for %s', async (_description, options) => {
    expect(await sendRawRequest('POST', '/sync', options)).toMatchObject({
      status: 400,
      errorCode: 'malformed_request',
    });
  });

  it.each([
    ['invalid percent-encoding', '/users/%E0%A4%A'],
    ['an oversized parameter', `/users/${'a'.repeat(1000)}`],
  ])('returns malformed_request for a path with %s', async (_description, path) => {
    expect((await sendRawRequest('GET', path)).errorCode).toBe('malformed_request');
  });

  it.each([
    ['body', { body: JSON.stringify('a'.repeat(MAX_PAYLOAD_BYTES)) }],
    ['header', { body: '{}', headers: { 'x-padding': 'a'.repeat(20_000) } }],
  ])('returns payload_too_large for an oversized %s', async (_description, options) => {
    expect(await sendRawRequest('POST', '/sync', options)).toMatchObject({
      status: 413,
      errorCode: 'payload_too_large',
    });
  });

  it('returns malformed_request for an invalid HTTP method', async () => {
    expect((await sendRawRequest('INVALID', '/chats')).errorCode).toBe('malformed_request');
  });

  it.each([
    ['GET', '/unknown'],
    ['PUT', '/chats'],
  ])('returns route_not_found for %s %s', async (method, path) => {
    expect(await sendRawRequest(method, path)).toMatchObject({ status: 404, errorCode: 'route_not_found' });
  });

  it.each([
    '/users/%00',
    '/users',
    '/users?query=%00',
    '/users?query=a&query=b',
    '/chats?cursor=1',
    '/chats?limit=0',
    '/chats?limit=201',
    '/chats/:chatId/messages?limit=1.5',
    '/chats/:chatId/messages?beforeSeq=-1',
    '/chats/:chatId/messages?beforeSeq=2147483648',
    '/chats/:chatId/messages?beforeSeq=NaN',
  ])('returns validation_failed for GET %s', async (path) => {
    expect((await sendRawRequest('GET', path.replace(':chatId', chatId))).errorCode).toBe(
      'validation_failed',
    );
  });

  it.each([
    ['a null body', '/sync', null],
    ['an array body', '/chats', []],
    ['a missing body', '/receipts', undefined],
    ['a numeric login', '/auth/login', { login: 1, password: 'password' }],
    ['a login with NUL', '/auth/login', { login: 'a\0@example.com', password: 'password' }],
    ['a login with a lone surrogate', '/auth/signup', { login: '\ud800@example.com', password: 'password' }],
    ['an object as refreshToken', '/auth/refresh', { refreshToken: {} }],
    ['an unknown chat type', '/chats', { type: 'unknown', memberIds: [] }],
    ['a counter over 32 bits', '/sync', { cursors: [{ chatId, afterVersion: 2 ** 31 }] }],
    ['101 cursors', '/sync', { cursors: Array(101).fill({ chatId, afterVersion: 0 }) }],
    ['a negative receipt', '/receipts', { receipts: [{ chatId, lastDeliveredSeq: -1, lastReadSeq: 0 }] }],
  ])('returns validation_failed for %s', async (_description, path, body) => {
    const response = await sendRawRequest('POST', path, { body: JSON.stringify(body) });

    expect(response).toMatchObject({ status: 422, errorCode: 'validation_failed' });
  });

  it('gets a short error message for an array of many invalid elements', async () => {
    const body = JSON.stringify({ cursors: Array(5000).fill(0) });

    const response = await sendRawRequest('POST', '/sync', { body });

    expect(response.body.error.message.length).toBeLessThan(1000);
  });
});

describe('a database error', () => {
  it('returns internal_error without its details', async () => {
    const { databasePool } = server.context;
    await databasePool.query('alter table chats rename to renamed_chats');
    onTestFinished(() => databasePool.query('alter table renamed_chats rename to chats'));

    const { body } = await sendRawRequest('GET', '/chats');

    expect(body).toEqual({ error: { code: 'internal_error', message: 'unexpected server error' } });
  });
});

it('forbids caching of a JSON response', async () => {
  const { accessToken } = await createTestUser(server);

  const response = await server.http.inject({
    url: '/chats',
    headers: { authorization: `Bearer ${accessToken}` },
  });

  expect(response).toMatchObject({ statusCode: 200, headers: { 'cache-control': 'no-store' } });
});
