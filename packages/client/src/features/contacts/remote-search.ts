import {
  type ChatPreview,
  getDirectChatId,
  memberEndpoints,
  parsePhoneNumber,
  type User,
  userEndpoints,
} from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { queryHiddenChatIds } from '../chats/chat-list';

export interface RemoteSearchResults {
  users: User[];
  channels: ChatPreview[];
}

/** Searches the server by username or phone number, and leaves out hidden chats. regionCode completes a national number. */
export async function searchServer(
  context: ClientContext,
  input: string,
  regionCode?: string,
): Promise<RemoteSearchResults> {
  const querystring = { query: parsePhoneNumber(input, regionCode) ?? input.trim() };
  if (querystring.query === '') return { users: [], channels: [] };
  const [{ users }, { channels }] = await Promise.all([
    context.api.sendRequest(userEndpoints.searchUsers, { querystring }),
    context.api.sendRequest(memberEndpoints.searchChannels, { querystring }),
  ]);
  const hiddenChatIds = await queryHiddenChatIds(context);
  return {
    users: users.filter((user) => !hiddenChatIds.has(getDirectChatId(context.userId, user.id))),
    channels: channels.filter((channel) => !hiddenChatIds.has(channel.id)),
  };
}
