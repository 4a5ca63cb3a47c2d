import { z } from 'zod';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { createLoginSchema, emailSchema, normalizeTypedText } from './login';
import { countCodePoints, createNameSchema, createTextSchema } from './primitives';
import { accountResponseSchema, accountSchema } from './users';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const CODE_LENGTH = 6;

// Keyboards differ in whether they emit composed or decomposed accents.
export const passwordSchema = z.string().normalize('NFC').pipe(createTextSchema(MAX_PASSWORD_LENGTH).min(1));

export const newPasswordSchema = passwordSchema.refine(
  (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  `expected at least ${MIN_PASSWORD_LENGTH} code points`,
);

export const codeSchema = z
  .string()
  .overwrite((input) => normalizeTypedText(input).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `expected ${CODE_LENGTH} digits`);

const codePurposeSchema = z.enum(['verifyEmail', 'signIn', 'resetPassword']);
export type CodePurpose = z.infer<typeof codePurposeSchema>;

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const sessionSchema = tokensSchema.extend({ user: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

const deviceNameSchema = createNameSchema(128).optional();
const refreshTokenBodySchema = z.object({ refreshToken: z.string() });
const config = { isPublic: true } as const;

export const authEndpoints = {
  signUp: {
    method: 'POST',
    url: '/auth/signup',
    config,
    schema: {
      summary: 'Create an account and its first session',
      body: z.object({
        login: createLoginSchema(),
        password: newPasswordSchema,
        deviceName: deviceNameSchema,
      }),
      response: { 200: sessionSchema },
    },
  },
  signIn: {
    method: 'POST',
    url: '/auth/login',
    config,
    schema: {
      summary: 'Sign in with a password',
      body: z.object({ login: createLoginSchema(), password: passwordSchema, deviceName: deviceNameSchema }),
      response: { 200: sessionSchema },
    },
  },
  requestCode: {
    method: 'POST',
    url: '/auth/codes',
    config,
    schema: {
      summary: 'Send a code by e-mail; the response is the same for an unknown address',
      body: z.object({ email: emailSchema, purpose: codePurposeSchema }),
      response: { 200: emptyResponseSchema },
    },
  },
  signInWithCode: {
    method: 'POST',
    url: '/auth/code-login',
    config,
    schema: {
      summary: 'Sign in with a signIn code',
      body: z.object({ email: emailSchema, code: codeSchema, deviceName: deviceNameSchema }),
      response: { 200: sessionSchema },
    },
  },
  resetPassword: {
    method: 'POST',
    url: '/auth/password-reset',
    config,
    schema: {
      summary: 'Set the password with a resetPassword code, revoke all sessions and sign in',
      body: z.object({
        email: emailSchema,
        code: codeSchema,
        newPassword: newPasswordSchema,
        deviceName: deviceNameSchema,
      }),
      response: { 200: sessionSchema },
    },
  },
  verifyEmail: {
    method: 'POST',
    url: '/auth/email-verification',
    schema: {
      summary: 'Verify the own e-mail address with a verifyEmail code',
      body: z.object({ code: codeSchema }),
      response: { 200: accountResponseSchema },
    },
  },
  changePassword: {
    method: 'POST',
    url: '/auth/password',
    schema: {
      summary: 'Change the password and revoke the other sessions',
      body: z.object({
        currentPassword: passwordSchema.optional().describe('Required when the account has a password.'),
        code: codeSchema
          .optional()
          .describe('A resetPassword code. Required when the account has no password.'),
        newPassword: newPasswordSchema,
      }),
      response: { 200: accountResponseSchema },
    },
  },
  refreshTokens: {
    method: 'POST',
    url: '/auth/refresh',
    config,
    schema: {
      summary: 'Rotate the tokens; a refresh token stays valid until its successor is used',
      body: refreshTokenBodySchema,
      response: { 200: tokensSchema },
    },
  },
  signOut: {
    method: 'POST',
    url: '/auth/logout',
    config,
    schema: {
      summary: 'Revoke the session of a refresh token; idempotent',
      body: refreshTokenBodySchema,
      response: { 200: emptyResponseSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;
