import {
  buildQuote,
  getForwardedContent,
  hasUserContent,
  type Message,
  type Quote,
  type SendMessageRequest,
} from '@messenger/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { lockAttachments, resolveAttachmentsOfKind } from '../media/attachments';
import type { MessageContent } from './add-message';
import { messageColumns } from './message-columns';
import { createMessageNotFoundError, findMessage } from './message-queries';
import { serializeMessage } from './message-view';

/** True if request refers to other rows, which must be checked and copied. */
export function hasReferences({
  replyToId,
  forwardedFromId,
  attachmentKeys,
  storyId,
}: SendMessageRequest): boolean {
  return (replyToId ?? storyId ?? forwardedFromId ?? attachmentKeys?.[0]) !== undefined;
}

export function getOwnContent({
  kind,
  text,
  effect,
  stickerId,
  storyId,
}: SendMessageRequest): MessageContent {
  return {
    kind,
    text: text ?? null,
    details: { effect: effect === 0 ? undefined : effect, stickerId, storyId },
  };
}

/** A channel post is attributed to the channel, not to the admin who wrote it. */
async function getAuthorName(database: Database, { chatId, senderId }: Message): Promise<string> {
  const { name } = await database
    .selectFrom('chats')
    .leftJoin('users', (join) => join.on('users.id', '=', senderId))
    .select(
      sql<string>`case when chats.type = 'channel' then chats.title else users.display_name end`.as('name'),
    )
    .where('chats.id', '=', chatId)
    .executeTakeFirstOrThrow();
  return name;
}

async function copyContent(database: Database, senderId: string, sourceId: string): Promise<MessageContent> {
  const source = await findMessage(database, senderId, sourceId);
  if (!source || source.isDeleted || !hasUserContent(source)) throw createMessageNotFoundError(sourceId);
  const forwardedFromName = source.forwardedFromName ?? (await getAuthorName(database, source));
  await lockAttachments(database, source.attachments?.map(({ key }) => key) ?? []);
  const { kind, text, ...details } = getForwardedContent(source);
  return { kind, text, details: { ...details, forwardedFromName } };
}

/** The quote is stored for all members, so it ignores what the sender has deleted with scope self. */
async function getQuote(database: Database, chatId: string, messageId: string): Promise<Quote> {
  const row = await database
    .selectFrom('messages')
    .select(messageColumns)
    .where((builder) => builder.and({ id: messageId, chatId }))
    .executeTakeFirstOrThrow(() => createMessageNotFoundError(messageId));
  return buildQuote(serializeMessage(row));
}

/** Throws if request refers to anything that senderId cannot read. senderId must be a member of request.chatId. */
export async function resolveContent(
  database: Database,
  senderId: string,
  request: SendMessageRequest,
): Promise<MessageContent> {
  const { chatId, kind, replyToId, forwardedFromId, attachmentKeys = [] } = request;
  const content = forwardedFromId
    ? await copyContent(database, senderId, forwardedFromId)
    : getOwnContent(request);
  if (!forwardedFromId && attachmentKeys.length > 0) {
    content.details.attachments = await resolveAttachmentsOfKind(database, senderId, attachmentKeys, kind);
  }
  if (replyToId) content.details.replyTo = await getQuote(database, chatId, replyToId);
  return content;
}
