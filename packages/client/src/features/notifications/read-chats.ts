import { type Chat, chatEndpoints, readHorizonEventSchema } from '@messenger/protocol';
import { hasErrorCode } from '../../api/errors';
import type { ClientContext } from '../../client';

/** Asks the server, because a notification can be newer than the local chat. Returns null for a former member. */
export async function fetchNotifiedChat({ api }: ClientContext, chatId: string): Promise<Chat | null> {
  try {
    const { chat } = await api.sendRequest(chatEndpoints.getChat, { params: { chatId } });
    return chat;
  } catch (error) {
    if (hasErrorCode(error, 'not_a_member')) return null;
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
