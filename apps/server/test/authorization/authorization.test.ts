import { describe, expect, it } from 'vitest';
import { createEventHandlers } from '../../src/create-server';
import { setUpServer } from '../support';
import { ACTOR_NAMES, createFixture } from './actors';
import { formatRowTitle, getOperationName, sendOperation } from './operations';
import { authorizationRows } from './tables';

const server = setUpServer();

function listRegisteredRoutes() {
  return Object.entries(server.http.swagger().paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
}

/** Runs the operation of row as fixture.actor. Returns 'allowed', 'ignored' or the error code. */
async function runOperation(row, fixture) {
  const request = await row.buildRequest?.(fixture);
  const responseBody = await sendOperation(row, fixture.actor, request);
  if (responseBody.error) return responseBody.error.code;
  if (!row.hasEffect) return 'allowed';
  return (await row.hasEffect(responseBody, fixture)) ? 'allowed' : 'ignored';
}

describe('the authorization tables', () => {
  const operationNames = authorizationRows.map(getOperationName);

  it('have a row for exactly the registered operations', () => {
    const eventNames = Object.keys(createEventHandlers(server.context));

    expect(new Set(operationNames)).toEqual(new Set([...listRegisteredRoutes(), ...eventNames]));
  });
});

for (const row of authorizationRows) {
  describe(formatRowTitle(row), () => {
    it.concurrent.each(ACTOR_NAMES.map((actorName) => [actorName, row.policy[actorName]]))(
      'as %s: %s',
      async (actorName, expectedResult) => {
        const fixture = await createFixture(server, actorName);

        expect(await runOperation(row, fixture)).toBe(expectedResult);
      },
    );
  });
}
