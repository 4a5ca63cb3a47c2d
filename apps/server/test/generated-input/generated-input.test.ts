import { randomUUID } from 'node:crypto';
import {
  callRequestSchema,
  endCallRequestSchema,
  fireShotRequestSchema,
  foregroundRequestSchema,
  sendMessageRequestSchema,
  signalCallRequestSchema,
  startCallRequestSchema,
  STATUS_BY_ERROR_CODE,
  typingRequestSchema,
  userIdsSchema,
} from '@messenger/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { createFixture } from '../authorization/actors';
import { formatRowTitle } from '../authorization/operations';
import { authorizationRows } from '../authorization/tables';
import { setUpServer } from '../support';
import { createRequestArbitrary } from './request-arbitraries';

const BATCH_COUNT = Number(process.env.GENERATED_BATCH_COUNT ?? 1);
const BATCH_SIZE = 8;
const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const server = setUpServer();

const schemaByEventName = {
  sendMessage: sendMessageRequestSchema,
  typing: typingRequestSchema,
  setForeground: foregroundRequestSchema,
  watchPresence: userIdsSchema,
  startCall: startCallRequestSchema,
  findOpenCall: z.object({}),
  signalCall: signalCallRequestSchema,
  syncCall: callRequestSchema,
  endCall: endCallRequestSchema,
  fireShot: fireShotRequestSchema,
};

function getRequestSchema({ endpoint, eventName }) {
  if (eventName) return schemaByEventName[eventName];
  const partNames = ['params', 'querystring', 'body'].filter((name) => endpoint.schema?.[name]);
  return z.object(Object.fromEntries(partNames.map((name) => [name, endpoint.schema[name]])));
}

/** A URL can hold only well-formed text. */
function toUrlText(value) {
  return (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();
}

/** Returns the HTTP status, or the status that corresponds to the acknowledgement of an event. */
async function sendGeneratedRequest({ endpoint, eventName }, user, request) {
  if (eventName) {
    const { error } = await user.emitEvent(eventName, request);
    return error ? STATUS_BY_ERROR_CODE[error.code] : 200;
  }
  const path = endpoint.url.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(toUrlText(request?.params?.[name])),
  );
  const query = Object.entries({ ...request?.querystring }).map(([name, value]) => [name, toUrlText(value)]);
  const body = endpoint.method === 'GET' ? undefined : JSON.stringify(request?.body);
  return (await user.sendRawRequest(endpoint.method, `${path}?${new URLSearchParams(query)}`, { body }))
    .status;
}

async function buildValidRequest(row, fixture) {
  const request = { ...(await row.buildRequest?.(fixture)) };
  if (request.querystring instanceof URLSearchParams) {
    request.querystring = Object.fromEntries(request.querystring);
  }
  return request;
}

/** Sends one batch concurrently, in turn as the admin and the owner of a new group. Returns those with a 5xx. */
async function findFailingRequests(row, seed) {
  const fixture = await createFixture(server, 'admin');
  const { actor, owner, otherMember, chatId } = fixture;
  const validRequest = await buildValidRequest(row, fixture);
  const message = await owner.sendMessage({ chatId });
  const requestIds = JSON.stringify(validRequest).match(UUID_PATTERN) ?? [];
  const knownIds = [...requestIds, actor.id, owner.id, otherMember.id, chatId, message.id, randomUUID()];
  const arbitrary = createRequestArbitrary(getRequestSchema(row), validRequest, knownIds);
  const requests = fc.sample(arbitrary, { seed, numRuns: BATCH_SIZE, unbiased: true });

  const statuses = await Promise.all(
    requests.map((request, index) => sendGeneratedRequest(row, index % 2 === 0 ? actor : owner, request)),
  );
  return requests.filter((_request, index) => statuses[index] >= 500);
}

const rowSeeds = fc.sample(fc.nat(), { numRuns: authorizationRows.length, unbiased: true });

for (const [rowIndex, row] of authorizationRows.entries()) {
  it(
    `returns no 5xx for generated input to ${formatRowTitle(row)}`,
    { timeout: BATCH_COUNT * 30_000 },
    async () => {
      for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex += 1) {
        const failingRequests = await findFailingRequests(row, rowSeeds[rowIndex] + batchIndex);

        const errorLogLine = server.logLines.splice(0).find((line) => line.includes('"stack"'));
        expect(failingRequests, errorLogLine).toEqual([]);
      }
    },
  );
}
