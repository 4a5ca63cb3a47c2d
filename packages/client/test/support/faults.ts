import { ApiError } from '@messenger/protocol';
import { firstValueFrom, skip } from 'rxjs';
import { vi } from 'vitest';
import { FULL_SYNC_INTERVAL_MS } from '../../src/sync/chat-sync';
import type { Packet } from './network-proxy';
import type { TestDevice } from './test-device';

// A Socket.IO frame starts with 42 for an event and with 43 for an acknowledgement.
export const EVENT_FRAME = /^42/;
export const ACKNOWLEDGEMENT_FRAME = /^43/;
export const CHAT_LIST_REQUEST = /^GET \/chats$/;

/** Loses every matching packet until the returned function is called. */
export function dropPackets(device: TestDevice, type: Packet['type'], pattern: RegExp) {
  return device.proxy.addInterceptor((packet) =>
    packet.type === type && pattern.test(packet.text) ? 'drop' : undefined,
  );
}

/** Makes the database adapter fail its next batch, and returns the error. */
export function failNextBatch(device: TestDevice) {
  const error = new Error('database or disk is full');
  vi.spyOn(device.client.databaseAdapter, 'batch').mockImplementationOnce((_operations, callback) =>
    callback({ error }),
  );
  return error;
}

/** Starts the periodic sync of a connected device, and resolves when a full sync has finished. */
export async function runPeriodicSync(device: TestDevice) {
  const completion = firstValueFrom(device.client.hasSyncedChats.pipe(skip(1)));
  device.clock.advanceClock(FULL_SYNC_INTERVAL_MS);
  await completion;
}

/** Starts the periodic sync and holds its chat list. The returned function releases it and waits for the sync. */
export async function holdChatList(device: TestDevice) {
  const heldResponse = device.proxy.holdNextPacket('response', CHAT_LIST_REQUEST);
  const sync = runPeriodicSync(device);
  const { releasePacket } = await heldResponse;
  return () => {
    releasePacket();
    return sync;
  };
}

/** Makes the device's next PUT, PATCH or DELETE request fail permanently, and returns the error. */
export function rejectNextWrite({ client: { api } }: TestDevice) {
  const error = new ApiError('permission_denied', 'rejectNextWrite rejected the request');
  const sendRequest = api.sendRequest.bind(api);
  const spy = vi.spyOn(api, 'sendRequest').mockImplementation((endpoint, request) => {
    if (['GET', 'POST'].includes(endpoint.method)) return sendRequest(endpoint, request);
    spy.mockRestore();
    return Promise.reject(error);
  });
  return error;
}
