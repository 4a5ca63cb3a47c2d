import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

function isPrivateKey(pem: string): boolean {
  try {
    createPrivateKey(pem);
    return true;
  } catch {
    return false;
  }
}

const privateKeySchema = z
  .string()
  .overwrite((pem) => pem.replaceAll('\\n', '\n'))
  .refine(isPrivateKey, 'expected a private key in PEM format');

const apnsVariables = {
  APNS_PRIVATE_KEY: privateKeySchema.optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
};

const fcmVariables = {
  FCM_PRIVATE_KEY: privateKeySchema.optional(),
  FCM_CLIENT_EMAIL: z.email().optional(),
  FCM_PROJECT_ID: z.string().optional(),
};

export const pushVariables = {
  ...apnsVariables,
  ...fcmVariables,
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
    .max(200)
    .overwrite((url) => url.replace(/\/$/, ''))
    .optional(),
};

function requireTogether(names: string[]): z.core.$ZodCheck<object> {
  return z.refine<object>(
    (config) =>
      !names.some((name) => name in config) || [...names, 'PUBLIC_URL'].every((name) => name in config),
    `expected all of ${names.join(', ')} with PUBLIC_URL, or none of them`,
  );
}

export const pushVariablesChecks = [apnsVariables, fcmVariables].map((variables) =>
  requireTogether(Object.keys(variables)),
);
