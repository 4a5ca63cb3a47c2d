import { contactEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { getContactsDigest, listContacts, matchPhoneNumbers, removeContact, saveContact } from './contacts';

export function registerContactRoutes(http: HttpServer, context: ServerContext): void {
  const { database, rateLimiter } = context;

  http.route({
    ...contactEndpoints.listContacts,
    handler: ({ identity, query }) => listContacts(database, identity.userId, query.cursor),
  });

  http.route({
    ...contactEndpoints.getContactsDigest,
    handler: ({ identity }) => getContactsDigest(database, identity.userId),
  });

  http.route({
    ...contactEndpoints.saveContact,
    handler: async ({ identity, params, body }) => ({
      user: await saveContact(context, identity.userId, params.userId, body.name),
    }),
  });

  http.route({
    ...contactEndpoints.removeContact,
    handler: async ({ identity, params }) => ({
      user: await removeContact(context, identity.userId, params.userId),
    }),
  });

  http.route({
    ...contactEndpoints.matchPhoneNumbers,
    handler: async ({ identity, body, ip }) => {
      await rateLimiter.consumePoint('phoneMatchPerAddress', ip, body.phones.length);
      await rateLimiter.consumePoint('phoneMatchPerUser', identity.userId, body.phones.length);
      return { matches: await matchPhoneNumbers(database, identity.userId, body.phones) };
    },
  });
}
