import { z } from 'zod';

export const s3Variables = {
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' }).optional(),
};

export type S3Config = z.infer<z.ZodObject<typeof s3Variables>>;

export const s3VariablesCheck = z.refine<S3Config>((config) => {
  const requiredValues = [config.S3_BUCKET, config.S3_ACCESS_KEY_ID, config.S3_SECRET_ACCESS_KEY];
  return requiredValues.every(Boolean) || ![...requiredValues, config.S3_ENDPOINT].some(Boolean);
}, 'expected all of S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, or no S3 variable');
