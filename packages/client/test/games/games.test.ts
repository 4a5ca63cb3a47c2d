import { FLEET } from '@messenger/sea-battle/test/support/sample-fleet';
import { createGame } from '@messenger/server/test/support/test-games';
import { firstValueFrom } from 'rxjs';
import { expect, it } from 'vitest';
import { fireShot, observeGame, openGame, placeFleet, saveDraftFleet, sendGameCommand } from '../../src';
import { countRequests, waitForFirstSync } from '../support/device-state';
import { dropPackets, runPeriodicSync } from '../support/faults';
import { setUpServer } from '../support/set-up-server';
import { createGroup, removeMember } from '../support/test-chats';
import { createSecondDevice, createSignedInDevice } from '../support/test-device';

const GAME_REQUEST = /^GET .*\/game$/;
const server = await setUpServer();

function getGame(device, chatId) {
  return firstValueFrom(observeGame(device.client, chatId));
}

async function expectGame(device, chatId, expectedFields) {
  await expect.poll(() => getGame(device, chatId)).toMatchObject(expectedFields);
}

async function createPlayingDevices(phase = 'playing') {
  const [shooter, target] = await Promise.all([createSignedInDevice(server), createSignedInDevice(server)]);
  await Promise.all([shooter, target].map(waitForFirstSync));
  const chatId = await createGroup(shooter, [target]);
  const targetId = target.account.id;
  const location = await createGame(server, chatId, [shooter.account.id, targetId], phase);
  for (const device of [shooter, target]) await expectGame(device, chatId, { phase });
  const fireAtCell = async (cell) =>
    fireShot(shooter.client, await getGame(shooter, chatId), { targetId, cell });
  return { shooter, target, chatId, location, fireAtCell };
}

it('stores a shot from its event, without a request', async () => {
  const { target, chatId, fireAtCell } = await createPlayingDevices();
  await runPeriodicSync(target);
  const requestCount = countRequests(target, GAME_REQUEST);

  await fireAtCell(0);

  await expectGame(target, chatId, { moveCount: 1 });
  expect(countRequests(target, GAME_REQUEST)).toBe(requestCount);
});

it('has the game after an offline restart', async () => {
  const { target, chatId } = await createPlayingDevices();

  target.disableNetwork();
  await target.restartClient();

  expect(await getGame(target, chatId)).toMatchObject({ phase: 'playing' });
});

it('catches up after a reconnect', async () => {
  const { target, chatId, fireAtCell } = await createPlayingDevices();
  target.disableNetwork();
  await fireAtCell(0);

  target.enableNetwork();

  await expectGame(target, chatId, { moveCount: 1 });
});

it('recovers from a lost event in the periodic sync', async () => {
  const { target, chatId, fireAtCell } = await createPlayingDevices();
  dropPackets(target, 'serverFrame', /gameUpdated/);
  await fireAtCell(0);

  await runPeriodicSync(target);

  await expectGame(target, chatId, { moveCount: 1 });
});

it('ignores a response that is older than the cached game', async () => {
  const { shooter, chatId, fireAtCell } = await createPlayingDevices();
  const heldResponse = shooter.proxy.holdNextPacket('response', /join$/);
  const repeatedJoin = sendGameCommand(shooter.client, await getGame(shooter, chatId), 'joinGame');
  const { releasePacket } = await heldResponse;
  await fireAtCell(0);

  releasePacket();
  await repeatedJoin;

  expect(await getGame(shooter, chatId)).toMatchObject({ moveCount: 1 });
});

it('keeps a draft fleet after a restart', async () => {
  const { shooter, chatId, location } = await createPlayingDevices('placing');
  await saveDraftFleet(shooter.client, location, FLEET);

  await shooter.restartClient();

  expect((await getGame(shooter, chatId)).draftShips).toEqual(FLEET);
});

it('keeps a draft fleet when an opponent becomes ready', async () => {
  const { shooter, target, chatId, location } = await createPlayingDevices('placing');
  await saveDraftFleet(shooter.client, location, FLEET);

  await placeFleet(target.client, await getGame(target, chatId), FLEET);

  await expectGame(shooter, chatId, {
    boards: [{ status: 'placing' }, { status: 'ready' }],
    draftShips: FLEET,
  });
});

it('has no draft fleet in the next game', async () => {
  const { shooter, chatId, location } = await createPlayingDevices('placing');
  await saveDraftFleet(shooter.client, location, FLEET);
  await sendGameCommand(shooter.client, await getGame(shooter, chatId), 'cancelGame');

  await openGame(shooter.client, chatId);

  expect((await getGame(shooter, chatId)).draftShips).toBeUndefined();
});

it('loads a game without its message on a new device', async () => {
  const { target, chatId } = await createPlayingDevices();
  const { id } = await getGame(target, chatId);
  await server.context.database.deleteFrom('messages').where('id', '=', id).execute();

  const secondDevice = await createSecondDevice(server, target);

  await expectGame(secondDevice, chatId, { phase: 'playing' });
});

it('accepts a lower version from a server that restored a backup', async () => {
  const { target, chatId } = await createPlayingDevices();
  await server.context.database
    .updateTable('games')
    .set({ version: 1 })
    .where('chatId', '=', chatId)
    .execute();

  await runPeriodicSync(target);

  await expectGame(target, chatId, { version: 1 });
});

it('deletes the game when the user is removed from the group', async () => {
  const { shooter, target, chatId } = await createPlayingDevices();

  await removeMember(shooter, chatId, target);

  await expect.poll(() => getGame(target, chatId)).toBeNull();
});
