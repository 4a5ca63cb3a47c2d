import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { errorResponseSchema } from '@messenger/protocol';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Messaging Stories API', version: '1' },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
  },
  transform: (input) =>
    jsonSchemaTransform({
      ...input,
      schema: {
        ...input.schema,
        security: input.route.config?.isPublic ? [] : [{ accessToken: [] }],
        response: Object.assign({ default: errorResponseSchema }, input.schema.response),
      },
    }),
  transformObject: jsonSchemaTransformObject,
};
