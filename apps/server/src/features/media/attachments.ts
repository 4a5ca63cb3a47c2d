import { ApiError, type Attachment, type MessageKind } from '@messenger/protocol';
import type { Database } from '../../database/connection';
import { createMediaNotFoundError } from './media-errors';

/** Returns the attachment of each key, and prevents its deletion until the caller's transaction ends. */
export async function lockAttachments(
  database: Database,
  keys: string[],
  ownerId?: string,
): Promise<Attachment[]> {
  if (keys.length === 0) return [];
  let query = database
    .selectFrom('uploads')
    .select(['key', 'attachment'])
    .where('key', 'in', keys)
    .forKeyShare();
  if (ownerId) query = query.where('ownerId', '=', ownerId);
  const uploads = await query.execute();
  return keys.map((key) => {
    const attachment = uploads.find((upload) => upload.key === key)?.attachment;
    if (!attachment) throw createMediaNotFoundError(key);
    return attachment;
  });
}

/** Throws unless each key is a completed upload of userId. Call it in the transaction that stores the keys. */
export function resolveOwnAttachments(
  database: Database,
  userId: string,
  keys: string[],
): Promise<Attachment[]> {
  return lockAttachments(database, keys, userId);
}

function matchesKind(attachments: Attachment[], kind: MessageKind): boolean {
  return kind === 'album'
    ? attachments.length > 1 && attachments.every(({ type }) => type === 'photo' || type === 'video')
    : attachments.length === 1 && attachments[0]?.type === kind;
}

/** Like resolveOwnAttachments, and also throws unless the attachments form a message of kind. */
export async function resolveAttachmentsOfKind(
  database: Database,
  userId: string,
  keys: string[],
  kind: MessageKind,
): Promise<Attachment[]> {
  if (new Set(keys).size < keys.length) {
    throw new ApiError('validation_failed', 'attachmentKeys has a duplicate');
  }
  const attachments = await resolveOwnAttachments(database, userId, keys);
  if (!matchesKind(attachments, kind)) {
    const types = attachments.map(({ type }) => type).join(', ');
    throw new ApiError('validation_failed', `attachments of types [${types}] do not match kind ${kind}`);
  }
  return attachments;
}

export async function assertOwnPhoto(database: Database, userId: string, key: string): Promise<void> {
  await resolveAttachmentsOfKind(database, userId, [key], 'photo');
}
