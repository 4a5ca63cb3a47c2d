import { chatEndpoints, readHorizonEventSchema } from '@messenger/protocol';
import { hasErrorCode } from '../../api/errors';
import type { ClientContext } from '../../client';

/** Asks the server, because a notification can be newer than the local copy of its chat. */
export async function fetchIsChatRead({ api }: ClientContext, chatId: string): Promise<boolean> {
  try {
    const { chat } = await api.sendRequest(chatEndpoints.getChat, { params: { chatId } });
    return chat.unreadCount === 0;
  } catch (error) {
    if (hasErrorCode(error, 'not_a_member')) return true;
    throw error;
  }
}

/** Calls listener when the server has stored a receipt from any of the user's devices. */
export function addOwnReceiptListener(
  { gateway, userId }: ClientContext,
  listener: (chatId: string) => void,
): void {
  gateway.addEventListener('readHorizonUpdated', readHorizonEventSchema, (event) => {
    if (event.userId === userId) listener(event.chatId);
  });
}
