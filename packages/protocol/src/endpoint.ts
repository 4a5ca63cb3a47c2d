import { z } from 'zod';

/** An HTTP endpoint, in the shape of Fastify's route options. The server and the client both derive their types from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  /** A public endpoint takes no access token. */
  config?: { isPublic: true };
  schema: {
    summary: string;
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    response: { 200: z.ZodType };
  };
}

type RequestPart = 'params' | 'querystring' | 'body';

export type EndpointRequest<E extends Endpoint> = {
  [Part in keyof E['schema'] & RequestPart]: z.input<E['schema'][Part]>;
};

export type EndpointResponse<E extends Endpoint> = z.output<E['schema']['response'][200]>;

export const emptyResponseSchema = z.object({});
