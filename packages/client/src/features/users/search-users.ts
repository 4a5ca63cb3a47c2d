import { parsePhoneNumber, type User, userEndpoints } from '@messenger/protocol';
import type { ClientContext } from '../../client';

/** Searches the server by username or phone number. regionCode completes a national number. */
export async function searchUsers(
  context: ClientContext,
  input: string,
  regionCode?: string,
): Promise<User[]> {
  const query = parsePhoneNumber(input, regionCode) ?? input;
  const { users } = await context.api.sendRequest(userEndpoints.searchUsers, { querystring: { query } });
  return users;
}
