import { ApiError, type Tokens } from '@messenger/protocol';
import { type CryptoKey, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { ServerContext } from '../../context';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

const identitySchema = z.object({ userId: z.string(), sessionId: z.string() });
export type Identity = z.infer<typeof identitySchema>;

const refreshClaimsSchema = identitySchema.extend({ generation: z.int() });
type RefreshClaims = z.infer<typeof refreshClaimsSchema>;

// Given raw bytes, jose would import the key again for every request.
const signingKeyBySecret = new Map<string, CryptoKey>();

async function getSigningKey(context: ServerContext): Promise<CryptoKey> {
  const secret = context.config.TOKEN_SECRET;
  const cachedKey = signingKeyBySecret.get(secret);
  if (cachedKey) return cachedKey;
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
  signingKeyBySecret.set(secret, key);
  return key;
}

/** The refresh token depends only on claims, so a repeated refresh returns the same token. */
export async function issueTokens(context: ServerContext, claims: RefreshClaims): Promise<Tokens> {
  const { userId, sessionId, generation } = claims;
  const accessToken = await new SignJWT({ userId, sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience('access')
    .setExpirationTime(new Date(context.clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(await getSigningKey(context));
  const refreshToken = await new SignJWT({ userId, sessionId, generation })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience('refresh')
    .sign(await getSigningKey(context));
  return { accessToken, refreshToken };
}

/** Only routes with config.acceptsUploadToken accept the result, and only while its session exists. */
export async function issueUploadToken(
  context: ServerContext,
  identity: Identity,
  lifetimeMs: number,
): Promise<string> {
  return new SignJWT(identity)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience('upload')
    .setExpirationTime(new Date(context.clock.now().getTime() + lifetimeMs))
    .sign(await getSigningKey(context));
}

async function verifyToken(
  context: ServerContext,
  token: string,
  audience: 'access' | 'refresh',
  otherAudiences: string[] = [],
): Promise<unknown> {
  try {
    const options = {
      audience: [audience, ...otherAudiences],
      algorithms: ['HS256'],
      currentDate: context.clock.now(),
    };
    return (await jwtVerify(token, await getSigningKey(context), options)).payload;
  } catch (error) {
    throw new ApiError(`invalid_${audience}_token`, `${audience}Token is missing, malformed or expired`, {
      cause: error,
    });
  }
}

/** Checks the signature and the expiry, but not whether the session still exists. */
export async function verifyAccessToken(context: ServerContext, accessToken: string): Promise<Identity> {
  return identitySchema.parse(await verifyToken(context, accessToken, 'access'));
}

export async function verifyAccessOrUploadToken(context: ServerContext, token: string): Promise<Identity> {
  return identitySchema.parse(await verifyToken(context, token, 'access', ['upload']));
}

export async function verifyRefreshToken(
  context: ServerContext,
  refreshToken: string,
): Promise<RefreshClaims> {
  return refreshClaimsSchema.parse(await verifyToken(context, refreshToken, 'refresh'));
}
