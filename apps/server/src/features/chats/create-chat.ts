import { randomUUID } from 'node:crypto';
import {
  ApiError,
  type Chat,
  type CreateChatRequest,
  type CreateTitledChatRequest,
  getDirectChatId,
} from '@messenger/protocol';
import type { Insertable } from 'kysely';
import { v5 as createNameBasedUuid } from 'uuid';
import type { ServerContext } from '../../context';
import { assertOwnPhoto } from '../media/attachments';
import { addSystemMessage } from '../messages/add-message';
import { invalidateStoriesBetween } from '../stories/story-events';
import { assertCanAddUsers, getOrdinaryRole, insertMemberships } from './add-members';
import { type ChatChange, runChatChange } from './chat-change';
import { getChat } from './chat-queries';
import { generateInviteCode } from './invites';
import type { ChatTables } from './tables';
import { assertUsernameAllowed } from './update-chat';

/** Returns false if the chat already exists. */
async function insertChat(
  { transaction, chatId, now }: ChatChange,
  columns: Omit<Insertable<ChatTables['chats']>, 'id' | 'createdAt'>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('chats')
    .values({ ...columns, id: chatId, createdAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

async function createDirectChat(context: ServerContext, creatorId: string, peerId: string): Promise<string> {
  if (peerId === creatorId) {
    throw new ApiError('validation_failed', 'memberIds of a direct chat must name another user');
  }
  const chatId = getDirectChatId(creatorId, peerId);
  await runChatChange(context, chatId, async (change) => {
    if (!(await insertChat(change, { type: 'direct', createdBy: creatorId }))) return;
    await assertCanAddUsers(change.transaction, creatorId, [peerId]);
    await insertMemberships(change, [creatorId, peerId], 'member');
  });
  invalidateStoriesBetween(context.gateway, creatorId, peerId);
  return chatId;
}

async function createTitledChat(
  context: ServerContext,
  creatorId: string,
  request: CreateTitledChatRequest,
): Promise<string> {
  const { memberIds, clientId = randomUUID(), ...columns } = request;
  assertUsernameAllowed(request.type, request.username);
  const chatId = createNameBasedUuid(clientId, creatorId);
  await runChatChange(context, chatId, async (change) => {
    if (!(await insertChat(change, { ...columns, createdBy: creatorId, inviteCode: generateInviteCode() }))) {
      return;
    }
    if (request.avatarKey) await assertOwnPhoto(change.transaction, creatorId, request.avatarKey);
    await assertCanAddUsers(change.transaction, creatorId, memberIds);
    await insertMemberships(change, [creatorId], 'owner');
    await insertMemberships(change, memberIds, getOrdinaryRole(request.type));
    await addSystemMessage(change, creatorId, { type: 'chatCreated', title: request.title });
  });
  return chatId;
}

export async function createChat(
  context: ServerContext,
  creatorId: string,
  request: CreateChatRequest,
): Promise<Chat> {
  const chatId =
    request.type === 'direct'
      ? await createDirectChat(context, creatorId, request.memberIds[0])
      : await createTitledChat(context, creatorId, request);
  return getChat(context, creatorId, chatId);
}
