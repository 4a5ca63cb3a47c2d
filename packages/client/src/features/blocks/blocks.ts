import { blockEndpoints } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { storeUsers } from '../users/store-users';

/** Bypasses the outbox, so that the app never shows a block that the server does not enforce yet. */
export async function setUserBlocked(
  context: ClientContext,
  userId: string,
  isBlocked: boolean,
): Promise<void> {
  const endpoint = isBlocked ? blockEndpoints.blockUser : blockEndpoints.unblockUser;
  const { user } = await context.api.sendRequest(endpoint, { params: { userId } });
  await storeUsers(context, [user]);
}
