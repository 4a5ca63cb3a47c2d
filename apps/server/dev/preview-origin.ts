import cors from '@fastify/cors';
import type { HttpServer } from '../src/http/http-server';

/** The browser preview has another origin than the API. Phones need no CORS, so production has none. */
export async function allowPreviewOrigin(http: HttpServer): Promise<void> {
  await http.register(cors, { methods: '*', maxAge: 3600 });
}
