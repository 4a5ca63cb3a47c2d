import { z } from 'zod';
import { s3Variables, s3VariablesCheck } from './adapters/s3-config';
import { turnVariables, turnVariablesCheck } from './features/calls/turn-config';
import { pushVariables, pushVariablesChecks } from './features/notifications/push-config';
import { trustedProxiesSchema } from './http/trusted-proxies';

export const portSchema = z.coerce.number().int().min(0).max(65_535);
export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' });

const environmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  DATABASE_URL: databaseUrlSchema,
  TOKEN_SECRET: z.string('expected a random string of at least 32 characters').min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('expected the sender address of outgoing mail').min(3),
  MEDIA_DIRECTORY: z.string().default('.data/media'),
  ...s3Variables,
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'expected a redis:// or rediss:// URL' }).optional(),
  FFMPEG_PATH: z.string().default('ffmpeg'),
  ...turnVariables,
  ...pushVariables,
  TRUSTED_PROXIES: trustedProxiesSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** The validated environment variables. docs/configuration.md describes each one. */
export type Config = z.infer<typeof environmentSchema>;

/** A fault in the server's settings. Its message names the setting, and is printed without a stack trace. */
export class ConfigError extends Error {}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  // An empty variable counts as unset. Otherwise PORT= would be coerced to 0, which selects a random port.
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema
    .check(...pushVariablesChecks, s3VariablesCheck, turnVariablesCheck)
    .safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new ConfigError(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
