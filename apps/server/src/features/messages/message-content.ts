import {
  buildQuote,
  getForwardedContent,
  hasUserContent,
  type Message,
  type SendMessageRequest,
} from '@messenger/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { MessageContent } from './add-message';
import { createMessageNotFoundError, findMessage, getMessage } from './message-queries';

/** True if request refers to other rows, which must be checked and copied. */
export function hasReferences({ replyToId, forwardedFromId }: SendMessageRequest): boolean {
  return (replyToId ?? forwardedFromId) !== undefined;
}

export function getOwnContent({ kind, text, effect }: SendMessageRequest): MessageContent {
  return { kind, text: text ?? null, details: { effect: effect === 0 ? undefined : effect } };
}

/** A channel post is attributed to the channel, not to the admin who wrote it. */
async function getAuthorName(database: Database, { chatId, senderId }: Message): Promise<string> {
  const { name } = await database
    .selectFrom(['chats', 'users'])
    .select(
      sql<string>`case when chats.type = 'channel' then chats.title else users.display_name end`.as('name'),
    )
    .where((builder) => builder.and({ 'chats.id': chatId, 'users.id': senderId }))
    .executeTakeFirstOrThrow();
  return name;
}

async function copyContent(database: Database, senderId: string, sourceId: string): Promise<MessageContent> {
  const source = await findMessage(database, senderId, sourceId);
  if (!source || source.isDeleted || !hasUserContent(source)) throw createMessageNotFoundError(sourceId);
  const forwardedFromName = source.forwardedFromName ?? (await getAuthorName(database, source));
  const { kind, text, ...details } = getForwardedContent(source);
  return { kind, text, details: { ...details, forwardedFromName } };
}

/** Throws if request refers to anything that senderId cannot read. */
export async function resolveContent(
  database: Database,
  senderId: string,
  request: SendMessageRequest,
): Promise<MessageContent> {
  const { chatId, replyToId, forwardedFromId } = request;
  const content = forwardedFromId
    ? await copyContent(database, senderId, forwardedFromId)
    : getOwnContent(request);
  if (replyToId) {
    content.details.replyTo = buildQuote(
      await getMessage(database, senderId, { chatId, messageId: replyToId }),
    );
  }
  return content;
}
