import { z } from 'zod';

/** A blank field becomes null. Any other text must satisfy schema. */
export function createOptionalFieldSchema(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}
