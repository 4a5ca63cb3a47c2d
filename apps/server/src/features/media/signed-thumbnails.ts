import { ApiError, mediaTransferRoutes } from '@messenger/protocol';
import { jwtVerify, SignJWT } from 'jose';
import type { ServerServices } from '../../context';
import type { Upload } from './tables';
import { findUpload } from './uploads';

export const SIGNED_THUMBNAIL_LIFETIME_MS = 60 * 60_000;
const AUDIENCE = 'thumbnail';

/** Returns a path at which anyone can download the thumbnail of key, for SIGNED_THUMBNAIL_LIFETIME_MS. */
export async function createSignedThumbnailPath(
  { config, clock }: ServerServices,
  key: string,
): Promise<string> {
  const token = await new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(AUDIENCE)
    .setSubject(key)
    .setExpirationTime(new Date(clock.now().getTime() + SIGNED_THUMBNAIL_LIFETIME_MS))
    .sign(Buffer.from(config.TOKEN_SECRET));
  return `${mediaTransferRoutes.downloadSignedThumbnail.url}?token=${token}`;
}

export async function getSignedUpload(
  { config, clock, database }: ServerServices,
  token: string,
): Promise<Upload> {
  const options = { audience: AUDIENCE, algorithms: ['HS256'], currentDate: clock.now() };
  const result = await jwtVerify(token, Buffer.from(config.TOKEN_SECRET), options).catch(() => undefined);
  const upload = result?.payload.sub && (await findUpload(database, result.payload.sub));
  if (!upload) throw new ApiError('media_not_found', 'token is invalid or expired, or its media is deleted');
  return upload;
}
