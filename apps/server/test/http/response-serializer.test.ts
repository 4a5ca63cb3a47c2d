import { expect, it } from 'vitest';
import { z } from 'zod';
import { createResponseSerializer } from '../../src/http/response-serializer';

const serializeResponse = createResponseSerializer({
  schema: z.object({ user: z.object({ name: z.string() }) }),
});

it('omits a field that the schema does not declare', () => {
  expect(serializeResponse({ user: { name: 'Ada', passwordHash: 'secret' } })).toBe(
    '{"user":{"name":"Ada"}}',
  );
});

it('throws for a response that violates the schema', () => {
  expect(() => serializeResponse({ user: {} })).toThrow(z.ZodError);
});
