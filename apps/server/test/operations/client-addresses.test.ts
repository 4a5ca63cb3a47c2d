import { authEndpoints } from '@messenger/protocol';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getAddressKey } from '../../src/rate-limiter';
import { createHttpClient, createUniqueEmail, setUpServer } from '../support';

// Each address can make one sign-in attempt.
const RATE_LIMIT_MULTIPLIER = '0.01';

/** Attempts a sign-in with each X-Forwarded-For value, and returns true if the second one is rate limited. */
async function isRateLimitShared(server, ...headerValues) {
  let response;
  for (const value of headerValues) {
    const client = createHttpClient(server, undefined, { 'x-forwarded-for': value });
    const body = { email: createUniqueEmail(), code: '123456' };
    response = await client.sendRequest(authEndpoints.signInWithCode, { body });
  }
  return response.errorCode === 'rate_limited';
}

describe('behind a trusted proxy', () => {
  const server = setUpServer({ RATE_LIMIT_MULTIPLIER, TRUSTED_PROXIES: '10.0.0.0/8, loopback' });

  it.each([
    ['192.0.2.1', '192.0.2.2', false],
    ['192.0.2.3', '198.51.100.1, 192.0.2.3', true],
    ['192.0.2.4', '192.0.2.4, 10.0.0.1', true],
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
    ['2001:db8:0:2::1', '2001:db8:0:3::1', false],
  ])('X-Forwarded-For %j and %j share a rate limit: %s', async (first, second, expected) => {
    expect(await isRateLimitShared(server, first, second)).toBe(expected);
  });
});

describe('without TRUSTED_PROXIES', () => {
  const server = setUpServer({ RATE_LIMIT_MULTIPLIER });

  it('ignores X-Forwarded-For', async () => {
    expect(await isRateLimitShared(server, '192.0.2.1', '192.0.2.2')).toBe(true);
  });
});

it('gives an IPv4-mapped address the key of its IPv4 address', () => {
  fc.assert(fc.property(fc.ipV4(), (address) => getAddressKey(`::ffff:${address}`) === address));
});
