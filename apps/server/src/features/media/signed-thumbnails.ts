import { ApiError, mediaTransferRoutes } from '@messenger/protocol';
import { errors, jwtVerify, SignJWT } from 'jose';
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

/** Returns undefined if token is malformed, forged or expired. */
async function findSignedKey({ config, clock }: ServerServices, token: string): Promise<string | undefined> {
  const options = { audience: AUDIENCE, algorithms: ['HS256'], currentDate: clock.now() };
  try {
    return (await jwtVerify(token, Buffer.from(config.TOKEN_SECRET), options)).payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

export async function getSignedUpload(services: ServerServices, token: string): Promise<Upload> {
  const key = await findSignedKey(services, token);
  const upload = key && (await findUpload(services.database, key));
  if (!upload) throw new ApiError('media_not_found', 'token is invalid or expired, or its media is deleted');
  return upload;
}
