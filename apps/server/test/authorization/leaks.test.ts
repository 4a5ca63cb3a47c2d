import { chatEndpoints, userEndpoints } from '@messenger/protocol';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createTestSession,
  createUniquePhoneNumber,
  saveContact,
  setUpServer,
  TEST_PASSWORD,
} from '../support';
import { createFixture } from './actors';
import { formatRowTitle, sendOperation } from './operations';
import { authorizationRows } from './tables';

const server = setUpServer();

const MESSAGE_TEXT = 'Confidential message text';
const HASH_PATTERN = /\$argon2|(password|code)_?hash/i;
const TOKEN_PATTERN = /eyJ[\w-]+\.[\w-]+\./;
const SECRET_FIELD_PATTERN = /"(?:\w*password|\w*code|text|query|login|email|phone)":"([^"]{6,})"/gi;

/** Gives the owner and the actor phone numbers, and every relationship through which a profile can be returned. */
async function createPrivateFixture(phoneVisible) {
  const fixture = await createFixture(server, 'admin');
  const { chatId, owner, actor } = fixture;
  for (const user of [owner, actor]) {
    user.phone = createUniquePhoneNumber();
    await server.context.database
      .updateTable('users')
      .set({ phone: user.phone, phoneVisible })
      .where('id', '=', user.id)
      .execute();
  }
  await Promise.all([
    saveContact(owner, actor),
    saveContact(actor, owner),
    actor.callEndpoint(chatEndpoints.createChat, { body: { type: 'direct', memberIds: [owner.id] } }),
    owner.sendMessage({ chatId, text: MESSAGE_TEXT }),
  ]);
  return fixture;
}

/** Returns a function that lists the payloads of all events that user has received since this call. */
async function recordEvents(user) {
  const { socket, emitEvent } = await (await createTestSession(server, user)).connectSocket();
  const payloads = [];
  socket.onAny((_eventName, payload) => payloads.push(payload));
  return async () => {
    // The round trip rejects if the operation has closed the socket.
    if (socket.connected) await Promise.allSettled([emitEvent('roundTrip')]);
    socket.close();
    return payloads;
  };
}

/** Runs the operation of row as a group's admin, and returns all that the admin, the owner and the log received. */
async function traceOperation(row, phoneVisible = 'nobody') {
  const logStartIndex = server.logLines.length;
  const fixture = await createPrivateFixture(phoneVisible);
  const { owner, actor } = fixture;
  const [listActorEvents, listOwnerEvents] = await Promise.all([recordEvents(actor), recordEvents(owner)]);
  const request = await row.buildRequest?.(fixture);
  const responseBody = await sendOperation(row, actor, request);
  // A sign-in with the owner's credentials is a response to the owner.
  const isOwnerSession = responseBody.accessToken && responseBody.user?.id === owner.id;
  return {
    owner,
    actor,
    requestSecrets: [...JSON.stringify(request ?? {}).matchAll(SECRET_FIELD_PATTERN)].map(
      (match) => match[1],
    ),
    actorInput: JSON.stringify([isOwnerSession ? null : responseBody, await listActorEvents()]),
    ownerInput: JSON.stringify([isOwnerSession ? responseBody : null, await listOwnerEvents()]),
    // Timestamps and durations can contain the digits of a code by chance.
    log: server.logLines
      .slice(logStartIndex)
      .join('')
      .replace(/"(time|pid|durationMs)":[\d.]+/g, ''),
  };
}

function findLeaks(text, secrets) {
  return secrets.filter((secret) => text.includes(secret));
}

function listLogins({ phone, email }) {
  return [phone.slice(2), email];
}

it('detects a phone number that is visible', async () => {
  const row = authorizationRows.find(({ endpoint }) => endpoint === userEndpoints.getUser);

  const { owner, actorInput } = await traceOperation(row, 'contacts');

  expect(findLeaks(actorInput, listLogins(owner))).toHaveLength(1);
});

for (const row of authorizationRows) {
  describe.concurrent(formatRowTitle(row), () => {
    let trace;
    beforeAll(async () => {
      trace = await traceOperation(row);
    });

    it("sends no user another user's hidden phone number or e-mail address", () => {
      expect(findLeaks(trace.actorInput, listLogins(trace.owner))).toEqual([]);
      expect(findLeaks(trace.ownerInput, listLogins(trace.actor))).toEqual([]);
    });

    it('sends no hash', () => {
      expect(trace.actorInput + trace.ownerInput).not.toMatch(HASH_PATTERN);
    });

    it('logs no password, code, token or message text', () => {
      const mailedCodes = server.mails.map((mail) => mail.subject.match(/\d+/)[0]);

      expect(
        findLeaks(trace.log, [TEST_PASSWORD, MESSAGE_TEXT, ...mailedCodes, ...trace.requestSecrets]),
      ).toEqual([]);
      expect(trace.log).not.toMatch(TOKEN_PATTERN);
    });
  });
}
