import { createHmac } from 'node:crypto';
import type { IceServer } from '@messenger/protocol';
import type { ServerDependencies } from '../../context';

export const TURN_CREDENTIAL_LIFETIME_MS = 10 * 60_000;

/** Returns credentials in the format of coturn's use-auth-secret, or no server if TURN_URLS is unset. */
export function createIceServers({ config, clock }: ServerDependencies, userId: string): IceServer[] {
  if (!config.TURN_URLS || !config.TURN_SECRET) return [];
  const expirySeconds = Math.floor((clock.now().getTime() + TURN_CREDENTIAL_LIFETIME_MS) / 1000);
  const username = `${expirySeconds}:${userId}`;
  const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
  return [{ urls: config.TURN_URLS, username, credential }];
}
