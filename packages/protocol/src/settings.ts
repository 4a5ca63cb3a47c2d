import { z } from 'zod';
import { codeSchema, passwordSchema } from './auth';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { createPhoneSchema, emailSchema } from './login';
import { idSchema, timestampSchema } from './primitives';
import { accountResponseSchema } from './users';

const deviceSchema = z
  .object({
    sessionId: idSchema,
    name: z.string().nullable(),
    createdAt: timestampSchema,
    refreshedAt: timestampSchema.describe('When the session last renewed its access token.'),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Device' });
export type Device = z.infer<typeof deviceSchema>;

const reauthenticationSchema = z.object({ password: passwordSchema });

export const settingsEndpoints = {
  listDevices: {
    method: 'GET',
    url: '/account/sessions',
    schema: {
      summary: 'List the sessions of the own account, the current one first',
      response: { 200: z.object({ devices: z.array(deviceSchema) }) },
    },
  },
  revokeSession: {
    method: 'DELETE',
    url: '/account/sessions/:sessionId',
    schema: {
      summary: 'Revoke a session of the own account; idempotent',
      params: z.object({ sessionId: idSchema }),
      response: { 200: emptyResponseSchema },
    },
  },
  checkPassword: {
    method: 'POST',
    url: '/account/password-check',
    schema: {
      summary: 'Check the password of the own account; an account without one always fails',
      body: reauthenticationSchema,
      response: { 200: emptyResponseSchema },
    },
  },
  changePhone: {
    method: 'PUT',
    url: '/account/phone',
    schema: {
      summary: 'Set the own phone number, or remove it with null',
      body: reauthenticationSchema.extend({ phone: createPhoneSchema().nullable() }),
      response: { 200: accountResponseSchema },
    },
  },
  requestEmailChange: {
    method: 'POST',
    url: '/account/email-change',
    schema: {
      summary: 'Send a code to a new e-mail address; the account does not change yet',
      body: reauthenticationSchema.extend({ email: emailSchema }),
      response: { 200: emptyResponseSchema },
    },
  },
  confirmEmailChange: {
    method: 'PUT',
    url: '/account/email',
    schema: {
      summary: 'Replace the own e-mail address with one that has received the code',
      body: z.object({ email: emailSchema, code: codeSchema }),
      response: { 200: accountResponseSchema },
    },
  },
  removeEmail: {
    method: 'POST',
    url: '/account/email-removal',
    schema: {
      summary: 'Remove the own e-mail address',
      body: reauthenticationSchema,
      response: { 200: accountResponseSchema },
    },
  },
  exportData: {
    method: 'GET',
    url: '/account/export',
    schema: {
      summary:
        'Stream the own account, devices, contacts, blocked users, chats and stories as one JSON document',
      response: { 200: z.unknown() },
    },
  },
  deleteAccount: {
    method: 'POST',
    url: '/account/deletion',
    schema: {
      summary: 'Delete the own account',
      body: reauthenticationSchema,
      response: { 200: emptyResponseSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;
