import fc from 'fast-check';
import { z } from 'zod';

const BOUNDARY_NUMBERS = [-1, 0, 0.5, 1, 2 ** 15, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];

/** Each has a special meaning to PostgreSQL, a tsquery, a path, a header or a JavaScript object. */
const SPECIAL_STRINGS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u202e', '👍', 'İß\ufdfa', 'a\r\nb', '../a', '__proto__', 'NaN'],
  ...["'", '"', '\\', '%_', '{a,"b}', "a:* & !('b", '9'.repeat(30), 'a'.repeat(4096), 'a '.repeat(10_000)],
];

const stringArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_STRINGS),
  fc.string(),
  fc.string({ unit: 'binary' }),
);

const anyValueArbitrary = fc.oneof(
  stringArbitrary,
  fc.constantFrom(...BOUNDARY_NUMBERS),
  fc.constantFrom(undefined, null, true, [], {}, [null], Buffer.from([0xff])),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Generates values that have the structure of a JSON Schema. Every UUID is one of knownIds. */
function createValueArbitrary(schema, knownIds) {
  const createChild = (childSchema) => createValueArbitrary(childSchema, knownIds);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(createChild));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (schema.type) {
    case 'object': {
      const entries = Object.entries(schema.properties).map(([name, child]) => [name, createChild(child)]);
      return fc.record(Object.fromEntries(entries), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map(createChild));
      return fc.array(createChild(schema.items), { minLength: schema.minItems, size: 'xsmall' });
    case 'string':
      if (schema.format === 'uuid') return fc.constantFrom(...knownIds);
      return schema.pattern ? fc.stringMatching(new RegExp(schema.pattern)) : stringArbitrary;
    case 'integer':
    case 'number': {
      const { minimum: min = Number.MIN_SAFE_INTEGER, maximum: max = Number.MAX_SAFE_INTEGER } = schema;
      const boundaries = BOUNDARY_NUMBERS.filter((number) => number > min && number < max);
      return fc.oneof(fc.constantFrom(min, max, ...boundaries), fc.integer({ min, max }));
    }
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return anyValueArbitrary;
  }
}

function isContainer(value) {
  return typeof value === 'object' && value !== null;
}

/** Returns the path of every field and element in value, at any depth. */
function listPaths(value) {
  if (!isContainer(value)) return [];
  return Object.keys(value).flatMap((key) => [[key], ...listPaths(value[key]).map((path) => [key, ...path])]);
}

function replaceValue(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const container = isContainer(value) ? structuredClone(value) : {};
  container[key] = replaceValue(container[key], remainingPath, replacement);
  return container;
}

/**
 * Generates three kinds of request: one derived from requestSchema, validRequest with one field of such a
 * request, and validRequest with an arbitrary value in place of one field or of the whole.
 */
export function createRequestArbitrary(requestSchema, validRequest, knownIds) {
  // An empty registry makes Zod inline the named schemas.
  const jsonSchema = z.toJSONSchema(requestSchema, { io: 'input', metadata: z.registry() });
  const derivedRequests = createValueArbitrary(jsonSchema, knownIds);

  const mixedRequests = fc.tuple(derivedRequests, fc.nat()).map(([derivedRequest, index]) => {
    const paths = listPaths(derivedRequest);
    const path = paths[index % paths.length] ?? [];
    return replaceValue(
      validRequest,
      path,
      path.reduce((value, key) => value[key], derivedRequest),
    );
  });

  const corruptedRequests = fc
    .tuple(fc.constantFrom([], ...listPaths(validRequest)), anyValueArbitrary)
    .map(([path, value]) => replaceValue(validRequest, path, value));

  return fc.oneof(
    derivedRequests,
    { arbitrary: mixedRequests, weight: 2 },
    { arbitrary: corruptedRequests, weight: 2 },
  );
}
