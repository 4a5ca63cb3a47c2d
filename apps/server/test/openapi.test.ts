import { expect, it } from 'vitest';
import { setUpServer } from './support';

const server = setUpServer();

// `npm run docs:openapi` rewrites the file.
it('generates the OpenAPI document that is in docs/', async () => {
  const document = `${JSON.stringify(server.http.swagger(), null, 2)}\n`;

  await expect(document).toMatchFileSnapshot('../../../docs/openapi.json');
});
