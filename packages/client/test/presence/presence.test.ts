import { OFFLINE_DELAY_MS } from '@messenger/server/src/features/presence/jobs';
import { expect, it, vi } from 'vitest';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, sendTexts } from '../support/test-chats';
import type { TestDevice } from '../support/test-device';

const server = await setUpServer();

function getStatus(viewer: TestDevice, peer: TestDevice) {
  return viewer.client.presence.presences.value[peer.account.id]?.status;
}

async function watchOnlinePeer() {
  const { sender: viewer, recipient: peer, chatId } = await createDirectChat(server);
  await sendTexts(peer, chatId, ['hello']);
  const endWatch = viewer.client.presence.watchUsers([peer.account.id]);
  await expect.poll(() => getStatus(viewer, peer)).toBe('online');
  return { viewer, peer, endWatch };
}

it('shows a user as offline after the app moves to the background', async () => {
  const { viewer, peer } = await watchOnlinePeer();

  peer.isForeground.next(false);

  await vi.waitFor(async () => {
    server.advanceClock(OFFLINE_DELAY_MS);
    await server.runJobs();
    expect(getStatus(viewer, peer)).toBe('offline');
  }, 10_000);
});

it('shows a user on a computer as desktop', async () => {
  const { viewer, peer } = await watchOnlinePeer();

  peer.deviceKind = 'desktop';
  await peer.restartClient();

  await expect.poll(() => getStatus(viewer, peer)).toBe('desktop');
});

it('shows no presence while the own connection is down', async () => {
  const { viewer } = await watchOnlinePeer();

  viewer.proxy.refuseConnections();

  await expect.poll(() => viewer.client.presence.presences.value).toEqual({});
});

it('restores the presences after a reconnection', async () => {
  const { viewer, peer } = await watchOnlinePeer();
  viewer.disableNetwork();

  viewer.enableNetwork();

  await expect.poll(() => getStatus(viewer, peer)).toBe('online');
});

it('discards a presence that changes after its watch has ended', async () => {
  const { viewer, peer, endWatch } = await watchOnlinePeer();
  endWatch();

  peer.deviceKind = 'desktop';
  await peer.restartClient();

  await expect.poll(() => getStatus(viewer, peer)).toBeUndefined();
});

it('shows a hidden presence once the user writes in a shared chat', async () => {
  const { sender: viewer, recipient: peer, chatId } = await createDirectChat(server);
  const emptyResponse = viewer.proxy.holdNextPacket('serverFrame', /"presences":\[\]/);
  viewer.client.presence.watchUsers([peer.account.id]);
  (await emptyResponse).releasePacket();

  await sendTexts(peer, chatId, ['hello']);

  await expect.poll(() => getStatus(viewer, peer)).toBe('online');
});
