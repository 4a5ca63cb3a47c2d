import {
  chatEndpoints,
  type ChatInfoChanges,
  type CreateTitledChatRequest,
  memberEndpoints,
} from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { deleteLocalChat, storeChat } from '../../sync/store-snapshots';

// These operations need the server's decision, so they are requests rather than outbox actions.

/** Creates a group or channel, and returns its id. */
export async function createChat(context: ClientContext, body: CreateTitledChatRequest): Promise<string> {
  const { chat } = await context.api.sendRequest(chatEndpoints.createChat, { body });
  await storeChat(context, chat);
  return chat.id;
}

/** Returns the id of the joined chat. */
export async function joinChat(context: ClientContext, inviteCode: string): Promise<string> {
  const { chat } = await context.api.sendRequest(memberEndpoints.joinChat, { params: { inviteCode } });
  await storeChat(context, chat);
  return chat.id;
}

export async function updateChatInfo(
  context: ClientContext,
  chatId: string,
  body: ChatInfoChanges,
): Promise<void> {
  const { chat } = await context.api.sendRequest(chatEndpoints.updateChat, { params: { chatId }, body });
  await storeChat(context, chat);
}

export async function addMembers(context: ClientContext, chatId: string, userIds: string[]): Promise<void> {
  const { chat } = await context.api.sendRequest(memberEndpoints.addMembers, {
    params: { chatId },
    body: { userIds },
  });
  await storeChat(context, chat);
}

export async function leaveChat(context: ClientContext, chatId: string): Promise<void> {
  await context.api.sendRequest(memberEndpoints.removeMember, { params: { chatId, userId: context.userId } });
  await deleteLocalChat(context, chatId);
  // An admin can have added the user again before the response arrived.
  context.chatInvalidated.next(chatId);
}

export async function deleteChat(context: ClientContext, chatId: string): Promise<void> {
  await context.api.sendRequest(chatEndpoints.deleteChat, { params: { chatId } });
  await deleteLocalChat(context, chatId);
}
