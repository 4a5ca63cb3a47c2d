import { randomBytes } from 'node:crypto';
import { ApiError, type Chat, type ChatPreview, isAdminRole } from '@messenger/protocol';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { matchesUsernamePrefix, MAX_SEARCH_RESULT_COUNT, usernameOrder } from '../users/profiles';
import { announceMembershipChange, getOrdinaryRole, insertMemberships } from './add-members';
import { changeChatAsMember, lockChat, runChatChange } from './chat-change';
import { getChat, memberCount } from './chat-queries';
import { assertPermission, createNotAMemberError, requireMembership } from './memberships';

type PreviewQuery = SelectQueryBuilder<Tables, 'chats', ChatPreview>;

export function generateInviteCode(): string {
  return randomBytes(16).toString('hex');
}

export async function getInviteCode(database: Database, actorId: string, chatId: string): Promise<string> {
  const actor = await requireMembership(database, chatId, actorId);
  assertPermission(isAdminRole(actor.role), actor, 'see the invite code');
  const chat = await database
    .selectFrom('chats')
    .select('inviteCode')
    .where('id', '=', chatId)
    .executeTakeFirst();
  if (!chat?.inviteCode) throw createNotAMemberError(chatId, actorId);
  return chat.inviteCode;
}

export function replaceInviteCode(context: ServerContext, actorId: string, chatId: string): Promise<string> {
  return changeChatAsMember(context, chatId, actorId, async ({ transaction }, actor) => {
    assertPermission(isAdminRole(actor.role), actor, 'replace the invite code');
    const inviteCode = generateInviteCode();
    await transaction.updateTable('chats').set({ inviteCode }).where('id', '=', chatId).execute();
    return inviteCode;
  });
}

function selectPreviews(database: Database): PreviewQuery {
  return database
    .selectFrom('chats')
    .select(['id', 'type', 'title', 'description', 'username', 'avatarKey', memberCount.as('memberCount')]);
}

function selectInvitedChat(database: Database, inviteCode: string): PreviewQuery {
  return inviteCode.startsWith('@')
    ? selectPreviews(database).where(sql`lower(username)`, '=', inviteCode.slice(1).toLowerCase())
    : selectPreviews(database).where('inviteCode', '=', inviteCode);
}

function createInviteError(): ApiError {
  return new ApiError('invite_not_found', 'inviteCode is unknown or revoked');
}

export function previewInvite(database: Database, inviteCode: string): Promise<ChatPreview> {
  return selectInvitedChat(database, inviteCode).executeTakeFirstOrThrow(() => createInviteError());
}

export async function joinChat(context: ServerContext, userId: string, inviteCode: string): Promise<Chat> {
  const { id: chatId, type } = await previewInvite(context.database, inviteCode);
  await runChatChange(context, chatId, async (change) => {
    if (type === 'group') await lockChat(change);
    // A key share lock conflicts with a change of the unique invite_code, and not with a post.
    await selectInvitedChat(change.transaction, inviteCode)
      .where('id', '=', chatId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => createInviteError());
    const addedUserIds = await insertMemberships(change, [userId], getOrdinaryRole(type));
    if (addedUserIds.length > 0) {
      await announceMembershipChange(change, { userId, type }, { type: 'memberJoined' });
    }
  });
  return getChat(context, userId, chatId);
}

export function searchChannels(database: Database, query: string): Promise<ChatPreview[]> {
  return selectPreviews(database)
    .where(matchesUsernamePrefix(query))
    .orderBy(usernameOrder)
    .limit(MAX_SEARCH_RESULT_COUNT)
    .execute();
}
