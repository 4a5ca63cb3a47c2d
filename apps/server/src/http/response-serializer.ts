import { z } from 'zod';

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Compiling takes milliseconds, so a schema is compiled at its first use, and once for all routes that share it. */
function getCompiledSchema(schema: z.ZodType): z.ZodType {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiledSchema);
  return compiledSchema;
}

/**
 * Returns a function that validates a response against schema, and omits the fields that schema does not declare.
 * The type provider's serializer calls z.encode, which cannot be compiled and takes six times as long.
 */
export function createResponseSerializer({ schema }: { schema: z.ZodType }): (response: unknown) => string {
  return (response) => JSON.stringify(getCompiledSchema(schema).parse(response));
}
